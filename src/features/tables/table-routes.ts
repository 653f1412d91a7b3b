import type { Href } from 'expo-router';
import { z } from 'zod';

import type { TableName } from '@/domain/table';
import type { RowKey } from '@/domain/table-row';

const rowTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('new') }),
  z.object({
    kind: z.literal('existing'),
    key: z
      .object({
        values: z.array(z.object({ columnName: z.string(), value: z.string().nullable() })).min(1),
        tableOid: z.uint32().optional(),
      })
      .nullable(),
    snapshotId: z.string().optional(),
  }),
]);

/** `key` is null without a primary key. `snapshotId` names the row that the grid put in the query cache. */
export type RowTarget = { kind: 'new' } | { kind: 'existing'; key: RowKey | null; snapshotId?: string };

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('text is not valid JSON');
    return z.NEVER;
  }
});

export const tableParametersSchema = z.object({ schema: z.string().min(1), table: z.string().min(1) });
export const rowParametersSchema = tableParametersSchema.extend({ target: jsonTextSchema.pipe(rowTargetSchema) });

// useLocalSearchParams decodes each already decoded parameter again, which would turn "%41" into "A".
function encodeTableName({ schema, name }: TableName): { schema: string; table: string } {
  return { schema: schema.replaceAll('%', '%25'), table: name.replaceAll('%', '%25') };
}

export function getTableHref(projectRef: string, table: TableName): Href {
  return { pathname: '/project/[ref]/table', params: { ref: projectRef, ...encodeTableName(table) } };
}

export function getRowHref(projectRef: string, table: TableName, target: RowTarget): Href {
  // Without a percent sign, no amount of decoding can turn the key into that of another row.
  const encodedTarget = JSON.stringify(target).replaceAll('%', '\\u0025');
  return {
    pathname: '/project/[ref]/row',
    params: { ref: projectRef, ...encodeTableName(table), target: encodedTarget },
  };
}
