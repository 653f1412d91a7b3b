import { useState } from 'react';

import type { Project } from '@/domain/project';
import { runIfAllowed, useAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { useActiveProject, useProjects } from '@/state/projects';
import { activateProject } from '@/state/session';

export type RunTargets = {
  isBroadcast: boolean;
  /** The projects that Run would address. */
  projects: Project[];
  toggleBroadcast(): void;
  setBroadcastRefs(projectRefs: readonly string[]): void;
  /** Targets only this project. The caller checks the `openProject` access first. */
  selectProject(projectRef: string): void;
};

/** Broadcast is off after every launch and change of profile. */
export function useRunTargets(): RunTargets {
  const { session } = useAppRuntime();
  const allProjects = useProjects().data ?? [];
  const activeProject = useActiveProject();
  const broadcastAccess = useAccess('broadcast');
  const [isBroadcastRequested, setIsBroadcastRequested] = useState(false);
  // Null means all projects. After a manual choice, a new project is not added unasked.
  const [broadcastRefs, setBroadcastRefs] = useState<readonly string[] | null>(null);
  const isBroadcast = isBroadcastRequested && broadcastAccess.isAllowed;
  const targetRefs = isBroadcast ? broadcastRefs : [activeProject?.ref];

  return {
    isBroadcast,
    projects: allProjects.filter(({ ref }) => targetRefs?.includes(ref) ?? true),
    toggleBroadcast: () => runIfAllowed(broadcastAccess, () => setIsBroadcastRequested(!isBroadcast)),
    setBroadcastRefs,
    selectProject(projectRef) {
      activateProject(session, projectRef);
      setIsBroadcastRequested(false);
    },
  };
}
