import { create as createAxiosInstance } from 'axios';

import {
  matchesFilter,
  type FaultInput,
  type NetworkModel,
  type ProjectFields,
  type RecordedRequest,
  type RequestFilter,
} from './control-protocol';

/** Configures a running fake platform. The dev controls, the tests and the benchmark share it. */
export type PlatformControl = {
  /** Posts to a `/control` route of one resource, and resolves its JSON response. */
  sendCommand<Result = void>(path: string, body?: object): Promise<Result>;
  /** Restores the demo data, and clears faults and the request log. */
  resetPlatform(): Promise<void>;
  addFault(fault: FaultInput): Promise<void>;
  /** Hanging requests continue, unless `discardsHangingRequests` is set. */
  clearFaults(options?: { discardsHangingRequests: boolean }): Promise<void>;
  listRequests(filter?: RequestFilter): Promise<RecordedRequest[]>;
  clearRequests(): Promise<void>;
  /** Adds projects to the work account. Each has the ref `getProjectRef(name)`. */
  addProjects(projects: (ProjectFields & { name: string })[]): Promise<void>;
  updateProject(projectRef: string, fields: ProjectFields): Promise<void>;
  setNetworkModel(model: NetworkModel): Promise<void>;
  /** Resolves a connection URL for the project's owner role. With `isRetained`, resets keep the database. */
  getDatabaseUrl(projectRef: string, options?: { isRetained: boolean }): Promise<string>;
};

export function createPlatformControl(platformUrl: string): PlatformControl {
  const client = createAxiosInstance({ baseURL: `${platformUrl}/control` });

  async function sendCommand<Result = void>(path: string, body: object = {}): Promise<Result> {
    return (await client.post<Result>(path, body)).data;
  }

  return {
    sendCommand,
    resetPlatform: () => sendCommand('/reset'),
    addFault: (fault) => sendCommand('/faults/add', fault),
    clearFaults: (options) => sendCommand('/faults/clear', options),
    listRequests: async (filter = {}) =>
      (await sendCommand<RecordedRequest[]>('/requests/list')).filter((request) => matchesFilter(request, filter)),
    clearRequests: () => sendCommand('/requests/clear'),
    addProjects: (projects) => sendCommand('/projects/add', projects),
    updateProject: (projectRef, fields) => sendCommand(`/projects/${projectRef}/update`, fields),
    setNetworkModel: (model) => sendCommand('/network-model', model),
    getDatabaseUrl: (projectRef, options) => sendCommand(`/projects/${projectRef}/database-url`, options),
  };
}
