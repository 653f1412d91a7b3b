import { BYTES_PER_MB } from './format';
import type { Traffic } from './traffic';

export type Grade = 'A' | 'B' | 'C' | 'D' | 'F';
export type ScoreName = 'errors' | 'size' | 'traffic';
export type Scores = Record<ScoreName, number>;

export const SCORE_NAMES: readonly ScoreName[] = ['errors', 'size', 'traffic'];

const MAX_SCORE = 100;
const IDLE_TRAFFIC_SCORE = 70;
const ERROR_RATE_FACTOR = 2000;
const SCORE_WEIGHTS: Scores = { errors: 0.4, size: 0.4, traffic: 0.2 };
const GRADE_THRESHOLDS = [
  { grade: 'A', minScore: 90 },
  { grade: 'B', minScore: 80 },
  { grade: 'C', minScore: 70 },
  { grade: 'D', minScore: 60 },
] as const;

export type HealthReport = {
  projectRef: string;
  generatedAt: string;
  dbSizeMb: number;
  requests24h: number;
  errors24h: number;
  errorRate: number;
  /** Rounded to integers. `totalScore` and `grade` come from the unrounded scores. */
  scores: Scores;
  totalScore: number;
  grade: Grade;
  /** The score that lowers `totalScore` the most, or null if none lowers it by half a point. */
  weakestScoreName: ScoreName | null;
};

type HealthInputs = {
  projectRef: string;
  generatedTimeMs: number;
  sizeBytes: number;
  allowanceBytes: number;
  traffic: Omit<Traffic, 'hours'>;
};

export function computeSizeScore(sizeBytes: number, allowanceBytes: number): number {
  return Math.max(0, MAX_SCORE - (100 * sizeBytes) / allowanceBytes);
}

export function computeErrorScore(errorRate: number): number {
  return MAX_SCORE - Math.min(MAX_SCORE, errorRate * ERROR_RATE_FACTOR);
}

export function computeTrafficScore(requestCount: number): number {
  return requestCount > 0 ? MAX_SCORE : IDLE_TRAFFIC_SCORE;
}

export function createHealthReport({
  projectRef,
  generatedTimeMs,
  sizeBytes,
  allowanceBytes,
  traffic,
}: HealthInputs): HealthReport {
  const scores: Scores = {
    errors: computeErrorScore(traffic.errorRate),
    size: computeSizeScore(sizeBytes, allowanceBytes),
    traffic: computeTrafficScore(traffic.requestCount),
  };
  const weightedMean = SCORE_NAMES.reduce((sum, name) => sum + SCORE_WEIGHTS[name] * scores[name], 0);
  // Binary floating point can put a mean of exactly 90 just below 90.
  const totalScore = Number(weightedMean.toFixed(10));
  const getLostPoints = (name: ScoreName): number => SCORE_WEIGHTS[name] * (MAX_SCORE - scores[name]);
  const [weakestScoreName = null] = SCORE_NAMES.filter((name) => getLostPoints(name) >= 0.5).sort(
    (left, right) => getLostPoints(right) - getLostPoints(left),
  );

  return {
    projectRef,
    generatedAt: new Date(generatedTimeMs).toISOString(),
    dbSizeMb: sizeBytes / BYTES_PER_MB,
    requests24h: traffic.requestCount,
    errors24h: traffic.errorCount,
    errorRate: traffic.errorRate,
    scores: { errors: Math.round(scores.errors), size: Math.round(scores.size), traffic: scores.traffic },
    totalScore,
    grade: GRADE_THRESHOLDS.find(({ minScore }) => totalScore >= minScore)?.grade ?? 'F',
    weakestScoreName,
  };
}
