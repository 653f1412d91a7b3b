import { z } from 'zod';

import type { ExecuteSql, SqlRequest } from '@/domain/execute-sql';
import { parseResponse } from '@/domain/parse-response';

/** Runs `request`, which must return exactly one row, and validates that row. */
export async function querySingleRow<Row>(
  executeSql: ExecuteSql,
  request: SqlRequest,
  rowSchema: z.ZodType<Row>,
): Promise<Row> {
  const [row] = parseResponse(z.tuple([rowSchema]), await executeSql(request));
  return row;
}
