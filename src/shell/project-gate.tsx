import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useEffect, type ReactNode } from 'react';

import type { AccessDenial, Action } from '@/domain/access';
import type { Project } from '@/domain/project';
import { useCheckAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { useProjects } from '@/state/projects';
import { activateProject } from '@/state/session';
import { EmptyState } from '@/ui/empty-state';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { QueryView } from '@/ui/query-view';
import { Screen, ScrollContent } from '@/ui/screen';
import { ListSkeleton } from '@/ui/skeleton';

import { RestrictionState } from './restriction-state';
import { returnToProjects } from './return-to-projects';

type ProjectGateProps = {
  action: Action;
  /** The header's title while the screen is unavailable. */
  title: string;
  children: (project: Project) => ReactNode;
};

/**
 * The root of every screen under `/project/[ref]`. It resolves the project from the route, makes it the active one,
 * and renders `children` only while `action` is allowed, so a deep link cannot skip a gate.
 */
export function ProjectGate({ action, title, children }: ProjectGateProps): ReactNode {
  const { ref } = useLocalSearchParams<{ ref: string }>();
  const { session } = useAppRuntime();
  const projects = useProjects();
  const checkAccess = useCheckAccess();
  const project = projects.data?.find((candidate) => candidate.ref === ref);
  const access = checkAccess(action, { project });
  const shouldActivate = useIsFocused() && project !== undefined && checkAccess('openProject', { project }).isAllowed;

  useEffect(() => {
    if (shouldActivate) {
      activateProject(session, ref);
    }
  }, [session, ref, shouldActivate]);

  if (project !== undefined && access.isAllowed) {
    // The key discards the screen's state if a link changes the route's project.
    return <Fragment key={ref}>{children(project)}</Fragment>;
  }
  return (
    <Screen header={<Header title={title} subtitle={project?.name} />}>
      <ScrollContent>
        <QueryView query={projects} skeleton={<ListSkeleton />}>
          {() =>
            project === undefined || access.isAllowed ? (
              <ProjectNotFound />
            ) : (
              <DenialState denial={access} projectRef={ref} />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function ProjectNotFound(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="Project not found"
      detail="It was removed, or it belongs to another profile."
      action={{ label: 'Show projects', onPress: returnToProjects }}
    />
  );
}

function DenialState({ denial, projectRef }: { denial: AccessDenial; projectRef: string }): ReactNode {
  switch (denial.reason) {
    case 'tier':
      return <RestrictionState restriction={denial.restriction} />;
    case 'projectPaused':
      return (
        <EmptyState
          icon={CirclePause}
          title="Project paused"
          detail="Resume it from its home screen to continue."
          action={{ label: 'Open project', onPress: () => router.dismissTo(`/project/${projectRef}`) }}
        />
      );
    case 'offline':
      return <FailureMessage failure={{ kind: 'offline' }} layout="page" />;
  }
}
