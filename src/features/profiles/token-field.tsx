import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services-context';
import { CapsuleButton } from '@/ui/capsule-button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input';
import { SPACING } from '@/ui/tokens';

const CREATE_TOKEN_URL = 'https://supabase.com/dashboard/account/tokens';

const PERMISSION_GROUPS = [
  { access: 'Read and write', names: 'Database, API Keys, Project Settings (for pause and restart)' },
  {
    access: 'Read',
    names:
      'Projects, Organizations, Organization Settings, Organization Members, Organization Projects, API Key Secrets (for files), Storage, Logs, Data API Config, Disk Config',
  },
];

type TokenFieldProps = {
  value: string;
  errorText?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/** The masked token input, with help on creating a token. */
export function TokenField({ value, errorText, onChangeText, onSubmit }: TokenFieldProps): ReactNode {
  const { clipboard, openUrl } = useServices();
  const [showsPermissions, setShowsPermissions] = useState(false);

  return (
    <Column gap="xs">
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="Access token"
        placeholder="sbp_…"
        isMonospace
        secureTextEntry
        returnKeyType="go"
        value={value}
        errorText={errorText}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        trailing={
          <CapsuleButton variant="link" label="Paste" onPress={() => void clipboard.getText().then(onChangeText)} />
        }
      />
      <Row isSpread wraps style={styles.links}>
        <CapsuleButton
          variant="link"
          label="Create a token"
          trailingIcon={ArrowUpRight}
          onPress={() => void openUrl(CREATE_TOKEN_URL)}
        />
        <CapsuleButton
          variant="link"
          label="Permissions"
          trailingIcon={showsPermissions ? ChevronUp : ChevronDown}
          onPress={() => setShowsPermissions(!showsPermissions)}
        />
      </Row>
      {showsPermissions && (
        <Card>
          {PERMISSION_GROUPS.map(({ access, names }) => (
            <Column key={access}>
              <Text variant="footnoteStrong">{access}</Text>
              <Text variant="footnote" color="muted">
                {names}
              </Text>
            </Column>
          ))}
          <Text variant="footnote" color="muted">
            A token with fewer permissions works too. Each screen says what it is missing.
          </Text>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ links: { paddingHorizontal: SPACING.xs } });
