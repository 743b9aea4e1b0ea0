import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

export type Responder = (response: ServerResponse) => void;

export function respondWithContent(content: string | null, finishReason = 'stop'): Responder {
  return (response) =>
    response.end(
      JSON.stringify({
        choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }],
      }),
    );
}

export function respondWithParaphrase(passageId: string, text: string): Responder {
  return respondWithContent(JSON.stringify({ paraphrases: [{ passageId, text }] }));
}

/** Serves the chat completions API on a free loopback port. */
export async function startMockModel() {
  const requests: { url?: string; headers: IncomingHttpHeaders; body: string }[] = [];
  let respond: Responder = respondWithContent(null);
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await readText(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    /** Also clears the recorded requests. */
    setResponder(responder: Responder) {
      respond = responder;
      requests.length = 0;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type MockModel = Awaited<ReturnType<typeof startMockModel>>;
