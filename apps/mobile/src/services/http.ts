import type { z } from 'zod';

export interface JsonRequest<Reply> {
  baseUrl: string;
  /** Starts with a slash and may include a query. */
  path: string;
  method: 'GET' | 'POST' | 'DELETE';
  bearerToken?: string;
  body?: object;
  /** A reply without a JSON body is parsed as undefined. */
  replySchema: z.ZodType<Reply>;
  /** Covers the request and the whole reply. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export class HttpStatusError extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {
    super(`The server replied with status ${status}`);
    this.name = 'HttpStatusError';
  }
}

/** Rejects on a network error, a timeout, an abort, a status other than 2xx or an invalid reply. */
export async function requestJson<Reply>(request: JsonRequest<Reply>): Promise<Reply> {
  const { baseUrl, path, method, bearerToken, body, replySchema, timeoutMs, signal } = request;
  const headers: Record<string, string> = {};
  if (bearerToken) headers.Authorization = `Bearer ${bearerToken}`;
  if (body) headers['Content-Type'] = 'application/json';
  const timeoutSignal = AbortSignal.timeout(timeoutMs);

  const response = await fetch(`${baseUrl.replace(/\/$/, '')}${path}`, {
    method,
    headers,
    body: body && JSON.stringify(body),
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
  });
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const reply: unknown = isJson ? await response.json() : undefined;
  if (!response.ok) throw new HttpStatusError(response.status, reply);
  return replySchema.parse(reply);
}
