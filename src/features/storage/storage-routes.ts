import { useRoute, type Href } from 'expo-router';
import { z } from 'zod';

import type { Project } from '@/domain/project';
import type { Bucket } from '@/domain/storage';

/** The bucket that a screen shows, with its project. */
export type BucketScope = { project: Project; bucket: Bucket };

const routeParametersSchema = z.object({
  ref: z.string().catch(''),
  bucketId: z.string().catch(''),
  objectKey: z.string().catch(''),
  // Without its slash, the prefix `a` would also match the directory `ab/`.
  prefix: z
    .string()
    .catch('')
    .transform((prefix) => (prefix === '' || prefix.endsWith('/') ? prefix : `${prefix}/`)),
});

export function parseRouteParameters(parameters: object = {}): z.output<typeof routeParametersSchema> {
  return routeParametersSchema.parse(parameters);
}

export function useRouteParameters(): z.output<typeof routeParametersSchema> {
  // useLocalSearchParams decodes each already decoded parameter again, which would turn the key "%41" into "A".
  return parseRouteParameters(useRoute().params);
}

export function getDirectoryHref({ project, bucket }: BucketScope, prefix: string): Href {
  return { pathname: '/project/[ref]/bucket', params: { ref: project.ref, bucketId: bucket.id, prefix } };
}

export function getNewDirectoryHref({ project, bucket }: BucketScope, prefix: string): Href {
  return { pathname: '/project/[ref]/new-directory', params: { ref: project.ref, bucketId: bucket.id, prefix } };
}

export function getObjectHref({ project, bucket }: BucketScope, objectKey: string): Href {
  return { pathname: '/project/[ref]/object', params: { ref: project.ref, bucketId: bucket.id, objectKey } };
}

export function getMoveObjectHref({ project, bucket }: BucketScope, objectKey: string): Href {
  return { pathname: '/project/[ref]/move-object', params: { ref: project.ref, bucketId: bucket.id, objectKey } };
}

export function getNewBucketHref(project: Project): Href {
  return { pathname: '/project/[ref]/new-bucket', params: { ref: project.ref } };
}
