import { z } from 'zod';

import type { Member, Organization } from '@/domain/organization';

import { encodePath, type HttpClient } from './http-client';
import { ignoreForbidden } from './ignore-forbidden';

const organizationNamesSchema = z.array(z.object({ slug: z.string(), name: z.string() }));
const organizationDetailSchema = z.object({ name: z.string(), plan: z.string().nullish() });
const membersSchema = z.array(
  z.object({
    user_id: z.string(),
    user_name: z.string().nullish(),
    role_name: z.string().nullish(),
    mfa_enabled: z.boolean(),
  }),
);

export function listOrganizationNames(client: HttpClient): Promise<{ slug: string; name: string }[]> {
  return client.sendRequest({
    method: 'GET',
    path: '/v1/organizations',
    isRead: true,
    responseSchema: organizationNamesSchema,
  });
}

/** The list endpoint omits the plan, so each organization takes one more request. */
export async function listOrganizations(client: HttpClient): Promise<Organization[]> {
  const organizations = await listOrganizationNames(client);
  return Promise.all(
    organizations.map(async ({ slug, name }) => ({
      id: slug,
      name,
      plan: await ignoreForbidden(getPlan(client, slug)),
    })),
  );
}

async function getPlan(client: HttpClient, slug: string): Promise<string | null> {
  const { plan } = await client.sendRequest({
    method: 'GET',
    path: encodePath`/v1/organizations/${slug}`,
    isRead: true,
    responseSchema: organizationDetailSchema,
  });
  return plan ?? null;
}

/** Email addresses are dropped here, including those that the platform returns as `user_name`. */
export async function listMembers(client: HttpClient, slug: string): Promise<Member[]> {
  const members = await client.sendRequest({
    method: 'GET',
    path: encodePath`/v1/organizations/${slug}/members`,
    isRead: true,
    responseSchema: membersSchema,
  });
  return members.map((member) => ({
    userId: member.user_id,
    name: member.user_name && !member.user_name.includes('@') ? member.user_name : null,
    role: member.role_name ?? null,
    isMfaEnabled: member.mfa_enabled,
  }));
}
