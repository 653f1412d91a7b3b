import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import type { AuthenticationResult } from '@/services';
import { AUTHENTICATION_METHODS } from '@/shell/authentication-methods';
import { LaunchScreen } from '@/shell/launch-screen';
import { returnToProjects } from '@/shell/return-to-projects';
import { useAppRuntime, useSession } from '@/state/app-runtime';
import { authenticateOwner } from '@/state/lock';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAndroidBack } from '@/ui/use-android-back';

export function LockScreen(): ReactNode {
  const runtime = useAppRuntime();
  const method = AUTHENTICATION_METHODS[useSession((session) => session.authenticationMethod)];
  const [status, setStatus] = useState<AuthenticationResult | 'prompting'>('prompting');

  function requestUnlock(): void {
    void authenticateOwner(runtime, 'Unlock Rowhelm').then((result) => {
      setStatus(result);
      if (result === 'success') {
        returnToProjects();
        runtime.session.setState({ isLocked: false });
      }
    });
  }

  function retryUnlock(): void {
    setStatus('prompting');
    requestUnlock();
  }

  const requestFirstUnlock = useEffectEvent(requestUnlock);
  useEffect(() => {
    Keyboard.dismiss();
    requestFirstUnlock();
  }, []);
  // The back button must not operate the covered screens.
  useAndroidBack(() => BackHandler.exitApp());

  return (
    <Screen
      footer={
        <>
          {status === 'failed' && (
            <Notice tone="danger" title="Not recognized" detail="Try again, or use your passcode." />
          )}
          <Button label="Unlock" icon={method.icon} isPending={status === 'prompting'} onPress={retryUnlock} />
        </>
      }
    >
      <LaunchScreen>
        <Column gap="sm">
          <Text role="heading" variant="title" align="center">
            Rowhelm is locked
          </Text>
          <Text color="muted" align="center">
            Use {method.name} to see your projects.
          </Text>
        </Column>
      </LaunchScreen>
    </Screen>
  );
}
