import type { Changes, ManifestLine, StoredVoyage, SyncReply } from '@port-tally/domain';
import { demoRoutes } from '@port-tally/server/demo/routes';
import { standInSwitches, SWITCHES_PATH } from '@port-tally/server/routes/stand-in-switches';
import {
  seedOrganisation,
  type SignedInClient,
  startTestServer,
  type TestOrganisation,
  type TestServer,
} from '@port-tally/server/test-support';
import { carLines, openVoyage, succeeded } from '@port-tally/server/test-support/desk';

/** A real server with one organisation, serving the browser build. */
export interface Terminal {
  server: TestServer;
  organisation: TestOrganisation;
  manager: SignedInClient;
  /** At the first site and with cars 1 to 12, unless told otherwise. */
  openVoyage(plan?: { lines?: Partial<ManifestLine>[]; vesselName?: string }): Promise<StoredVoyage>;
  /** What the server holds of a voyage, as a supervisor's new handheld would be told it. */
  recordsOf(voyage: StoredVoyage): Promise<Changes>;
  /** Makes every API call fail with this status, or none with null. */
  force(status: 503 | 403 | null): Promise<unknown>;
}

export async function startTerminal(withDemoRoutes = false): Promise<Terminal> {
  const { route, beforeCall } = standInSwitches(null);
  const env = { PORT_TALLY_WEB_DIR: process.env.PORT_TALLY_WEB_DIR ?? '' };
  const extraRoutes = withDemoRoutes ? [route, ...demoRoutes] : [route];
  const server = await startTestServer({ env, extraRoutes, beforeCall });
  const organisation = await seedOrganisation(server.context);
  const manager = await server.signIn(organisation, 'admin');
  let supervisor: SignedInClient | undefined;

  return {
    server,
    organisation,
    manager,
    openVoyage: ({ lines = carLines(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12), vesselName } = {}) =>
      openVoyage(manager, organisation.siteA, lines, vesselName),
    async recordsOf({ id: voyageId }) {
      supervisor ??= await server.signIn(organisation, 'supervisor');
      const { pulled } = await succeeded(
        supervisor.post<SyncReply>('/sync', { writes: [], pull: { voyageId } }),
      );
      return pulled?.changes ?? {};
    },
    force: (force) => succeeded(server.client().put(SWITCHES_PATH, { force })),
  };
}
