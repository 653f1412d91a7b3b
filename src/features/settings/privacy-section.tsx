import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { AUTHENTICATION_METHODS } from '@/shell/authentication-methods';
import { useAppRuntime, useSession } from '@/state/app-runtime';
import { setLockEnabled, useIsLockActive } from '@/state/lock';
import { ListGroup, SectionFootnote, SectionHeading } from '@/ui/list-group';
import { IconTile, ListRow } from '@/ui/list-row';
import { Toggle } from '@/ui/toggle';

export function PrivacySection(): ReactNode {
  const runtime = useAppRuntime();
  const isLockActive = useIsLockActive();
  const method = useSession((session) => session.authenticationMethod);
  const { name, icon } = AUTHENTICATION_METHODS[method];
  const lockLabel = `Lock with ${name}`;

  return (
    <>
      <SectionHeading title="Privacy" />
      <ListGroup hasIcons>
        <ListRow
          title={lockLabel}
          leading={<IconTile icon={icon} color="green" />}
          isDisabled={method === 'none'}
          trailing={
            <Toggle
              label={lockLabel}
              value={isLockActive}
              isDisabled={method === 'none'}
              onChange={(isEnabled) => void setLockEnabled(runtime, isEnabled)}
            />
          }
        />
        <ListRow
          title="Query history"
          leading={<IconTile icon={History} color="gray" />}
          onPress={() => router.navigate('/history')}
        />
      </ListGroup>
      <SectionFootnote>
        {method === 'none'
          ? 'Set a passcode on this phone to use the lock.'
          : 'The lock applies at launch and after a minute in the background.'}
      </SectionFootnote>
    </>
  );
}
