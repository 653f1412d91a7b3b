import { EventEmitter } from 'node:events';

import { createDemoProjects, type FakeProject } from './account-data';
import type { Fault, NetworkModel, RecordedRequest } from './control-protocol';
import type { ProjectDatabases } from './postgres/project-databases';

type PlatformEvents = { faultsCleared: [{ discardsHangingRequests: boolean }] };

/** The mutable state of one fake platform. A resource keeps its own state and registers a reset handler. */
export type PlatformState = {
  databases: ProjectDatabases;
  /** How long a project stays in each transitional status. */
  transitionDurationMs: number;
  projects: FakeProject[];
  faults: Fault[];
  requests: RecordedRequest[];
  networkModel: NetworkModel | null;
  events: EventEmitter<PlatformEvents>;
  resetHandlers: (() => void | Promise<void>)[];
};

export function createPlatformState(databases: ProjectDatabases, transitionDurationMs: number): PlatformState {
  const events = new EventEmitter<PlatformEvents>().setMaxListeners(0);
  return {
    databases,
    transitionDurationMs,
    projects: createDemoProjects(),
    faults: [],
    requests: [],
    networkModel: null,
    events,
    resetHandlers: [],
  };
}

export async function resetPlatformState(state: PlatformState): Promise<void> {
  await Promise.all(state.resetHandlers.map((resetResource) => resetResource()));
  await state.databases.dropModifiedDatabases();
  Object.assign(state, { projects: createDemoProjects(), faults: [], requests: [], networkModel: null });
}
