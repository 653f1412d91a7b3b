import CirclePause from 'lucide-react-native/icons/circle-pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';

import { getFailure } from '@/domain/failure';
import type { Project } from '@/domain/project';
import { getStatusInfo } from '@/domain/project-status';
import { useAccess } from '@/state/access';
import { useLifecycleOperation } from '@/state/project-lifecycle';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { FailureMessage } from '@/ui/failure-message';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';

import { WriteTarget } from './project-labels';

/** Shows the progress of a status transition, or Resume for a paused project. Otherwise it renders nothing. */
export function ProjectStatusCard({ project }: { project: Project }): ReactNode {
  const { label, isTransition } = getStatusInfo(project.platformStatus);
  if (isTransition) {
    return (
      <Card>
        <StatusSummary
          leading={<Spinner />}
          title={`${label}…`}
          detail="This can take a few minutes. The status updates by itself."
        />
      </Card>
    );
  }
  return project.status === 'PAUSED' && <PausedCard project={project} />;
}

function PausedCard({ project }: { project: Project }): ReactNode {
  const access = useAccess('manageProject', { project });
  const restoration = useLifecycleOperation(project.ref, 'restore');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card>
      <Column gap="lg">
        <StatusSummary
          leading={<Icon icon={CirclePause} size={30} color="warning" />}
          title="Project paused"
          detail="Its database, API and files are unavailable until it resumes."
        />
        {restoration.isError && <FailureMessage failure={getFailure(restoration.error)} isWrite />}
        <Button
          label="Resume project"
          icon={Play}
          isDisabled={!access.isAllowed}
          isPending={restoration.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </Column>
      {isConfirming && (
        <ConfirmationSheet
          title="Resume this project?"
          subtitle={<WriteTarget project={project} />}
          consequence="Its database and API come back online, usually within a few minutes."
          confirmLabel="Resume"
          onConfirm={restoration.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

function StatusSummary({ leading, title, detail }: { leading: ReactNode; title: string; detail: string }): ReactNode {
  return (
    <Row gap="lg">
      {leading}
      <Column isFlexible aria-live="polite">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="footnote" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
