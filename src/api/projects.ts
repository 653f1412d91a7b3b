import { z } from 'zod';

import { getFailure } from '@/domain/failure';
import type { Project } from '@/domain/project';
import { getStatusInfo } from '@/domain/project-status';

import { encodePath, type HttpClient } from './http-client';
import { ignoreForbidden } from './ignore-forbidden';
import { listOrganizationNames } from './organizations';

const PAGE_SIZE = 100;

type PlatformProject = Omit<Project, 'profileId' | 'fetchedAt'>;

// The ref becomes a host name label of the Storage API.
const commonFields = { ref: z.string().regex(/^[a-z0-9]+$/), name: z.string(), region: z.string(), status: z.string() };

const accountProjectsSchema = z.array(
  z.object({
    ...commonFields,
    organization_slug: z.string(),
    created_at: z.string(),
    database: z.object({ postgres_engine: z.string().nullish() }).nullish(),
  }),
);

const organizationProjectsSchema = z.object({
  projects: z.array(z.object({ ...commonFields, inserted_at: z.string() })),
  pagination: z.object({ count: z.number() }),
});

/** Lists every project that the token can see, per organization if the account-wide list is forbidden. */
export async function listProjects(client: HttpClient): Promise<PlatformProject[]> {
  try {
    return await listAccountProjects(client);
  } catch (error) {
    const projects = getFailure(error).kind === 'forbidden' ? await listProjectsPerOrganization(client) : [];
    if (projects.length === 0) {
      throw error;
    }
    return projects;
  }
}

async function listAccountProjects(client: HttpClient): Promise<PlatformProject[]> {
  const projects = await client.sendRequest({
    method: 'GET',
    path: '/v1/projects',
    isRead: true,
    responseSchema: accountProjectsSchema,
  });
  return projects.map((project) => ({
    ...convertCommonFields(project),
    orgId: project.organization_slug,
    postgresVersion: project.database?.postgres_engine ?? null,
    createdAt: project.created_at,
  }));
}

async function listProjectsPerOrganization(client: HttpClient): Promise<PlatformProject[]> {
  const organizations = (await ignoreForbidden(listOrganizationNames(client))) ?? [];
  const projectLists = await Promise.all(
    organizations.map(({ slug }) => ignoreForbidden(listOrganizationProjects(client, slug))),
  );
  return projectLists.flatMap((projects) => projects ?? []);
}

async function listOrganizationProjects(client: HttpClient, slug: string): Promise<PlatformProject[]> {
  const projects: PlatformProject[] = [];
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await client.sendRequest({
      method: 'GET',
      path: encodePath`/v1/organizations/${slug}/projects`,
      queryParameters: { offset: projects.length, limit: PAGE_SIZE },
      isRead: true,
      responseSchema: organizationProjectsSchema,
    });
    for (const project of page.projects) {
      projects.push({
        ...convertCommonFields(project),
        orgId: slug,
        postgresVersion: null,
        createdAt: project.inserted_at,
      });
    }
    hasNextPage = page.projects.length > 0 && projects.length < page.pagination.count;
  }
  return projects;
}

function convertCommonFields(
  project: Record<keyof typeof commonFields, string>,
): Pick<Project, 'ref' | 'name' | 'region' | 'status' | 'platformStatus'> {
  const { ref, name, region, status } = project;
  return { ref, name, region, status: getStatusInfo(status).status, platformStatus: status };
}
