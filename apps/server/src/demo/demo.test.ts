import { once } from 'node:events';
import { get } from 'node:https';
import { createFrameReader, hasValidCheckDigit, type StoredVoyage } from '@port-tally/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ROUTE_TABLE } from '../routes/route-table';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../test-support';
import { allOf, linesOf, succeeded } from '../test-support/desk';
import { DEMO, demoRoutes, seedDemo } from '.';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ extraRoutes: demoRoutes });
  await seedDemo(server.context, TEST_PASSWORD);
});
afterAll(() => server.stop());

const signIn = (login: string) => server.signIn({ code: DEMO.organisationCode }, login);

it('seeds once: an open voyage for each kind of cargo, 3,000 untallied cars, and labels for them', async () => {
  await seedDemo(server.context, TEST_PASSWORD);
  const operator = await signIn('operator');
  const voyages = await allOf<StoredVoyage>(operator, '/voyages?status=open');
  const manifests = await Promise.all(voyages.map((voyage) => linesOf(operator, voyage)));
  expect(manifests.map((lines) => lines[0]?.cargoType)).toEqual(['vehicle', 'bulk', 'breakbulk', 'project']);

  const vins = (manifests[0] ?? []).filter(({ tallied }) => tallied === 0).map(({ vin }) => vin ?? '');
  expect(new Set(vins.filter(hasValidCheckDigit)).size).toBe(3_000);
  expect(await allOf(await signIn('operator-b'), '/voyages?status=open')).toMatchObject([
    { vesselName: 'Coral Wayfarer' },
  ]);
  expect((await operator.post('/pin/verify', { pin: DEMO.pin })).status).toBe(200);
  expect((await server.client().get('/demo/barcodes')).bytes.toString()).toMatch(
    new RegExp(`</svg>\\s*<figcaption><code>${vins[0]}`),
  );
});

it('streams indicator frames as they come, from an empty deck to a weight that it is told to hold', async () => {
  const request = get(`${server.url}/demo/indicator`, {
    agent: server.agent,
    headers: { 'accept-encoding': 'gzip' },
  });
  const [response] = await once(request, 'response');
  const reader = createFrameReader('rice-lake-stream');
  const readings = [];
  for await (const chunk of response) {
    if (readings.length === 0)
      await succeeded(server.client().put('/demo/indicator', { hold: { kg: 23_457, stable: false } }));
    readings.push(...reader.push(chunk).map(({ reading }) => reading));
    if (readings.at(-1)?.kg === 23_457) break;
  }
  expect([readings[0], readings.at(-1)]).toMatchObject([
    { kg: 0, stable: true },
    { kg: 23_457, stable: false },
  ]);
});

it('is no part of a real server', () => {
  expect(ROUTE_TABLE.filter(({ path }) => path.startsWith('/demo'))).toEqual([]);
});
