import { useSyncExternalStore } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Execution } from '@/database/user-sql/execute-statements';
import type { Project } from '@/domain/project';

import { useConnection } from '../connection-context';
import type { ProfileConnection } from '../profile-connections';

export type TargetProgress =
  | { status: 'queued' }
  | { status: 'unsent' }
  | { status: 'running'; historyId: string }
  | (Execution & { durationMs: number });

export type RunTarget = TargetProgress & { project: Project };

/** A single run is a run with one target. */
export type SqlRun = {
  id: string;
  sql: string;
  isBroadcast: boolean;
  isDryRun: boolean;
  targets: readonly RunTarget[];
};

type RunState = {
  phase: 'idle' | 'confirming' | 'running' | 'stopping';
  /** The latest run. Results are never stored on the device. */
  run: SqlRun | null;
};

export type RunStore = StoreApi<RunState>;

// Keyed by connection, so that a result is visible only in its own profile and is released with it.
const runStores = new WeakMap<ProfileConnection, RunStore>();

export function getRunStore(connection: ProfileConnection): RunStore {
  const store = runStores.get(connection) ?? createStore<RunState>(() => ({ phase: 'idle', run: null }));
  runStores.set(connection, store);
  return store;
}

/** `selector` must return the same value for the same state. */
export function useRunState<Selection>(selector: (state: RunState) => Selection): Selection {
  const store = getRunStore(useConnection());
  // Rendering in a later task lets a broadcast send its next request first.
  return useSyncExternalStore(
    (listener) => store.subscribe(() => setTimeout(listener, 0)),
    () => selector(store.getState()),
  );
}

export function useIsRunning(): boolean {
  return useRunState(({ phase }) => phase === 'running' || phase === 'stopping');
}

export function setTargetProgress(store: RunStore, project: Project, progress: TargetProgress): void {
  store.setState(({ run }) => ({
    run: run && {
      ...run,
      targets: run.targets.map((target) => (target.project.ref === project.ref ? { ...progress, project } : target)),
    },
  }));
}

export function clearFinishedRun(store: RunStore): void {
  if (store.getState().phase === 'idle') {
    store.setState({ run: null });
  }
}

/** Leaves the queued targets unsent. A request that was sent cannot be recalled, so its result is still awaited. */
export function stopRun(store: RunStore): void {
  const { phase, run } = store.getState();
  if (phase !== 'running' || run === null) {
    return;
  }
  const targets = run.targets.map((target): RunTarget =>
    target.status === 'queued' ? { status: 'unsent', project: target.project } : target,
  );
  store.setState({ phase: 'stopping', run: { ...run, targets } });
}
