import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFailure } from '@/domain/failure';
import { formatDateTime, joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { useServices } from '@/services-context';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectGate } from '@/shell/project-gate';
import { useProjectPlan } from '@/state/organizations';
import { Button } from '@/ui/button';
import { Drawing } from '@/ui/drawing/drawing';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { QueryFailures } from '@/ui/query-view';
import { Screen, ScrollContent } from '@/ui/screen';
import { useCurrentTime } from '@/ui/use-current-time';

import { ChartCard, LargestTablesCard, ReportSkeleton, ScoreCard } from './report-cards';
import {
  buildReportFileName,
  buildReportHtml,
  layoutReportPage,
  PAGE_SIZE,
  type ReportDocument,
} from './report-document';
import { listScoreLines, listTrafficCharts } from './report-text';
import { useHealthReport } from './use-health-report';

const SHARE_BUTTONS = [
  { extension: 'png', label: 'Share image', variant: 'secondary' },
  { extension: 'pdf', label: 'Share PDF', variant: 'primary' },
] as const;

export function HealthReportScreen(): ReactNode {
  return (
    <ProjectGate action="openHealthReport" title="Health Report">
      {(project) => <HealthReportView project={project} />}
    </ProjectGate>
  );
}

function HealthReportView({ project }: { project: Project }): ReactNode {
  const { sharing } = useServices();
  const nowMs = useCurrentTime(null);
  const plan = useProjectPlan(project);
  const pageRef = useRef<ComponentRef<typeof View>>(null);
  const { queries, isLoading, traffic, size, largestTables, document } = useHealthReport(project);

  const share = useMutation({
    mutationFn({ sharedDocument, extension }: { sharedDocument: ReportDocument; extension: 'png' | 'pdf' }) {
      const fileName = buildReportFileName(sharedDocument, extension);
      return extension === 'png'
        ? sharing.shareViewImage(fileName, pageRef)
        : sharing.sharePdf(fileName, buildReportHtml(sharedDocument));
    },
  });
  const refreshReport = (): Promise<unknown> => Promise.all(queries.map((query) => query.refetch()));

  const header = (
    <Header
      title="Health Report"
      subtitle={joinMetadata(project.name, document && formatDateTime(Date.parse(document.report.generatedAt), nowMs))}
      action={
        <IconButton
          icon={RefreshCw}
          label="Refresh"
          isPending={queries.some((query) => query.isFetching)}
          onPress={refreshReport}
        />
      }
    />
  );
  const footer = document && (
    <>
      {share.isError && <FailureMessage failure={getFailure(share.error)} />}
      <Row gap="sm">
        {SHARE_BUTTONS.map(({ extension, ...buttonProps }) => {
          const isPending = share.isPending && share.variables.extension === extension;
          return (
            <Button
              key={extension}
              isFlexible
              isPending={isPending}
              isDisabled={share.isPending && !isPending}
              onPress={() => share.mutate({ sharedDocument: document, extension })}
              {...buttonProps}
            />
          );
        })}
      </Row>
    </>
  );

  return (
    <View style={styles.container}>
      {/* The page for the image lies behind the opaque screen, so it is complete at any scroll offset. */}
      <View ref={pageRef} collapsable={false} aria-hidden style={styles.page}>
        {document && <Drawing shapes={layoutReportPage(document)} {...PAGE_SIZE} />}
      </View>
      <Screen header={header} footer={footer}>
        <ScrollContent onRefresh={refreshReport}>
          <OfflineBanner />
          <QueryFailures queries={queries} />
          {size && plan === null && (
            <Notice tone="neutral" title="Plan unknown" detail="Size is graded against the Free allowance of 500 MB." />
          )}
          {isLoading ? (
            <ReportSkeleton />
          ) : (
            <Column gap="sm">
              <ScoreCard document={document} scoreLines={listScoreLines(traffic, size)} />
              {traffic && listTrafficCharts(traffic).map((chart) => <ChartCard key={chart.title} chart={chart} />)}
              {largestTables && <LargestTablesCard tables={largestTables} />}
            </Column>
          )}
        </ScrollContent>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', ...PAGE_SIZE },
});
