import { format } from 'date-fns/format';

import type { TableSize } from '@/database/largest-tables';
import { formatBytes, joinMetadata } from '@/domain/format';
import type { HealthReport } from '@/domain/health-report';
import type { Project } from '@/domain/project';
import type { Traffic } from '@/domain/traffic';
import { escapeMarkup, serializeSvg } from '@/ui/drawing/serialize-svg';
import {
  layoutBars,
  layoutBrandMark,
  layoutRing,
  type Bounds,
  type RectShape,
  type Shape,
  type TextShape,
} from '@/ui/drawing/shapes';
import { BRAND_COLORS, LIGHT_COLORS as COLORS, ON_SOLID_COLOR, TILE_COLORS } from '@/ui/tokens';

import {
  describeLostPoints,
  formatTotalScore,
  getScoreTone,
  listScoreLines,
  listTrafficCharts,
  type DatabaseSize,
  type TrafficChart,
} from './report-text';

/** US Letter in points, which is expo-print's default page. */
export const PAGE_SIZE = { width: 612, height: 792 };

const LEFT = 44;
const RIGHT = PAGE_SIZE.width - LEFT;
const CONTENT_WIDTH = RIGHT - LEFT;
const MAX_FILE_STEM_LENGTH = 30;
const HEADING_STYLE = { fontSize: 14, fontWeight: '600' } as const;
const MUTED_STYLE = { fill: COLORS.neutral.text };
const NOTE_STYLE = { ...MUTED_STYLE, fontSize: 9 };

export type ReportDocument = {
  project: Pick<Project, 'name' | 'region'>;
  report: HealthReport;
  traffic: Traffic;
  size: DatabaseSize;
  /** Absent if the sizes could not be read. */
  largestTables?: TableSize[];
};

/** Lays out the one page that both the image and the PDF show. */
export function layoutReportPage(document: ReportDocument): Shape[] {
  return [
    createRect({ x: 0, y: 0, ...PAGE_SIZE }, COLORS.card, 0),
    ...layoutHeader(document),
    ...layoutScores(document, 132),
    ...listTrafficCharts(document.traffic).flatMap((chart, index) => layoutChart(chart, 340 + index * 132)),
    ...layoutLargestTables(document.largestTables, 604),
    createText(
      'Grade: 40% errors, 40% size, 20% traffic. Errors are API responses with status 500 or above.',
      LEFT,
      764,
      NOTE_STYLE,
    ),
  ];
}

export function buildReportHtml(document: ReportDocument): string {
  // At the full width, rounding could push the drawing's last line onto a second page.
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeMarkup(`Health report: ${document.project.name}`)}</title>
<style>
  @page { margin: 0; }
  body { margin: 0; font-family: -apple-system, Roboto, Inter, sans-serif; }
  svg { display: block; width: 99%; margin: auto; }
