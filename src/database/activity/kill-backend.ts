import { z } from 'zod';

import type { Backend } from '@/domain/backend';
import type { ExecuteSql } from '@/domain/execute-sql';
import { parseResponse } from '@/domain/parse-response';
import { quoteLiteral } from '@/sql/quote';

const TERMINATION_TIMEOUT_MS = 5_000;

/** `unconfirmed` means that the backend was signalled and had not exited after the timeout. */
export type KillOutcome = 'killed' | 'alreadyFinished' | 'protected' | 'unconfirmed';

const insufficientPrivilegeSchema = z.object({ sqlState: z.literal('42501') });
const resultSchema = z.array(z.object({ is_terminated: z.boolean() }));

/** Terminates `backend` only if it still runs the statement that was listed. A pid can be reused or move on. */
export async function killBackend(executeSql: ExecuteSql, backend: Backend): Promise<KillOutcome> {
  const query = `
select pg_catalog.pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS}) as is_terminated
from pg_catalog.pg_stat_activity
where pid = ${backend.pid}
  and pid <> pg_catalog.pg_backend_pid()
  and datname = pg_catalog.current_database()
  and extract(epoch from backend_start) = ${quoteLiteral(backend.backendStart)}
  and extract(epoch from query_start) is not distinct from ${quoteLiteral(backend.queryStart)}
  and state is not distinct from ${quoteLiteral(backend.state)}`;

  try {
    const [row] = parseResponse(resultSchema, await executeSql({ query, readOnly: false }));
    if (row === undefined) {
      return 'alreadyFinished';
    }
    return row.is_terminated ? 'killed' : 'unconfirmed';
  } catch (error) {
    if (insufficientPrivilegeSchema.safeParse(error).success) {
      return 'protected';
    }
    throw error;
  }
}
