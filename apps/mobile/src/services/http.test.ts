import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z, ZodError } from 'zod';
import { HttpStatusError, requestJson } from './http';
import { createHttpSyncClient } from './http-sync-client';

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const REQUEST = {
  method: 'GET',
  path: '/item',
  replySchema: z.object({ path: z.string() }),
  timeoutMs: 30_000,
} as const;

async function startServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

describe('requestJson', () => {
  it('keeps the path prefix of baseUrl', async () => {
    const url = await startServer((request, response) =>
      response.writeHead(200, JSON_HEADERS).end(JSON.stringify({ path: request.url })),
    );
    expect(await requestJson({ ...REQUEST, baseUrl: `${url}/api/` })).toEqual({
      path: '/api/item',
    });
  });

  it("rejects a captive portal's page", async () => {
    const baseUrl = await startServer((_, response) => response.end('<h1>Sign in</h1>'));
    await expect(requestJson({ ...REQUEST, baseUrl })).rejects.toBeInstanceOf(ZodError);
  });

  it('times out when the body of the reply stalls', async () => {
    const baseUrl = await startServer((_, response) =>
      response.writeHead(200, JSON_HEADERS).write('{'),
    );
    await expect(requestJson({ ...REQUEST, baseUrl, timeoutMs: 100 })).rejects.toThrow('timeout');
  });

  it("rejects when the caller's signal aborts", async () => {
    const controller = new AbortController();
    const baseUrl = await startServer(() => controller.abort());
    await expect(
      requestJson({ ...REQUEST, baseUrl, signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('HTTP sync client', () => {
  it("does not take a proxy's status 410 for an erased group", async () => {
    const client = createHttpSyncClient(
      await startServer((_, response) => response.writeHead(410).end()),
    );
    await expect(client.pullRecords('token', null)).rejects.toBeInstanceOf(HttpStatusError);
  });

  it('does not take an empty reply for an erasure', async () => {
    const client = createHttpSyncClient(await startServer((_, response) => response.end()));
    await expect(client.eraseGroup('token')).rejects.toBeInstanceOf(ZodError);
  });
});
