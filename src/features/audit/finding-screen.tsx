import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { FINDING_TITLES, type AuditFinding } from '@/domain/audit';
import { capitalizeText } from '@/domain/format';
import type { Project } from '@/domain/project';
import { ProjectGate } from '@/shell/project-gate';
import { useAppRuntime } from '@/state/app-runtime';
import { openInEditor } from '@/state/open-in-editor';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SqlBlock } from '@/ui/code-block';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { SectionFootnote, SectionHeading } from '@/ui/list-group';
import { Notice } from '@/ui/notice';
import { Screen, ScrollContent } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { useCopyText } from '@/ui/use-copy-text';

import { SEVERITY_TONES } from './severity-tones';
import { useAudit } from './use-audit';

const TITLE = 'Finding';

export function FindingScreen(): ReactNode {
  return (
    <ProjectGate action="openAudit" title={TITLE}>
      {(project) => <Finding project={project} />}
    </ProjectGate>
  );
}

function Finding({ project }: { project: Project }): ReactNode {
  const { id } = useLocalSearchParams();
  const runtime = useAppRuntime();
  const copyText = useCopyText();
  const finding = useAudit(project.ref).data?.findings.find((candidate) => candidate.id === id);

  if (finding === undefined) {
    return (
      <Screen header={<Header title={TITLE} subtitle={project.name} />}>
        <EmptyState
          icon={SearchX}
          title="Finding not found"
          detail="It was fixed, or the audit has not run since the app started."
          action={{ label: 'Open Security Audit', onPress: () => router.dismissTo(`/project/${project.ref}/audit`) }}
        />
      </Screen>
    );
  }
  const copyButton = (
    <IconButton icon={Copy} label="Copy fix" onPress={() => void copyText(finding.fixSql, 'Fix copied')} />
  );
  return (
    <Screen
      header={<Header title={TITLE} subtitle={project.name} action={copyButton} />}
      footer={
        <Button
          label="Open fix in SQL Editor"
          onPress={() => openInEditor(runtime, { sql: finding.fixSql, projectRef: project.ref })}
        />
      }
    >
      <ScrollContent>
        <FindingSummary finding={finding} />
        {!finding.canApplyFix && (
          <Notice
            tone="warning"
            title="Your role cannot apply this fix"
            detail="It changes something that another role owns. Run it as that role, or ask Supabase support."
          />
        )}
        {finding.policyDefinitions.length > 0 && (
          <>
            <SectionHeading title={finding.policyDefinitions.length === 1 ? 'Policy' : 'Policies'} />
            <Card>
              {finding.policyDefinitions.map((definition) => (
                <SqlBlock key={definition} sql={definition} />
              ))}
            </Card>
          </>
        )}
        <SectionHeading title="Suggested fix" />
        <Card>
          <Text variant="callout">{finding.fixEffect}</Text>
          <SqlBlock sql={finding.fixSql} />
        </Card>
        <SectionFootnote>Nothing changes until you tap Run in the editor.</SectionFootnote>
      </ScrollContent>
    </Screen>
  );
}

function FindingSummary({ finding }: { finding: AuditFinding }): ReactNode {
  return (
    <Card>
      <Row gap="sm" wraps>
        <StatusChip label={capitalizeText(finding.severity)} tone={SEVERITY_TONES[finding.severity]} />
        <Tag label={finding.code} />
        {finding.isPlatformManaged && <Tag label="Supabase" />}
      </Row>
      <Text role="heading" variant="headline">
        {FINDING_TITLES[finding.code]}
      </Text>
      <Text variant="codeStrong" selectable>
        {finding.table}
      </Text>
      <Text variant="callout" color="muted" selectable>
        {finding.detail}
      </Text>
    </Card>
  );
}
