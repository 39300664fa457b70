import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seedOrganisation, startTestServer } from '../test-support';
import { openVoyage, vinNumbered } from '../test-support/desk';
import { INSIDERS, issueKey, openBusySite, SITE_TEXT } from '../test-support/every-route/busy-site';
import { ROUTE_CASES, routeName, sampleRequest, sendRequest } from '../test-support/every-route/cases';
import { inspectRows } from '../test-support/every-route/stored-rows';
import { minutesAgo, sendWrites } from '../test-support/quay';
import { ROUTE_TABLE } from './route-table';

let server, stored, onlyRead;

beforeAll(async () => {
  // A clock that stands still, so that noting a device's last contact never counts as a change.
  const now = Date.now();
  server = await startTestServer({ clock: { now: () => now } });
  stored = await inspectRows(server.context);
  onlyRead = await openScene();
});
afterAll(() => server.stop());

/** Callers from the organisation's other site and from another organisation, each with a shift of their own. */
async function outsidersOf(site) {
  const { org, as, clerk } = site;
  await as.admin.patch(`/users/${org.users.admin.id}`, { siteIds: [org.siteA, org.siteB] });
  const foreign = await seedOrganisation(server.context);
  const homes = [
    ['the other site', org, org.siteB, ['operator-b', 'supervisor-b', 'manager-b']],
    ['another organisation', foreign, foreign.siteA, ['operator', 'supervisor', 'admin']],
  ];
  const outsiders = [];
  for (const [from, organisation, siteId, logins] of homes) {
    const admin = await server.signIn(organisation, 'admin');
    const home = {
      siteId,
      voyageId: (await openVoyage(admin, siteId, [{ lineNo: '1', cargoType: 'bulk' }])).id,
    };
    for (const login of logins) {
      const client = await server.signIn(organisation, login);
      const shift = clerk.write('shift', { ...home, startedAt: minutesAgo(60) });
      await sendWrites(client, [shift]);
      const own = { ...home, shiftId: shift.record.id };
      outsiders.push({ name: `${login} of ${from}`, client, own, readsEverySite: login === 'manager-b' });
      outsiders.push({
        name: `${login} of ${from}, uploading`,
        client: server.client(client.session.uploadToken),
        own,
      });
    }
    outsiders.push({
      name: `a key of ${from}`,
      client: server.client((await issueKey(admin, 'write', siteId)).secret),
      own: home,
    });
  }
  return outsiders;
}

async function openScene() {
  const site = await openBusySite(server);
  return { site, outsiders: await outsidersOf(site) };
}

/** The request with some fields, at any depth, replaced or (given undefined) left out. */
function withFields(value, fields) {
  if (Array.isArray(value)) return value.map((item) => withFields(item, fields));
  if (value?.constructor !== Object) return value;
  const entries = Object.entries(value).map(([key, item]) => [
    key,
    key in fields ? fields[key] : withFields(item, fields),
  ]);
  return Object.fromEntries(entries.filter(([, item]) => item !== undefined));
}

const mentioned = (words, text) => words.filter((word) => text.includes(word));
const isRefusal = ({ status, body }) =>
  [403, 404].includes(status) ||
  body?.code === 'parent_not_synced' ||
  body?.decided === 0 ||
  (body?.results?.every((result) => result.status === 'refused') ?? false);

it('has a case for every route, and a route for every case', () => {
  expect(ROUTE_TABLE.map(routeName).sort()).toEqual(Object.keys(ROUTE_CASES).sort());
});

describe.each(ROUTE_TABLE.map((route) => [routeName(route), route]))('%s', (name, route) => {
  const [allowed = []] = ROUTE_CASES[name] ?? [];
  let site, outsiders;
  beforeAll(async () => {
    ({ site, outsiders } = route.method === 'GET' ? onlyRead : await openScene());
  });

  if (!allowed.includes('signedOut')) {
    it('shows and changes nothing of a site for callers from elsewhere', async () => {
      const ids = Object.values(site.ids);
      const secrets = [...ids, SITE_TEXT, vinNumbered(0)];
      const siteRows = async () =>
        (await stored.dump(site.org.orgId)).filter((row) => mentioned(ids, row).length > 0);
      const before = await siteRows();

      for (const { name: who, client, own, readsEverySite } of outsiders) {
        if (readsEverySite && route.method === 'GET') continue;
        // As an insider would send it, with no filter, and with the foreign ids among their own.
        const disguises = [
          {},
          { siteId: undefined, voyageId: undefined },
          { siteId: undefined },
          { siteId: own.siteId },
          own,
        ];
        for (const [attempt, fields] of disguises.entries()) {
          const request = withFields(sampleRequest(route, site), fields);
          const reply = await sendRequest(client, route, request);
          const label = `${who}, attempt ${attempt}: ${reply.status} ${reply.bytes.toString().slice(0, 2_000)}`;
          const sent = mentioned(secrets, JSON.stringify(request));
          expect(reply.status, label).toBeLessThan(500);
          expect(sent, label).toEqual(expect.arrayContaining(mentioned(secrets, reply.bytes)));
          if (attempt === 0 && mentioned(ids, sent).length > 0) expect(isRefusal(reply), label).toBe(true);
        }
      }
      expect(await siteRows()).toEqual(before);
    });
  }

  it(`is open to ${allowed.join(', ')} and nobody else`, async () => {
    const before = await stored.dump(site.org.orgId);
    for (const who of INSIDERS.filter((insider) => !allowed.includes(insider))) {
      const { status } = await sendRequest(site.as[who], route, sampleRequest(route, site));
      expect(status, who).toBe(who === 'signedOut' ? 401 : 403);
    }
    expect(await stored.dump(site.org.orgId)).toEqual(before);

    for (const who of allowed) {
      const { status, body, bytes } = await sendRequest(site.as[who], route, sampleRequest(route, site));
      expect(status, `${who}: ${bytes}`).toBe(route.reply ? (route.status ?? 200) : 204);
      // Equal after parsing, so the reply holds no field that its contract does not declare.
      if (body) expect(route.reply.parse(body)).toEqual(body);
    }
  });
});

it("lets nobody from elsewhere, and no upload credential, pull a site's voyage", async () => {
  const { site, outsiders } = onlyRead;
  const pull = (client) => client.post('/sync', { writes: [], pull: { voyageId: site.ids.voyage } });
  expect((await pull(site.clerk)).bytes.includes(SITE_TEXT)).toBe(true);
  for (const { client, readsEverySite } of [{ client: site.as.upload }, ...outsiders]) {
    if (!readsEverySite) expect((await pull(client)).body.pulled).toBeUndefined();
  }
});
