import { randomUUID } from 'node:crypto';
import type { WriteKind } from '@port-tally/domain';
import type { Route } from '../../http/route';
import type { TestClient, TestReply } from '../client';
import { vinNumbered } from '../desk';
import { TEST_PASSWORD, TEST_PIN } from '../organisation';
import { carManifest, minutesAgo, type TestWrite } from '../quay';
import { INSIDERS, PHOTO_BYTES, type BusySite, type Insider } from './busy-site';

// Who may call each route, written down apart from the routes' own policies, with one good request for each.
// A route that is missing here fails the access test.

interface SampleRequest {
  /** Fills the path's `:id`. */
  id?: string;
  query?: Record<string, string>;
  body?: unknown;
}

type RouteCase = [allowed: readonly Insider[], request?: (site: BusySite) => SampleRequest];

const ADMIN: Insider[] = ['admin'];
const MANAGERS: Insider[] = ['manager', 'admin'];
const STAFF: Insider[] = ['operator', 'supervisor', ...MANAGERS];
const KEYS: Insider[] = ['readKey', 'writeKey'];
const READERS = [...STAFF, ...KEYS];
const DESK = [...MANAGERS, ...KEYS];
const REVIEWERS: Insider[] = ['supervisor', ...DESK];
const PLANNERS: Insider[] = [...MANAGERS, 'writeKey'];

/** One write of each kind, with every link it can carry. */
export function everyWrite({ clerk, ids, driverId }: BusySite): TestWrite[] {
  const links = { scanId: ids.scan, manifestLineId: ids.line };
  const fields: Record<WriteKind, object> = {
    shift: { startedAt: minutesAgo(5) },
    scan: {
      codeType: 'qr',
      value: 'COIL-7',
      quantity: 2,
      manifestLineId: ids.line,
      driverId,
      photoIds: [randomUUID()],
    },
    'scan-driver': { id: ids.scan, driverId },
    correction: { scanId: ids.scan },
    driver: {},
    photo: { parentId: ids.scan },
    weighing: { rawFrame: '02' },
    ticket: { ...links, ticketNo: 'H1-7', truckPlate: 'CD 456', weighingId: ids.weighing },
    'weighing-void': { id: ids.weighing, reason: 'Left empty' },
    'ticket-witness': { id: ids.manualTicket, witnessId: ids.witness },
    'ticket-void': { id: ids.ticket, reason: 'Wrong truck' },
    incident: { ...links, note: 'Dented' },
    'incident-release': { id: ids.incident, witnessId: ids.witness },
    'incident-close': { id: ids.incident, note: 'Settled' },
    'shift-close': { id: ids.shift, endedAt: minutesAgo(0), handoverNote: 'All quiet' },
  };
  return Object.entries(fields).map(([kind, record]) => clerk.write(kind, record));
}

const bySite = ({ ids }: BusySite): SampleRequest => ({ query: { siteId: ids.site } });
const byVoyage = ({ ids }: BusySite): SampleRequest => ({
  query: { siteId: ids.site, voyageId: ids.voyage },
});
const theVoyage = ({ ids }: BusySite): SampleRequest => ({ id: ids.voyage });
const loadList = ({ ids }: BusySite): SampleRequest => ({
  id: ids.voyage,
  body: Buffer.from(`VIN,Description\n${vinNumbered(0)},Hatchback\n`),
});
const voyageForm = ({ ids }: BusySite): object => ({
  siteId: ids.site,
  voyageNo: randomUUID(),
  vesselName: 'Evening Tide',
  expectedTonnes: 5,
});
const lineForm = ({ ids }: BusySite): object => ({
  voyageId: ids.voyage,
  lineNo: '9',
  cargoType: 'project',
  mark: randomUUID(),
  expectedQty: 2,
});
const truckForm = (): object => ({ plate: randomUUID().slice(0, 8), registryTareKg: 9_000 });
const ownSession = ({ clerk }: BusySite): SampleRequest => ({
  body: { refreshToken: clerk.session.refreshToken },
});

