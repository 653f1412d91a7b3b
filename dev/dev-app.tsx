import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/services';

import { ControlDrawer } from './controls/control-drawer';
import type { DevEnvironment } from './dev-environment';
import { loadDevEnvironment } from './load-dev-environment';
import { PhoneChrome } from './preview/phone-chrome';
import { PREVIEW_OVERRIDES } from './preview/preview-overrides';
import { RestartableRoot } from './restartable-root';
import { addHostServices } from './services/host-services';

const IS_BROWSER = Platform.OS === 'web';
const IS_IN_PREVIEW_FRAME = IS_BROWSER && window.self !== window.top;

type DevSetup = { environment: DevEnvironment; services: Services };

async function loadDevSetup(): Promise<DevSetup> {
  const environment = await loadDevEnvironment();
  if (IS_IN_PREVIEW_FRAME) {
    window.parent.postMessage('environmentReady', window.location.origin);
  }
  return { environment, services: await addHostServices(environment.services) };
}

export function DevApp(): ReactNode {
  const [setup, setSetup] = useState<DevSetup | null>(null);
  useEffect(() => void loadDevSetup().then(setSetup), []);
  if (setup === null) {
    return null;
  }

  const showsDrawer = !IS_IN_PREVIEW_FRAME && globalThis.browserTestSetup === undefined;
  return (
    <>
      <RestartableRoot {...setup} componentOverrides={IS_BROWSER ? PREVIEW_OVERRIDES : undefined} />
      {IS_BROWSER && <PhoneChrome />}
      {showsDrawer && <ControlDrawer environment={setup.environment} clipboard={setup.services.clipboard} />}
    </>
  );
}
