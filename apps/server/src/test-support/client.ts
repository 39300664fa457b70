import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { request, type Agent } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export interface TestReply<Body = unknown> {
  status: number;
  headers: IncomingHttpHeaders;
  /** Parsed, when the reply is JSON. */
  body: Body;
  bytes: Buffer;
}

type Headers = Record<string, string>;
type Send = <Body = unknown>(path: string, body?: unknown, headers?: Headers) => Promise<TestReply<Body>>;

export type TestClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Send>;

async function readReply<Body>(response: IncomingMessage): Promise<TestReply<Body>> {
  const { statusCode: status = 0, headers } = response;
  const sent = await buffer(response);
  const bytes = headers['content-encoding'] === 'gzip' ? gunzipSync(sent) : sent;
  const isJson = headers['content-type']?.startsWith('application/json');
  return { status, headers, bytes, body: (isJson ? JSON.parse(bytes.toString()) : undefined) as Body };
}

/** Calls a server over verified TLS. A Buffer is sent as it is, and anything else as JSON. */
export function testClient(url: string, agent: Agent, token?: string): TestClient {
  const by =
    (method: string): Send =>
    async (path, body, extra) => {
      const isRaw = body === undefined || Buffer.isBuffer(body);
      const payload = isRaw ? body : Buffer.from(JSON.stringify(body));
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload && {
          'content-type': isRaw ? 'application/octet-stream' : 'application/json',
          'content-length': payload.length,
        }),
        ...extra,
      };
      return readReply(
        await new Promise((resolve, reject) => {
          request(url, { path, method, headers, agent }, resolve).on('error', reject).end(payload);
        }),
      );
    };
  return { get: by('GET'), post: by('POST'), put: by('PUT'), patch: by('PATCH'), delete: by('DELETE') };
}
