import { z } from 'zod';

import { PROJECT_STATUSES } from './project-status';

export const projectSchema = z.object({
  ref: z.string(),
  profileId: z.string(),
  name: z.string(),
  /** The organization's slug. */
  orgId: z.string(),
  region: z.string(),
  status: z.enum(PROJECT_STATUSES),
  /** The platform's own status value, from an open set. */
  platformStatus: z.string(),
  postgresVersion: z.string().nullable(),
  createdAt: z.string(),
  fetchedAt: z.iso.datetime(),
});

export type Project = z.infer<typeof projectSchema>;

// Code-unit order keeps the Pro project selection independent of the device's locale.
function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Sorts by case-insensitive name and then by ref. */
export function sortProjectsByName(projects: readonly Project[]): Project[] {
  return [...projects].sort(
    (left, right) => compareText(left.name.toLowerCase(), right.name.toLowerCase()) || compareText(left.ref, right.ref),
  );
}

/** Compares typed `text` with the project's name, ignoring what a phone keyboard changes: spacing and punctuation style. */
export function matchesProjectName(project: Pick<Project, 'name'>, text: string): boolean {
  const normalizeName = (name: string): string =>
    name
      .normalize('NFKC')
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[–—]/g, '--')
      .replace(/\s+/g, ' ')
      .trim();
  return normalizeName(text) === normalizeName(project.name);
}
