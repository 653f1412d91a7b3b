import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { getFailure } from '@/domain/failure';
import type { Project } from '@/domain/project';
import { useServices } from '@/services-context';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectGate } from '@/shell/project-gate';
import { useAccess } from '@/state/access';
import { Button } from '@/ui/button';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';

import { AuditSkeleton, AuditSummary } from './audit-summary';
import { formatAuditText, isAuditClean } from './audit-text';
import { AuditIntroduction, CheckList } from './check-list';
import { FindingList } from './finding-list';
import { useAudit } from './use-audit';

const TITLE = 'Security Audit';

export function AuditScreen(): ReactNode {
  return (
    <ProjectGate action="openAudit" title={TITLE}>
      {(project) => <Audit project={project} />}
    </ProjectGate>
  );
}

function Audit({ project }: { project: Project }): ReactNode {
  const { sharing } = useServices();
  const access = useAccess('runAudit', { project });
  const { data, error, isFetched, isFetching, refetch, dataUpdatedAt, errorUpdatedAt } = useAudit(project.ref);
  const share = useMutation({ mutationFn: (text: string) => sharing.shareText(text) });
  // Earlier findings stay visible after a failed run, but an earlier clean result must not stand in for it.
  const audit = error !== null && data !== undefined && isAuditClean(data) ? undefined : data;
  const needsOfflineNotice = !access.isAllowed && audit === undefined && getFailure(error).kind !== 'offline';

  function startAudit(): void {
    void refetch({ cancelRefetch: false });
  }

  const shareButton = audit && (
    <IconButton
      icon={Share}
      label="Share findings"
      isPending={share.isPending}
      onPress={() => share.mutate(formatAuditText(project.name, audit))}
    />
  );
  const result = (
    <QueryView query={{ data: audit, error, isFetching, refetch: startAudit }} skeleton={<AuditSkeleton />}>
      {(loadedAudit) => (
        <>
          <AuditSummary audit={loadedAudit} />
          {loadedAudit.schemaFailure !== null && error === null && (
            <FailureMessage failure={loadedAudit.schemaFailure} onRetry={startAudit} isRetrying={isFetching} />
          )}
          {isAuditClean(loadedAudit) && <CheckList hasPassed />}
        </>
      )}
    </QueryView>
  );

  return (
    <Screen
      header={<Header title={TITLE} subtitle={project.name} action={shareButton} />}
      footer={
        <Button
          label={isFetched ? 'Run again' : 'Run audit'}
          isDisabled={!access.isAllowed}
          isPending={isFetching}
          onPress={startAudit}
        />
      }
    >
      <FindingList
        // Each outcome starts at the top, where its summary or its failure is.
        key={`${dataUpdatedAt}-${errorUpdatedAt}`}
        projectRef={project.ref}
        findings={audit?.findings ?? []}
        header={
          <>
            {audit && <OfflineBanner />}
            {needsOfflineNotice && <FailureMessage failure={{ kind: 'offline' }} />}
            {share.error && <FailureMessage failure={getFailure(share.error)} />}
            {isFetched || isFetching ? result : <AuditIntroduction />}
          </>
        }
      />
    </Screen>
  );
}
