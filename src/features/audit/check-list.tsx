import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import ListX from 'lucide-react-native/icons/list-x';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';

import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListGroup, SectionFootnote, SectionHeading } from '@/ui/list-group';
import { IconTile, ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { AUDIT_SCOPE_TEXT } from './audit-text';

const CHECKS = [
  {
    title: 'Row-level security',
    question: 'Does it cover every table and view?',
    answer: 'It covers every exposed table and view',
    icon: ShieldOff,
    color: 'indigo',
  },
  {
    title: 'Signed-out visitors',
    question: 'Can they add, update or delete rows?',
    answer: 'No policy lets them write',
    icon: Globe,
    color: 'blue',
  },
  {
    title: 'Write policies',
    question: 'Is any of them always true?',
    answer: 'None is always true',
    icon: LockOpen,
    color: 'orange',
  },
  {
    title: 'Missing policies',
    question: 'Which tables return no rows at all?',
    answer: 'Every protected table has one',
    icon: ListX,
    color: 'teal',
  },
] as const;

/** What the audit checks. With `hasPassed`, it is the body of a clean audit. */
export function CheckList({ hasPassed = false }: { hasPassed?: boolean }): ReactNode {
  return (
    <>
      <SectionHeading title={hasPassed ? 'Passed' : 'What it checks'} />
      <ListGroup hasIcons>
        {CHECKS.map(({ title, question, answer, icon, color }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={hasPassed ? answer : question}
            leading={hasPassed ? <IconTile icon={Check} color="green" /> : <IconTile icon={icon} color={color} />}
          />
        ))}
      </ListGroup>
      <SectionFootnote>{AUDIT_SCOPE_TEXT}</SectionFootnote>
    </>
  );
}

export function AuditIntroduction(): ReactNode {
  return (
    <>
      <Card>
        <Row gap="md">
          <Icon icon={Shield} size={34} color="muted" />
          <Column isFlexible>
            <Text role="heading" variant="headline">
              See what strangers can reach
            </Text>
            <Text variant="footnote" color="muted">
              The audit reads your policies and privileges. It changes nothing.
            </Text>
          </Column>
        </Row>
      </Card>
      <CheckList />
    </>
  );
}
