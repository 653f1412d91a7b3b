import { Router } from 'express';
import { z } from 'zod';

import type { FakeProject } from '../account-data';
import { authorizeProject } from '../authorization';
import type { SeedName } from '../control-protocol';
import type { PlatformState } from '../platform-state';

const HOUR_SECONDS = 3600;
const PEAK_REQUEST_COUNTS: Record<SeedName, number> = { shop: 15_500, analytics: 42_000, recipes: 6, empty: 0 };
// Percent of the peak, from the oldest hour to the current one.
const HOURLY_LOAD = [22, 19, 14, 12, 11, 12, 20, 34, 52, 66, 73, 71, 78, 84, 80, 92, 100, 88, 76, 64, 54, 45, 37, 30];
const ERROR_SPIKE_FACTORS = new Map([
  [15, 9],
  [16, 5],
]);

const rangeSchema = z.object({
  sql: z.string(),
  iso_timestamp_start: z.iso.datetime(),
  iso_timestamp_end: z.iso.datetime(),
});

/** The ClickHouse query is not executed: every request gets canned rows for the app's hourly traffic query. */
export function createLogRoutes(state: PlatformState): Router {
  return Router().get('/v1/projects/:ref/analytics/endpoints/logs', (request, response) => {
    const project = authorizeProject(state, request, 'analytics_logs_read');
    const endTimeMs = Date.parse(rangeSchema.parse(request.query).iso_timestamp_end);
    response.json({ result: createHourlyRows(project, Math.floor(endTimeMs / 1000 / HOUR_SECONDS)) });
  });
}

function createHourlyRows(project: FakeProject, lastHour: number): object[] {
  const errorRate = project.status === 'ACTIVE_UNHEALTHY' ? 0.02 : 0.001;
  const rows = HOURLY_LOAD.map((percentage, index) => {
    const requestCount = Math.floor((PEAK_REQUEST_COUNTS[project.seedName] * percentage) / 100);
    return {
      hour_start: (lastHour - HOURLY_LOAD.length + 1 + index) * HOUR_SECONDS,
      request_count: requestCount,
      error_count: Math.floor(requestCount * errorRate * (ERROR_SPIKE_FACTORS.get(index) ?? 1)),
    };
  });
  return rows.filter((row) => row.request_count > 0);
}
