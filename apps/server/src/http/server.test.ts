import { EventEmitter, once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@port-tally/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { makeScratch, seedOrganisation, startTestServer, TEST_PASSWORD, testClient } from '../test-support';
import { defineRoute } from './route';

const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js';
const JSON_TYPE = { 'content-type': 'application/json' };
const GZIPPED = { ...JSON_TYPE, 'content-encoding': 'gzip' };
const testRoute = (path, handle) =>
  defineRoute({
    method: 'POST',
    path,
    summary: path,
    access: 'public',
    body: z.unknown(),
    reply: z.unknown(),
    maxBodyBytes: LIMITS.batchBytes,
    handle,
  });

let scratch, server, client;

beforeAll(async () => {
  scratch = await makeScratch();
  const webDir = join(scratch.folder, 'web');
  await mkdir(webDir);
  await writeFile(join(webDir, 'index.html'), '<title>app</title>');
  await writeFile(join(webDir, BUNDLE), 'void 0;'.repeat(5_000));
  const extraRoutes = [
    testRoute('/echo', async ({ body }) => body),
    testRoute('/fault', async ({ body }) => Promise.reject(Object.assign(new Error('inner workings'), body))),
  ];
  server = await startTestServer({
    scratch,
    env: { PORT_TALLY_WEB_DIR: webDir, PORT_TALLY_LOG_LEVEL: 'debug' },
    extraRoutes,
  });
  client = server.client();
});
afterAll(async () => {
  await server.stop();
  await scratch.remove();
});

describe('request bodies', () => {
  it('may be gzipped without saying so, as Android sends them', async () => {
    expect((await client.post('/echo', gzipSync('{"a":1}'), JSON_TYPE)).body).toEqual({ a: 1 });
  });

  it('may be gzipped, as may the reply', async () => {
    const sent = { note: '[{"\\'.repeat(1_000) };
    const reply = await client.post('/echo', gzipSync(JSON.stringify(sent)), {
      ...GZIPPED,
      'accept-encoding': 'gzip',
    });
    expect([reply.body, reply.headers['content-encoding']]).toEqual([sent, 'gzip']);
  });

  it.each([
    [
      'declared over the limit',
      Buffer.from('{'),
      { ...JSON_TYPE, connection: 'close', 'content-length': String(LIMITS.batchBytes + 1) },
      'too_large',
    ],
    [
      'over the limit once unzipped',
      gzipSync(Buffer.alloc(LIMITS.batchBytes + 1, ' ')),
      GZIPPED,
      'too_large',
    ],
    ['holding too many values', Buffer.from(`[${'0,'.repeat(LIMITS.jsonValues)}0]`), JSON_TYPE, 'too_large'],
    ['nested too deeply', Buffer.from('['.repeat(33) + ']'.repeat(33)), JSON_TYPE, 'invalid_request'],
    ['cut short', gzipSync('{"a":1}').subarray(0, 15), GZIPPED, 'invalid_request'],
    ['not JSON', Buffer.from('<html>'), JSON_TYPE, 'invalid_request'],
    ['of another type', Buffer.from('{}'), { 'content-type': 'text/plain' }, 'unsupported_type'],
    [
      'in another encoding',
      Buffer.from('{}'),
      { ...JSON_TYPE, 'content-encoding': 'br' },
      'unsupported_type',
    ],
  ])('are refused when %s', async (_name, bytes, headers, code) => {
    expect((await client.post('/echo', bytes, headers)).body).toEqual({ code, message: expect.any(String) });
  });

  it('get their refusal even when the client is still sending', async () => {
    for (let round = 0; round < 5; round++) {
      expect((await client.post('/auth/login', Buffer.alloc(20 * LIMITS.bodyBytes), JSON_TYPE)).status).toBe(
        413,
      );
    }
  });
});

describe('replies', () => {
  it.each(['/health', '/me', '/no-such-route', '/users/%E0%A4%A'])(
    'to %s are never stored, and pin the browser to TLS',
    async (path) => {
      expect((await client.get(path)).headers).toMatchObject({
        'cache-control': 'no-store',
        'strict-transport-security': 'max-age=31536000',
      });
    },
  );

  it.each([
    [{ authorization: 'x'.repeat(20_000) }, 413, 'too_large'],
    [{ 'content-length': 'many' }, 400, 'invalid_request'],
  ])('to unreadable HTTP have the shape of every other failure (%#)', async (headers, status, code) => {
    const reply = await client.get('/health', undefined, headers);
    expect([reply.status, reply.body]).toEqual([status, { code, message: expect.any(String) }]);
    expect((await client.get('/health')).status).toBe(200);
  });

  it('keep a fault to the log, and tell a busy database from a bug', async () => {
    const bug = await client.post('/fault', { detail: 'a row value' });
    expect([bug.status, bug.body.code]).toEqual([500, 'server_fault']);
    expect(bug.body.message).not.toContain('inner workings');
    expect(server.logs.join()).toContain('inner workings');
    expect(server.logs.join()).not.toContain('a row value');
    for (const code of ['SQLITE_BUSY', 'ECONNREFUSED', '57P01'])
      expect((await client.post('/fault', { code })).status).toBe(503);
  });
});

describe('the browser app', () => {
  it.each(['/', '/sign-in', '/desk/voyages/7?tab=missing'])(
    'is the page at %s, under a strict policy',
    async (path) => {
      const { status, bytes, headers } = await client.get(path, undefined, {
        accept: 'text/html',
        'accept-encoding': 'gzip, br',
      });
      expect([status, bytes.toString(), headers['cache-control']]).toEqual([
        200,
        '<title>app</title>',
        'no-cache',
      ]);
      expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    },
  );

  it('has its hashed files compressed and cached', async () => {
    const { headers } = await client.get(`/${BUNDLE}`, undefined, { 'accept-encoding': 'gzip' });
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  it('never stands in for an API path or a missing script', async () => {
    expect((await client.get('/auth/nothing', undefined, { accept: 'text/html' })).body.code).toBe(
      'not_found',
    );
    expect((await client.get('/missing.js')).body.code).toBe('not_found');
  });

  it.each(['/../keys/master.key', '/%2e%2e/keys/master.key', '/..%2fkeys%2fmaster.key'])(
    'serves nothing outside its folder, such as %s',
    async (path) => {
      expect([400, 404]).toContain((await client.get(path)).status);
    },
  );
});

it('logs no token, password, PIN, name or search text', async () => {
  const org = await seedOrganisation(server.context);
  const operator = await server.signIn(org, 'operator@terminal.example');
  await operator.post('/pin/verify', { pin: '864209' });
  await operator.get('/me?q=WVWZZZ1JZXW000001');
  await operator.get('/WVWZZZ1JZXW000001');
  await client.post('/auth/login', {
    organisationCode: org.code,
    login: 'a-mistyped-name',
    password: TEST_PASSWORD,
  });
  const log = server.logs.join();
  expect(log).toContain('wrong_pin');
  for (const secret of [
    operator.session.accessToken,
    TEST_PASSWORD,
    '"864209',
    'Operator A',
    'terminal.example',
    'mistyped',
    'WVWZZZ',
  ]) {
    expect(log).not.toContain(secret);
  }
});

it('limits the rate of each credential, and not of its neighbours at the same address', async () => {
  const limited = await startTestServer({ inMemory: true, env: { PORT_TALLY_REQUESTS_PER_MINUTE: '5' } });
  const org = await seedOrganisation(limited.context);
  const [busy, neighbour] = [await limited.signIn(org, 'operator'), await limited.signIn(org, 'operator')];
  const replies = await Promise.all(Array.from({ length: 8 }, () => busy.get('/me')));
  expect(replies.filter(({ status, headers }) => status === 429 && headers['retry-after'])).toHaveLength(3);
  expect((await neighbour.get('/me')).status).toBe(200);
  await limited.stop();
});

it('lets only listed origins call from a browser', async () => {
  const open = await startTestServer({
    inMemory: true,
    env: { PORT_TALLY_ALLOWED_ORIGINS: 'https://desk.invalid' },
  });
  const allowed = async (caller, origin) =>
    (await caller.get('/health', undefined, { origin })).headers['access-control-allow-origin'];
  expect(await allowed(open.client(), 'https://desk.invalid')).toBe('https://desk.invalid');
  expect(await allowed(open.client(), 'https://other.invalid')).toBeUndefined();
  expect(await allowed(client, 'https://desk.invalid')).toBeUndefined();
  await open.stop();
});

it('finishes a call under way before it stops', async () => {
  const signals = new EventEmitter();
  const slow = testRoute('/slow', async () => {
    signals.emit('begun');
    await once(signals, 'finish');
    return { finished: true };
  });
  const stopping = await startTestServer({ inMemory: true, extraRoutes: [slow] });
  const reply = testClient(stopping.url, new Agent({ ca: stopping.authority, keepAlive: true })).post(
    '/slow',
    {},
  );
  await once(signals, 'begun');
  const stopped = stopping.stop();
  await expect(stopping.client().get('/health')).rejects.toThrow();
  signals.emit('finish');
  expect((await reply).body).toEqual({ finished: true });
  await stopped;
});

it('says so when its port is taken', async () => {
  await expect(startTestServer({ scratch, inMemory: true, port: server.port })).rejects.toThrow(
    `Port ${server.port} is already in use`,
  );
});