export const ROUTE_CASES: Record<string, RouteCase> = {
  'GET /health': [INSIDERS],
  'POST /auth/login': [
    INSIDERS,
    ({ org }) => ({
      body: {
        organisationCode: org.code,
        login: 'operator',
        password: TEST_PASSWORD,
        device: { id: 'd1', model: 'M1' },
      },
    }),
  ],
  'POST /auth/refresh': [INSIDERS, ownSession],
  'POST /auth/logout': [INSIDERS, ownSession],
  'GET /me': [STAFF],
  'GET /sites': [READERS],
  'GET /witnesses': [STAFF, bySite],
  'POST /pin/verify': [
    STAFF,
    ({ ids }) => ({
      body: { pin: TEST_PIN, supervisorId: ids.supervisor, subject: { kind: 'release', id: ids.incident } },
    }),
  ],

  'POST /sync': [[...STAFF, 'upload'], (site) => ({ body: { writes: everyWrite(site) } })],
  'PUT /photos/:id': [['operator', 'upload'], ({ ids }) => ({ id: ids.photo, body: PHOTO_BYTES })],
  'GET /photos/:id': [READERS, ({ ids }) => ({ id: ids.photo })],
  'GET /photos': [READERS, ({ ids }) => ({ query: { siteId: ids.site, parentId: ids.scan } })],
  'GET /shifts': [READERS, byVoyage],
  'GET /scans': [READERS, byVoyage],
  'GET /corrections': [READERS, byVoyage],
  'GET /weighings': [READERS, byVoyage],
  'GET /tickets': [READERS, byVoyage],
  'GET /incidents': [READERS, byVoyage],
  'GET /drivers': [READERS, bySite],
  'GET /held-work': [MANAGERS, bySite],
  'POST /held-work/accept': [MANAGERS, ({ ids }) => ({ body: { writeIds: [ids.heldWrite] } })],
  'POST /held-work/decline': [MANAGERS, ({ ids }) => ({ body: { writeIds: [ids.heldWrite] } })],

  'GET /voyages': [READERS, bySite],
  'GET /voyages/:id': [READERS, theVoyage],
  'POST /voyages': [PLANNERS, (site) => ({ body: voyageForm(site) })],
  'PUT /voyages/:id': [PLANNERS, (site) => ({ id: site.ids.voyage, body: voyageForm(site) })],
  'POST /voyages/:id/open': [PLANNERS, theVoyage],
  'POST /voyages/:id/close': [PLANNERS, ({ ids }) => ({ id: ids.voyage, body: { despiteOpenShifts: true } })],
  'POST /voyages/:id/reopen': [PLANNERS, ({ ids }) => ({ id: ids.closedVoyage })],
  'GET /manifest-lines': [READERS, ({ ids }) => ({ query: { voyageId: ids.voyage } })],
  'POST /manifest-lines': [PLANNERS, (site) => ({ body: lineForm(site) })],
  'PUT /manifest-lines/:id': [PLANNERS, (site) => ({ id: site.ids.line, body: lineForm(site) })],
  'POST /voyages/:id/manifest-preview': [PLANNERS, loadList],
  'POST /voyages/:id/manifest-import': [PLANNERS, loadList],
  'PUT /voyages/:id/manifest': [PLANNERS, ({ ids }) => ({ id: ids.voyage, body: { lines: carManifest(2) } })],
  'GET /trucks': [READERS],
  'POST /trucks': [PLANNERS, () => ({ body: truckForm() })],
  'PUT /trucks/:id': [PLANNERS, ({ truckId }) => ({ id: truckId, body: truckForm() })],

  'GET /events': [READERS, ({ ids }) => ({ query: { siteId: ids.site, context: 'true' } })],
  'GET /dashboard': [DESK, bySite],
  'GET /exceptions': [REVIEWERS, bySite],
  'POST /exceptions/resolve': [
    MANAGERS,
    ({ ids }) => ({ body: { ticketIds: [ids.ticket], note: 'New trailer' } }),
  ],
  'GET /voyages/:id/cargo': [REVIEWERS, ({ ids }) => ({ id: ids.voyage, query: { list: 'missing' } })],
  'GET /voyages/:id/tally.csv': [REVIEWERS, theVoyage],
  'GET /trace': [REVIEWERS, () => ({ query: { query: vinNumbered(0) } })],
  'GET /archive/voyages': [DESK, bySite],
  'GET /archive/totals': [DESK, bySite],

  'GET /users': [MANAGERS, bySite],
  'POST /users': [
    ADMIN,
    ({ ids }) => ({
      body: {
        username: randomUUID(),
        displayName: 'Clerk',
        role: 'operator',
        siteIds: [ids.site],
        password: TEST_PASSWORD,
      },
    }),
  ],
  'PATCH /users/:id': [
    MANAGERS,
    ({ ids }) => ({ id: ids.supervisor, body: { displayName: 'Renamed', email: 'new@terminal.example' } }),
  ],
  'PUT /users/:id/password': [
    ADMIN,
    ({ ids }) => ({ id: ids.supervisor, body: { password: 'another password' } }),
  ],
  'PUT /users/:id/pin': [MANAGERS, ({ ids }) => ({ id: ids.supervisor, body: { pin: '135790' } })],
  'GET /devices': [MANAGERS],
  'PATCH /devices/:id': [MANAGERS, ({ ids }) => ({ id: ids.device, body: { revoked: true } })],
  'GET /api-keys': [ADMIN],
  'POST /api-keys': [ADMIN, ({ ids }) => ({ body: { name: 'Broker', access: 'read', siteIds: [ids.site] } })],
  'DELETE /api-keys/:id': [ADMIN, ({ ids }) => ({ id: ids.apiKey })],

  'POST /deletion-requests': [
    STAFF,
    () => ({ body: { kind: 'driver', driverName: 'Driver One', note: 'By phone' } }),
  ],
  'GET /me/deletion-requests': [STAFF],
  'GET /deletion-requests': [ADMIN, () => ({ query: { status: 'waiting' } })],
  'POST /deletion-requests/:id/decline': [
    ADMIN,
    ({ ids }) => ({ id: ids.deletionRequest, body: { note: 'Open claim' } }),
  ],
  'GET /people': [ADMIN, () => ({ query: { search: 'r' } })],
  'POST /erasures': [ADMIN, ({ driverId }) => ({ body: { kind: 'driver', id: driverId } })],
};

export const routeName = ({ method, path }: Route): string => `${method} ${path}`;

export function sampleRequest(route: Route, site: BusySite): SampleRequest {
  return ROUTE_CASES[routeName(route)]?.[1]?.(site) ?? {};
}

export function sendRequest(
  client: TestClient,
  route: Route,
  { id = '', query, body }: SampleRequest,
  headers?: Record<string, string>,
): Promise<TestReply> {
  // Through a Buffer, because half a surrogate pair cannot be percent-encoded.
  const path = route.path.replace(':id', encodeURIComponent(Buffer.from(id).toString()));
  return client[route.method.toLowerCase() as keyof TestClient](
    `${path}?${new URLSearchParams(query)}`,
    body,
    headers,
  );
}
