import { z } from 'zod';

import { encodePath, type HttpClient } from './http-client';

const diskSchema = z.object({ attributes: z.object({ size_gb: z.number().positive() }) });

export async function getDiskSizeGb(client: HttpClient, projectRef: string): Promise<number> {
  const disk = await client.sendRequest({
    method: 'GET',
    path: encodePath`/v1/projects/${projectRef}/config/disk`,
    isRead: true,
    responseSchema: diskSchema,
  });
  return disk.attributes.size_gb;
}
