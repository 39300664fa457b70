import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { verifyAuditTrail } from '../services/audit-check';
import { startTestServer } from '../test-support';
import { openBusySite } from '../test-support/every-route/busy-site';
import {
  everyWrite,
  ROUTE_CASES,
  routeName,
  sampleRequest,
  sendRequest,
} from '../test-support/every-route/cases';
import { inspectRows } from '../test-support/every-route/stored-rows';
import { minutesAgo } from '../test-support/quay';
import { ROUTE_TABLE } from './route-table';

const SEED = Number(process.env.MALFORMED_SEED ?? 1);
// Half go to /sync. Counting rows after each is slow on PostgreSQL, so it gets fewer unless asked.
const REQUESTS = Number(process.env.MALFORMED_REQUESTS ?? (process.env.TEST_DATABASE_URL ? 2_000 : 10_000));

const AWKWARD = [
  ...[
    undefined,
    null,
    true,
    [],
    {},
    [[]],
    [null],
    { length: 1e9 },
    JSON.parse('{"__proto__":{"isAdmin":true}}'),
  ],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, 5e-324],
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    '\ud800',
    'a\udfffb',
    '\ufeff\u202e',
    '\ufb03'.repeat(200),
    'x'.repeat(5_000),
  ],
  ...[
    '0',
    '-1',
    '1.5',
    '1e999',
    'NaN',
    '9'.repeat(30),
    'z'.repeat(18),
    '1.2.3',
    '__proto__',
    'constructor',
    'toString',
  ],
  ...["'); drop table scans; --", '%', '\\', '$1', '../../x', '<script>', '=1+1', '\r\nx-added: 1'],
  ...[
    '0000-01-01T00:00:00+23:59',
    '1970-01-01T00:00:00Z',
    '9999-12-31T23:59:59.999999-23:59',
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    '@\n\u001e\rANSI 636000',
    '[)>\u001e06\u001d',
    ']C1',
    'IWVWZZZ1JZXW00000',
  ],
];
const AWKWARD_HEADERS = [
  { 'content-type': '' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': ';;' },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'gzip, gzip' },
  { 'accept-encoding': '*;q=x,,' },
  { authorization: 'Bearer' },
  { authorization: 'Bearer tally.\u00ff' },
];

let server, stored;

beforeAll(async () => {
  server = await startTestServer();
  stored = await inspectRows(server.context);
});
afterAll(() => server.stop());

/** Seeded choices, a handful for each request. */
function pickers(count, seed) {
  const rolls = fc.sample(fc.noBias(fc.array(fc.nat(), { minLength: 8, maxLength: 8 })), {
    numRuns: count,
    seed,
  });
  return rolls.map((left) => (choices) => choices[left.pop() % choices.length]);
}

function placesIn(value) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])]);
}

function damage(bytes, pick) {
  const at = pick([...bytes.keys()]);
  return pick([bytes.subarray(0, at), Buffer.from(bytes.with(at, pick([0, 0x22, 0x5c, 0x7b, 0xff])))]);
}

/** A good request with one thing wrong: a value, its bytes or a header. */
function spoil(route, request, values, pick) {
  const how = pick(['header', 'bytes', 'zipped', ...Array(12).fill('value')]);
  if (
    request.body &&
    (how === 'bytes' || how === 'zipped' || (Buffer.isBuffer(request.body) && pick([true, false])))
  ) {
    const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.from(JSON.stringify(request.body));
    const headers = {
      'content-type': 'application/json',
      ...(how === 'zipped' && { 'content-encoding': 'gzip' }),
    };
    return [{ ...request, body: damage(how === 'zipped' ? gzipSync(bytes) : bytes, pick) }, headers];
  }
  request.query ??= {};
  const inAddress = Object.keys(route.query?.shape ?? {}).map((key) => [request.query, key]);
  if (request.id) inAddress.push([request, 'id']);
  const place = pick([...inAddress, ...placesIn(request.body)]);
  if (how === 'header' || !place) return [request, pick(AWKWARD_HEADERS)];
  const value = pick(values);
  place[0][place[1]] = inAddress.includes(place) ? String(value) : value;
  return [request];
}

async function batter(route, count, makeRequest) {
  const site = await openBusySite(server);
  const { orgId } = site.org;
  const [allowed] = ROUTE_CASES[routeName(route)];
  // Real ids in the wrong places, and cursors that only look right, get past validation.
  const cursors = ['zzzzzzzzzz', '1.x', '1.1e99'].map((tail) => server.context.installation.epoch + tail);
  const values = [...AWKWARD, ...cursors, ...Object.values(site.ids)];
  let rows = await stored.count(orgId);

  for (const pick of pickers(count, SEED * 1_000 + ROUTE_TABLE.indexOf(route))) {
    const [request, headers] = spoil(route, makeRequest(site, pick), values, pick);
    const { status, body } = await sendRequest(site.as[pick(allowed)], route, request, headers);
    if (status >= 500)
      expect.fail(`${status} for ${JSON.stringify(request).slice(0, 2_000)}\n${server.logs.at(-1)}`);
    const [before, after] = [rows, (rows = await stored.count(orgId))];
    if (status >= 400) {
      expect(Object.keys(body)).toEqual(['code', 'message']);
      expect(after, body.message).toEqual(before);
    } else if (body?.results?.every((result) => result.status === 'refused')) {
      // A refused write still teaches the server about the handheld's clock.
      expect(after).toEqual({ ...before, launches: after.launches });
    }
  }

  if (route.method === 'GET') return;
  // Whatever was let in must not break anyone's reading.
  for (const reader of ROUTE_TABLE.filter(({ method }) => method === 'GET')) {
    const { status, body } = await sendRequest(site.as.admin, reader, sampleRequest(reader, site));
    expect(status, `${routeName(reader)} ${server.logs.at(-1)}`).toBe(200);
    if (body) reader.reply.parse(body);
  }
  expect((await verifyAuditTrail(server.context, orgId)).faults).toEqual([]);
}

const syncRoute = ROUTE_TABLE.find(({ path }) => path === '/sync');
const otherRoutes = ROUTE_TABLE.filter(
  (route) => route !== syncRoute && (route.params || route.query || route.body),
);

it.each(otherRoutes.map((route) => [routeName(route), route]))(
  '%s takes malformed requests with no fault or partial write',
  (_name, route) =>
    batter(route, Math.ceil(REQUESTS / 2 / otherRoutes.length), (site) => sampleRequest(route, site)),
);

it('POST /sync takes malformed writes, scanner payloads, reports and pulls with no fault or partial write', () =>
  batter(syncRoute, REQUESTS / 2, (site, pick) => {
    const clocks = { launchId: 'launch-1', monotonicMs: 1_000 };
    const report = { ...clocks, sentAt: minutesAgo(0), batteryLevel: 0.5, queueLength: 0, refusedCount: 0 };
    const pull = { voyageId: site.ids.closedVoyage, cursor: undefined };
    const extra = pick([{}, {}, { report }, { report, pull, resent: true }]);
    return { body: { writes: [{ ...pick(everyWrite(site)), ...clocks, format: 1 }], ...extra } };
  }));
