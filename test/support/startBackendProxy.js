import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { EMULATOR_HOST, getEmulatorPorts } from './createTestServices.js';

/**
 * Relays one simulated phone's connections to the emulators, so that its backend can stop while
 * other tests keep theirs. Pass `ports` to `createTestServices`.
 */
export async function startBackendProxy() {
  const sockets = new Set();
  let isStopped = false;
  let onRequest = null;

  function stop() {
    isStopped = true;
    for (const socket of sockets) socket.destroy();
  }

  function relay(client, port) {
    const upstream = connect(port, EMULATOR_HOST);
    for (const [source, target] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.pipe(target);
      source.on('error', () => target.destroy());
      source.on('close', () => target.destroy());
    }
    client.on('data', () => onRequest?.());
    if (isStopped) client.destroy();
  }

  const servers = [];
  const ports = {};
  for (const [name, port] of Object.entries(getEmulatorPorts())) {
    const server = createServer((client) => relay(client, port)).listen(0, EMULATOR_HOST);
    await once(server, 'listening');
    servers.push(server);
    ports[name] = server.address().port;
  }

  return {
    ports,
    /** Runs `action`, and drops every connection as its request arrives, before any response. */
    async stopDuring(action) {
      const request = new Promise((resolve) => {
        onRequest = () => resolve(stop());
      });
      await action();
      await request;
      onRequest = null;
    },
    restart() {
      isStopped = false;
    },
    close() {
      stop();
      for (const server of servers) server.close();
    },
  };
}
