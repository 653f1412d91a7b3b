import { once } from 'node:events';
import type { Server } from 'node:http';

import { SetupError } from '../setup-error';

/** Resolves the server's loopback URL. `port` 0 picks a free port. */
export async function startListening(server: Server, host: string, port: number, fixText = ''): Promise<string> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(`Port ${port} is not available (${String(error)}).\n${fixText}`);
  }
  const address = server.address();
  return `http://127.0.0.1:${typeof address === 'object' ? address?.port : port}`;
}
