import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Header } from '@/ui/header';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { Screen, ScrollContent } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { PRIVACY_SECTIONS, TERMS_SECTIONS, type LegalSection } from './legal-texts';

export function PrivacyScreen(): ReactNode {
  return <LegalScreen title="Privacy policy" sections={PRIVACY_SECTIONS} />;
}

export function TermsScreen(): ReactNode {
  return <LegalScreen title="Terms of use" sections={TERMS_SECTIONS} />;
}

function LegalScreen({ title, sections }: { title: string; sections: readonly LegalSection[] }): ReactNode {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <ListGroup>
          {sections.map(({ heading, text }) => (
            <Column key={heading} gap="xs" style={styles.section}>
              <Text role="heading" variant="headline">
                {heading}
              </Text>
              <Text variant="callout" color="muted">
                {text}
              </Text>
            </Column>
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { padding: SPACING.lg } });
