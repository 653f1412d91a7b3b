import { capitalizeText, joinMetadata } from '@/domain/format';
import type { Organization } from '@/domain/organization';
import type { Project } from '@/domain/project';

export type ProjectListItem =
  { kind: 'heading'; key: string; title: string } | { kind: 'project'; key: string; project: Project };

/** Returns `projects` under one heading per organization. Projects of an unreadable organization come last. */
export function groupProjects(projects: readonly Project[], organizations: readonly Organization[]): ProjectListItem[] {
  function createGroup(key: string, title: string, members: readonly Project[]): ProjectListItem[] {
    const items = members.map((project): ProjectListItem => ({ kind: 'project', key: project.ref, project }));
    return items.length > 0 && organizations.length > 0 ? [{ kind: 'heading', key, title }, ...items] : items;
  }

  const knownGroups = organizations.flatMap(({ id, name, plan }) =>
    createGroup(
      id,
      joinMetadata(name, plan && capitalizeText(plan)),
      projects.filter(({ orgId }) => orgId === id),
    ),
  );
  const otherProjects = projects.filter(({ orgId }) => !organizations.some(({ id }) => id === orgId));
  return [...knownGroups, ...createGroup('other', 'Other projects', otherProjects)];
}

/** Returns for example "4 healthy · 1 needs attention · 1 paused". */
export function summarizeStatuses(projects: readonly Project[]): string {
  const countStatuses = (...statuses: Project['status'][]): number =>
    projects.filter(({ status }) => statuses.includes(status)).length;
  const attentionCount = countStatuses('UNKNOWN', 'INACTIVE');
  const parts = [
    { count: countStatuses('ACTIVE_HEALTHY'), label: 'healthy' },
    { count: attentionCount, label: attentionCount === 1 ? 'needs attention' : 'need attention' },
    { count: countStatuses('COMING_UP'), label: 'starting' },
    { count: countStatuses('PAUSED'), label: 'paused' },
  ];
  return joinMetadata(...parts.map(({ count, label }) => count > 0 && `${count} ${label}`));
}
