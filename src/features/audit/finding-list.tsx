import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEVERITIES, type AuditFinding, type Severity } from '@/domain/audit';
import { capitalizeText, formatCount, joinMetadata } from '@/domain/format';
import { Icon } from '@/ui/icon';
import { ListContent } from '@/ui/list-content';
import { ListGroupItem, SectionHeading } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Tag } from '@/ui/tag';
import { SPACING } from '@/ui/tokens';

import { PLATFORM_GROUP_TITLE } from './audit-text';
import { SEVERITY_TONES } from './severity-tones';

type ListItem =
  | { kind: 'heading'; key: Severity }
  | { kind: 'platformGroup'; key: 'platformGroup' }
  | { kind: 'finding'; key: string; finding: AuditFinding };

type FindingListProps = { projectRef: string; findings: AuditFinding[]; header: ReactNode };

/** The user's findings by severity, then those of the platform in a collapsed group. */
export function FindingList({ projectRef, findings, header }: FindingListProps): ReactNode {
  const [isPlatformGroupExpanded, setIsPlatformGroupExpanded] = useState(false);
  const platformFindings = findings.filter((finding) => finding.isPlatformManaged);
  const items = [...listSeverityItems(findings), ...listPlatformItems(platformFindings, isPlatformGroupExpanded)];

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    const isLast = items[index + 1]?.kind !== 'finding';
    switch (item.kind) {
      case 'heading':
        return (
          <View style={[styles.heading, index > 0 && styles.laterSection]}>
            <SectionHeading title={capitalizeText(item.key)} />
          </View>
        );
      case 'platformGroup':
        return (
          <View style={index > 0 && styles.platformGroup}>
            <ListGroupItem isFirst isLast={isLast}>
              <PlatformGroupRow
                findings={platformFindings}
                isExpanded={isPlatformGroupExpanded}
                onPress={() => setIsPlatformGroupExpanded(!isPlatformGroupExpanded)}
              />
            </ListGroupItem>
          </View>
        );
      case 'finding':
        return (
          <ListGroupItem isFirst={items[index - 1]?.kind === 'heading'} isLast={isLast}>
            <FindingRow projectRef={projectRef} finding={item.finding} />
          </ListGroupItem>
        );
    }
  }

  return (
    <ListContent
      data={items}
      header={header}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
    />
  );
}

function FindingRow({ projectRef, finding }: { projectRef: string; finding: AuditFinding }): ReactNode {
  const { id, table, detail, severity, isPlatformManaged, isReachable } = finding;
  const severityTag = <Tag label={capitalizeText(severity)} tone={SEVERITY_TONES[severity]} />;
  return (
    <ListRow
      title={table}
      titleVariant="codeStrong"
      titleBadge={isPlatformManaged ? severityTag : !isReachable && <Tag label="Not reachable" />}
      subtitle={detail}
      spokenValue={`${severity} severity`}
      onPress={() => router.navigate({ pathname: '/project/[ref]/finding', params: { ref: projectRef, id } })}
    />
  );
}

type PlatformGroupRowProps = { findings: AuditFinding[]; isExpanded: boolean; onPress: () => void };

function PlatformGroupRow({ findings, isExpanded, onPress }: PlatformGroupRowProps): ReactNode {
  const warning = findings.some((finding) => finding.isOpenToAnon) && 'Open to anyone';
  return (
    <ListRow
      title={PLATFORM_GROUP_TITLE}
      titleBadge={warning && <Tag label={warning} tone="danger" />}
      subtitle={joinMetadata(formatCount(findings.length, 'finding'), 'not counted above')}
      spokenValue={joinMetadata(warning, isExpanded ? 'Expanded' : 'Collapsed')}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={17} color="muted" />}
      accessory="none"
      onPress={onPress}
    />
  );
}

function listSeverityItems(findings: AuditFinding[]): ListItem[] {
  return SEVERITIES.flatMap((severity): ListItem[] => {
    const section = findings.filter((finding) => !finding.isPlatformManaged && finding.severity === severity);
    return section.length === 0 ? [] : [{ kind: 'heading', key: severity }, ...section.map(createFindingItem)];
  });
}

function listPlatformItems(findings: AuditFinding[], isExpanded: boolean): ListItem[] {
  const findingItems = isExpanded ? findings.map(createFindingItem) : [];
  return findings.length === 0 ? [] : [{ kind: 'platformGroup', key: 'platformGroup' }, ...findingItems];
}

function createFindingItem(finding: AuditFinding): ListItem {
  return { kind: 'finding', key: finding.id, finding };
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.md },
  laterSection: { paddingTop: SPACING.md },
  platformGroup: { paddingTop: SPACING.xl },
});
