import { once } from 'node:events';
import { globalAgent } from 'node:http';

// A worker's test files share its HTTP agent. A request in progress would settle in a destroyed environment,
// and an idle socket would retain the listeners of every file that has used it.
afterAll(async () => {
  const socketLists = [...Object.values(globalAgent.sockets), ...Object.values(globalAgent.freeSockets)];
  await Promise.all(socketLists.flatMap((sockets = []) => sockets.map((socket) => once(socket.destroy(), 'close'))));
});
