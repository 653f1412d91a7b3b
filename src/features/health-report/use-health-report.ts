import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listLargestTables, type TableSize } from '@/database/largest-tables';
import { createHealthReport } from '@/domain/health-report';
import type { Project } from '@/domain/project';
import type { Traffic } from '@/domain/traffic';
import { useConnection } from '@/state/connection-context';
import { useDatabaseUsage, useSizeAllowanceBytes, useTraffic } from '@/state/project-metrics';
import { getDatabaseQueryKey, useExecuteSql, useScreenQuery } from '@/state/project-queries';
import { updateProjectSummary } from '@/state/project-summary';

import type { ReportDocument } from './report-document';
import type { DatabaseSize } from './report-text';

type HealthReportState = {
  queries: UseQueryResult[];
  /** True while a figure that the grade needs has neither loaded nor failed. */
  isLoading: boolean;
  traffic?: Traffic;
  size?: DatabaseSize;
  largestTables?: TableSize[];
  /** Present only when every figure of the grade was read. */
  document?: ReportDocument;
};

/** Traffic and size are the queries of Project Home, so opening the report from there repeats neither. */
export function useHealthReport(project: Project): HealthReportState {
  const { queryClient } = useConnection();
  const executeSql = useExecuteSql(project.ref);
  const trafficQuery = useTraffic(project);
  const usageQuery = useDatabaseUsage(project);
  const allowanceBytes = useSizeAllowanceBytes(project);
  const tablesQuery = useScreenQuery({
    queryKey: getDatabaseQueryKey(project.ref, 'largestTables'),
    queryFn: () => listLargestTables(executeSql),
  });

  const traffic = trafficQuery.data;
  const largestTables = tablesQuery.data;
  const size =
    usageQuery.data && allowanceBytes !== undefined
      ? { sizeBytes: usageQuery.data.sizeBytes, allowanceBytes }
      : undefined;
  // The report is as old as its oldest figure.
  const generatedTimeMs = Math.min(trafficQuery.dataUpdatedAt, usageQuery.dataUpdatedAt);
  const document = traffic &&
    size && {
      project,
      traffic,
      size,
      largestTables,
      report: createHealthReport({ projectRef: project.ref, generatedTimeMs, traffic, ...size }),
    };

  const healthGrade = document?.report.grade;
  useEffect(
    () => updateProjectSummary(queryClient, project.ref, { healthGrade }),
    [queryClient, project.ref, healthGrade],
  );

  const isLoading = trafficQuery.isPending || usageQuery.isPending || allowanceBytes === undefined;
  return { queries: [trafficQuery, usageQuery, tablesQuery], isLoading, traffic, size, largestTables, document };
}
