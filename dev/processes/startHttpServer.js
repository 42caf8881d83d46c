import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_HOST } from '../project.js';

/** Serves `handleRequest` on a loopback port until `scope` ends, and returns the base URL. */
export async function startHttpServer(scope, port, handleRequest) {
  // A client whose event loop is blocked would not notice that its idle connection was closed.
  const server = createServer({ keepAliveTimeout: 0 }, handleRequest).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  scope.defer(() => server.close().closeAllConnections());
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}
