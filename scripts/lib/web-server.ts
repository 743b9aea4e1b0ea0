import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { WEB_BUILD_DIRECTORY } from './expo-export';

/** Serves the web export on a free loopback port. */
export async function startWebServer(): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
