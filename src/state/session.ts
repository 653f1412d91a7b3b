import type { Href } from 'expo-router';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Failure } from '@/domain/failure';
import type { AuthenticationMethod, LifecycleState } from '@/services';

/** SQL that another screen asks the SQL Editor to load. With `projectRef`, the editor targets only that project. */
export type EditorRequest = { sql: string; projectRef?: string; playbookId?: string };

/** The unsaved input of a form that was open when the app locked. */
export type InterruptedEdit = {
  profileId: string;
  /** Reopens the form. */
  href: Href;
  /** Names the edit for the user, for example "Row of public.orders". */
  description: string;
  draft: unknown;
};

export type ReportedOutcome = { tone: 'success' | 'warning'; title: string; detail?: string } | { failure: Failure };

/** The outcome of a write whose screen closed before the user could see it. */
export type WriteReport = {
  profileId: string | undefined;
  projectRef: string | undefined;
  /** Names the write for the user, for example "Row of public.orders". */
  subject: string;
  outcome: ReportedOutcome;
};

/** State that lasts until the app restarts. */
export type Session = {
  /** The profile that the user selected; `useActiveProfile` also applies the tier limit. */
  selectedProfileId: string | null;
  activeProjectRef: string | null;
  /** The only project that the Free tier may open, once one was opened. */
  lockedProjectRef: string | null;
  isLocked: boolean;
  /** How many times the app has locked after being in the background. */
  lockCount: number;
  interruptedEdits: readonly InterruptedEdit[];
  pendingWriteCount: number;
  writeReports: readonly WriteReport[];
  /** Increases with each entitlement request and purchase, so that an older response can be discarded. */
  entitlementRevision: number;
  authenticationMethod: AuthenticationMethod;
  isOnline: boolean;
  lifecycleState: LifecycleState;
  editorRequest: EditorRequest | null;
};

export type SessionStore = StoreApi<Session>;

export function createSessionStore(): SessionStore {
  return createStore<Session>(() => ({
    selectedProfileId: null,
    activeProjectRef: null,
    lockedProjectRef: null,
    isLocked: true,
    lockCount: 0,
    interruptedEdits: [],
    pendingWriteCount: 0,
    writeReports: [],
    entitlementRevision: 0,
    authenticationMethod: 'none',
    isOnline: true,
    lifecycleState: 'active',
    editorRequest: null,
  }));
}

/** The caller checks the `openProject` access first. */
export function activateProject(session: SessionStore, projectRef: string): void {
  session.setState({ activeProjectRef: projectRef, lockedProjectRef: projectRef });
}

export function waitForSession(session: SessionStore, isExpected: (state: Session) => boolean): Promise<void> {
  if (isExpected(session.getState())) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const unsubscribe = session.subscribe((state) => {
      if (isExpected(state)) {
        unsubscribe();
        resolve();
      }
    });
  });
}
