import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

import { useAppRuntime, useSession } from '@/state/app-runtime';
import { ConnectionContext } from '@/state/connection-context';
import { useActiveProfile } from '@/state/profiles';
import { useProjects } from '@/state/projects';
import { SheetHost } from '@/ui/sheet-host';
import { ToastHost } from '@/ui/toast';

import { returnToProjects } from './return-to-projects';
import { StackLayout } from './stack-layout';

/** Binds every screen below it to the active profile. A change of profile remounts them, with sheets and toasts. */
export function ProfileLayout(): ReactNode {
  const { connections, session } = useAppRuntime();
  const isHidden = useSession(({ isLocked, lifecycleState }) => isLocked || lifecycleState === 'background');
  const profile = useActiveProfile();
  const profileId = profile?.id ?? null;
  const previousProfileIdRef = useRef(profileId);

  // Otherwise a renewal that unlocks a more recently used profile would switch to it during the user's work.
  useEffect(() => session.setState({ selectedProfileId: profileId }), [session, profileId]);

  // The navigation state outlives the remount, and its routes name the previous profile's projects.
  useEffect(() => {
    if (profile !== null && profile.id !== previousProfileIdRef.current) {
      previousProfileIdRef.current = profile.id;
      returnToProjects();
    }
  }, [profile]);

  if (profile === null) {
    return null;
  }

  const connection = connections.getConnection(profile.id);
  return (
    <ConnectionContext key={profile.id} value={connection}>
      <QueryClientProvider client={connection.queryClient}>
        <ProjectListPoller />
        <ToastHost isSuspended={isHidden}>
          <SheetHost>
            <StackLayout>
              <Stack.Screen name="(tabs)" />
              {/* No screen is a native modal: iOS would draw it above sheets and above the Lock screen. */}
              <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
            </StackLayout>
          </SheetHost>
        </ToastHost>
      </QueryClientProvider>
    </ConnectionContext>
  );
}

function ProjectListPoller(): null {
  useProjects({ pollsTransitions: true });
  return null;
}
