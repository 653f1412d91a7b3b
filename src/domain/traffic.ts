export const HOUR_MS = 3_600_000;
export const TRAFFIC_HOUR_COUNT = 24;

export type TrafficHour = { startTimeMs: number; requestCount: number; errorCount: number };

/** API traffic of the last 24 hours. An error is a response with status 500 or above. */
export type Traffic = { hours: TrafficHour[]; requestCount: number; errorCount: number; errorRate: number };

/**
 * Returns 24 buckets that end with the hour of `endTimeMs`; a bucket without a row is zero.
 * A 24-hour window overlaps 25 clock hours, so the oldest partial hour is added to the first bucket.
 */
export function summarizeTraffic(rows: readonly TrafficHour[], endTimeMs: number): Traffic {
  const firstHourMs = (Math.floor(endTimeMs / HOUR_MS) - TRAFFIC_HOUR_COUNT + 1) * HOUR_MS;
  const getBucketIndex = (row: TrafficHour): number =>
    Math.min(TRAFFIC_HOUR_COUNT - 1, Math.max(0, Math.floor((row.startTimeMs - firstHourMs) / HOUR_MS)));

  const hours = Array.from({ length: TRAFFIC_HOUR_COUNT }, (_, index) => ({
    startTimeMs: firstHourMs + index * HOUR_MS,
    ...sumCounts(rows.filter((row) => getBucketIndex(row) === index)),
  }));
  const { requestCount, errorCount } = sumCounts(rows);
  return { hours, requestCount, errorCount, errorRate: requestCount === 0 ? 0 : errorCount / requestCount };
}

function sumCounts(rows: readonly TrafficHour[]): { requestCount: number; errorCount: number } {
  return {
    requestCount: rows.reduce((sum, row) => sum + row.requestCount, 0),
    errorCount: rows.reduce((sum, row) => sum + row.errorCount, 0),
  };
}
