export type SqlRequest = { query: string; readOnly: boolean; timeoutMs?: number; signal?: AbortSignal };

/**
 * Runs `query` on a new connection and resolves the rows of its last non-empty result.
 * It rejects with an error that carries `sqlState` if PostgreSQL raises one.
 * A `readOnly` request can be sent twice, so SQL that the user wrote is never `readOnly`.
 */
export type ExecuteSql = (request: SqlRequest) => Promise<unknown[]>;
