import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { listUserFindings, SEVERITIES } from '@/domain/audit';
import { formatRelativeTime, joinMetadata } from '@/domain/format';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/tokens';
import { useCurrentTime } from '@/ui/use-current-time';

import {
  describeCoverage,
  formatSeverityCount,
  getAuditHeadline,
  INCOMPLETE_AUDIT_TEXT,
  isAuditClean,
} from './audit-text';
import { SEVERITY_TONES } from './severity-tones';
import type { ProjectAudit } from './use-audit';

export function AuditSummary({ audit }: { audit: ProjectAudit }): ReactNode {
  const nowMs = useCurrentTime();
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <Icon icon={isAuditClean(audit) ? ShieldCheck : ShieldAlert} size={34} color={getAuditTone(audit)} />
          <Column isFlexible>
            <Text role="heading" variant="headline" aria-live="polite">
              {getAuditHeadline(audit)}
            </Text>
            <Text variant="footnote" color="muted">
              {joinMetadata(describeCoverage(audit), formatRelativeTime(audit.completionTimeMs, nowMs))}
            </Text>
          </Column>
        </Row>
        {audit.schemaFailure !== null && <Text variant="footnote">{INCOMPLETE_AUDIT_TEXT}</Text>}
        {listUserFindings(audit).length > 0 && (
          <Row gap="sm" wraps>
            {SEVERITIES.map((severity) => {
              const count = listUserFindings(audit, severity).length;
              const tone = count === 0 ? 'neutral' : SEVERITY_TONES[severity];
              return <StatusChip key={severity} label={formatSeverityCount(count, severity)} tone={tone} />;
            })}
          </Row>
        )}
      </Column>
    </Card>
  );
}

export function AuditSkeleton(): ReactNode {
  return (
    <>
      <Skeleton>
        <Card>
          <Column gap="md">
            <Row gap="md">
              <SkeletonBlock width={34} height={38} />
              <Column gap="sm" isFlexible>
                <SkeletonBlock width="70%" height={16} />
                <SkeletonBlock width="50%" height={10} />
              </Column>
            </Row>
            <SkeletonBlock width="75%" height={24} />
          </Column>
        </Card>
      </Skeleton>
      <ListSkeleton rowCount={4} />
    </>
  );
}

function getAuditTone(audit: ProjectAudit): Tone {
  const [mostSevereFinding] = listUserFindings(audit);
  if (audit.schemaFailure !== null) {
    return 'warning';
  }
  return mostSevereFinding === undefined ? 'success' : SEVERITY_TONES[mostSevereFinding.severity];
}
