import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import SwaggerParser from '@apidevtools/swagger-parser';
import { WRITE_RECORDS } from '@port-tally/domain';
import { ROUTE_TABLE } from '@port-tally/server/routes/route-table';
import { makeScratch, seedOrganisation, startTestServer } from '@port-tally/server/test-support';
import { ShiftWork, succeeded, vinNumbered } from '@port-tally/server/test-support/desk';
import { issueKey } from '@port-tally/server/test-support/every-route/busy-site';
import { generateSource } from 'oazapfts';
import { Agent, fetch } from 'undici';
import { afterAll, beforeAll, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');
let server, scratch, org, key, document;

beforeAll(async () => {
  [server, scratch] = [await startTestServer(), await makeScratch('')];
  org = await seedOrganisation(server.context);
  key = (await issueKey(await server.signIn(org, 'admin'), 'write', org.siteA)).secret;
  document = await succeeded(server.client().get('/openapi.json'));
});
afterAll(() => Promise.all([server.stop(), scratch.remove()]));

function scratchFile(name, content) {
  writeFileSync(join(scratch.folder, name), content);
  return join(scratch.folder, name);
}

test('the document is valid OpenAPI 3.1, with every route and every kind of write', async () => {
  await SwaggerParser.validate(structuredClone(document), { resolve: { external: false } });
  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(ROUTE_TABLE.length);
  expect(document.components.schemas.Write.anyOf).toHaveLength(Object.keys(WRITE_RECORDS).length);
  expect(document.paths['/voyages/{id}/manifest'].put.security).toContainEqual({ apiKey: [] });
});

test('a client from an outside generator loads a manifest and follows the events', async () => {
  symlinkSync(join(ROOT, 'node_modules'), join(scratch.folder, 'node_modules'), 'junction');
  const source = await generateSource(scratchFile('openapi.json', JSON.stringify(document)));
  const api = await import(scratchFile('client.ts', source));
  const dispatcher = new Agent({ connect: { ca: server.authority } });
  Object.assign(api.defaults, {
    baseUrl: server.url,
    headers: { authorization: `Bearer ${key}` },
    fetch,
    dispatcher,
  });

  const id = randomUUID();
  const lines = [1, 2, 3].map((n) => ({ lineNo: `${n}`, cargoType: 'vehicle', vin: vinNumbered(n) }));
  for (let times = 0; times < 2; times++) {
    await api.putVoyage(id, { siteId: org.siteA, vesselName: 'Northern Tern', voyageNo: '1' });
    await api.putVoyageManifest(id, { lines });
  }
  const { data: voyage } = await api.postVoyageOpen(id);

  let since;
  async function follow() {
    const { data: page } = await api.getEvents({ since, limit: 2 });
    since = page.next;
    const actions = page.items.filter(({ voyageId }) => voyageId === id).map(({ action }) => action);
    return page.more ? [...actions, ...(await follow())] : actions;
  }
  expect(await follow()).toEqual(['voyage.created', 'manifest.imported', 'voyage.opened']);
  const shift = new ShiftWork(await server.signIn(org, 'operator'), voyage, Date.now());
  shift.scanCar(2);
  await shift.send();
  expect(await follow()).toEqual(['shift.started', 'scan.recorded']);
  expect((await api.getVoyage(id)).data).toMatchObject({ expectedUnits: 3, talliedUnits: 1 });
  expect(await api.getUsers()).toMatchObject({ status: 403, data: { code: 'forbidden' } });
});

// `npm run test:examples`: they need bash, curl and jq, and `npm test` does not.
test.runIf(import.meta.env.MODE === 'examples')(
  "the guide's curl examples run, and can be repeated",
  async () => {
    const guide = readFileSync(join(ROOT, 'docs/integration.md'), 'utf8');
    const examples = [...guide.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script).join('');
    const env = {
      PATH: process.env.PATH,
      SERVER: server.url,
      KEY: key,
      AUTHORITY: scratchFile('authority.crt', server.authority),
    };
    const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', examples.repeat(2)], {
      cwd: scratch.folder,
      env,
    });
    expect(stdout).toMatch(/voyage\.opened.7c1d5a52/);
    expect(stdout).toMatch(/,1M8GDM9AXKP042788,/);
  },
);
