import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';

import { Root } from '@/root';

import type { DevEnvironment } from './dev-environment';

/** Remounts `Root` on `restartApp`, which discards everything that the app did not store. */
export function RestartableRoot({
  environment,
  ...props
}: ComponentProps<typeof Root> & { environment: DevEnvironment }): ReactNode {
  return <Root key={useStore(environment.launchCount)} {...props} />;
}
