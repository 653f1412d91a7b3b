import type { TableSize } from '@/database/largest-tables';
import { formatBytes, formatNumber, formatPercentage, joinMetadata } from '@/domain/format';
import { computeErrorScore, computeSizeScore, computeTrafficScore, type HealthReport } from '@/domain/health-report';
import type { Traffic } from '@/domain/traffic';
import type { Tone } from '@/ui/tokens';

export type DatabaseSize = { sizeBytes: number; allowanceBytes: number };

/** `measurement` is absent if its figure could not be read. */
export type ScoreLine = { label: string; measurement?: { score: number; inputText: string } };

export type TrafficChart = {
  title: string;
  unit: string;
  tone: Tone;
  summary: string;
  values: { startTimeMs: number; count: number }[];
};

export function getScoreTone(score: number): Tone {
  if (score >= 80) {
    return 'success';
  }
  return score >= 60 ? 'warning' : 'danger';
}

/** Rounds down, so that 89.96 does not read as 90 beside a B. */
export function formatTotalScore({ totalScore }: HealthReport): string {
  return `${Math.floor(Math.round(totalScore * 1e10) / 1e9) / 10} of 100`;
}

export function listScoreLines(traffic: Traffic | undefined, size: DatabaseSize | undefined): ScoreLine[] {
  return [
    {
      label: 'Errors',
      measurement: traffic && {
        score: Math.round(computeErrorScore(traffic.errorRate)),
        inputText: `${formatPercentage(traffic.errorRate)} of requests`,
      },
    },
    {
      label: 'Size',
      measurement: size && {
        score: Math.round(computeSizeScore(size.sizeBytes, size.allowanceBytes)),
        inputText: `${formatBytes(size.sizeBytes)} of ${formatBytes(size.allowanceBytes)}`,
      },
    },
    {
      label: 'Traffic',
      measurement: traffic && {
        score: computeTrafficScore(traffic.requestCount),
        inputText: traffic.requestCount > 0 ? 'Active' : 'Idle',
      },
    },
  ];
}

export function describeLostPoints(
  { weakestScoreName, errors24h }: HealthReport,
  largestTable: TableSize | undefined,
): string {
  switch (weakestScoreName) {
    case 'errors':
      return `Server errors cost the most points: ${formatNumber(errors24h)} in 24 hours.`;
    case 'size':
      return `Database size costs the most points${largestTable ? `, led by ${largestTable.name}` : ''}.`;
    case 'traffic':
      return 'No requests arrived in 24 hours, which costs the most points.';
    case null:
      return 'Errors, size and traffic all look good.';
  }
}

export function listTrafficCharts({ hours, ...totals }: Traffic): TrafficChart[] {
  function getSeries(field: 'requestCount' | 'errorCount'): Pick<TrafficChart, 'summary' | 'values'> {
    const peakCount = Math.max(...hours.map((hour) => hour[field]));
    return {
      summary:
        peakCount === 0 ? 'None' : joinMetadata(formatNumber(totals[field]), `peak ${formatNumber(peakCount)} an hour`),
      values: hours.map((hour) => ({ startTimeMs: hour.startTimeMs, count: hour[field] })),
    };
  }
  return [
    { title: 'Requests', unit: 'request', tone: 'accent', ...getSeries('requestCount') },
    { title: 'Server errors', unit: 'error', tone: 'danger', ...getSeries('errorCount') },
  ];
}