</style>
${serializeSvg(layoutReportPage(document), PAGE_SIZE.width, PAGE_SIZE.height)}
</html>`;
}

/** Returns for example "storefront-health-2027-01-08-0941.pdf". */
export function buildReportFileName({ project, report }: ReportDocument, extension: string): string {
  const words = project.name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['project'];
  const stem = [...words.join('-')].slice(0, MAX_FILE_STEM_LENGTH).join('');
  return `${stem}-health-${format(report.generatedAt, 'yyyy-MM-dd-HHmm')}.${extension}`;
}

function layoutHeader({ project, report }: ReportDocument): Shape[] {
  const subtitle = joinMetadata('Health report', project.region, format(report.generatedAt, 'd MMM yyyy, HH:mm O'));
  return [
    createRect({ x: 20, y: 20, width: PAGE_SIZE.width - 40, height: 88 }, BRAND_COLORS.background, 18),
    createText(truncateText(project.name, 32), LEFT, 62, { fontSize: 22, fontWeight: '700', fill: ON_SOLID_COLOR }),
    createText(subtitle, LEFT, 84, { fill: BRAND_COLORS.highlight }),
    ...layoutBrandMark(RIGHT - 50, 30, 52),
    createText('Rowhelm', RIGHT - 24, 88, {
      fontSize: 10,
      fontWeight: '600',
      textAnchor: 'middle',
      fill: ON_SOLID_COLOR,
    }),
  ];
}

function layoutScores({ report, traffic, size, largestTables }: ReportDocument, top: number): Shape[] {
  const ring = { x: LEFT, y: top, size: 96 };
  const columnWidth = (CONTENT_WIDTH - 2 * 24) / 3;
  const columns = listScoreLines(traffic, size).flatMap(({ label, measurement }, index) => {
    const x = LEFT + index * (columnWidth + 24);
    return measurement === undefined
      ? []
      : [
          createText(label, x, top + 130, HEADING_STYLE),
          createText(String(measurement.score), x + columnWidth, top + 130, { ...HEADING_STYLE, textAnchor: 'end' }),
          ...layoutMeter(
            { x, y: top + 139, width: columnWidth, height: 6 },
            measurement.score / 100,
            getScoreColor(measurement.score),
          ),
          createText(measurement.inputText, x, top + 162, MUTED_STYLE),
        ];
  });
  return [
    layoutRing(ring, 1, COLORS.separator),
    layoutRing(ring, report.totalScore / 100, getScoreColor(report.totalScore)),
    createText(report.grade, LEFT + 48, top + 63, { fontSize: 42, fontWeight: '700', textAnchor: 'middle' }),
    createText(formatTotalScore(report), LEFT + 118, top + 46, { fontSize: 26, fontWeight: '700' }),
    createText(truncateText(describeLostPoints(report, largestTables?.[0]), 70), LEFT + 118, top + 68, MUTED_STYLE),
    ...columns,
  ];
}

function layoutChart({ title, summary, tone, values }: TrafficChart, top: number): Shape[] {
  const bounds = { x: LEFT, y: top + 12, width: CONTENT_WIDTH, height: 70 };
  return [
    createText(title, LEFT, top, HEADING_STYLE),
    createText(summary, RIGHT, top, { ...MUTED_STYLE, textAnchor: 'end' }),
    ...layoutBars(
      values.map(({ count }) => count),
      bounds,
      COLORS[tone].shape,
      COLORS.separator,
    ),
    createText('24 h before', LEFT, top + 97, NOTE_STYLE),
    createText('12 h', PAGE_SIZE.width / 2, top + 97, { ...NOTE_STYLE, textAnchor: 'middle' }),
    createText('Report time', RIGHT, top + 97, { ...NOTE_STYLE, textAnchor: 'end' }),
  ];
}

function layoutLargestTables(tables: readonly TableSize[] | undefined, top: number): Shape[] {
  const heading = createText('Largest tables', LEFT, top, HEADING_STYLE);
  if (!tables?.length) {
    return [heading, createText(tables ? 'No tables' : 'Unavailable', LEFT, top + 24, MUTED_STYLE)];
  }
  const maxSizeBytes = Math.max(1, ...tables.map(({ sizeBytes }) => sizeBytes));
  const rows = tables.flatMap(({ name, sizeBytes }, index) => {
    const baseline = top + 26 + index * 23;
    return [
      createText(truncateText(name, 40), LEFT, baseline),
      ...layoutMeter({ x: 320, y: baseline - 7, width: 180, height: 6 }, sizeBytes / maxSizeBytes, TILE_COLORS.teal),
      createText(formatBytes(sizeBytes), RIGHT, baseline, { ...MUTED_STYLE, textAnchor: 'end' }),
    ];
  });
  return [heading, ...rows];
}

function layoutMeter(bounds: Bounds, fraction: number, fill: string): Shape[] {
  const barWidth = Math.max(bounds.height, bounds.width * fraction);
  return [createRect(bounds, COLORS.separator, 3), createRect({ ...bounds, width: barWidth }, fill, 3)];
}

function getScoreColor(score: number): string {
  return COLORS[getScoreTone(score)].shape;
}

function createRect(bounds: Bounds, fill: string, rx: number): RectShape {
  return { kind: 'rect', ...bounds, rx, fill };
}

function createText(content: string, x: number, y: number, style?: Partial<TextShape>): TextShape {
  return {
    kind: 'text',
    content,
    x,
    y,
    fontSize: 11.5,
    fontWeight: '400',
    textAnchor: 'start',
    fill: COLORS.text,
    ...style,
  };
}

// SVG text does not wrap.
function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
