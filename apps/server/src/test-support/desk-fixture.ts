import { afterAll, beforeAll, beforeEach } from 'vitest';
import { seedOrganisation, type TestOrganisation } from './organisation';
import { startTestServer, type SignedInClient, type TestServer } from './test-server';

export const NOW = Date.parse('2027-03-31T22:30:00Z');

interface DeskFixture {
  server: TestServer;
  org: TestOrganisation;
  manager: SignedInClient;
  operator: SignedInClient;
  as(login: string): Promise<SignedInClient>;
  /** Moves to a new, empty organisation, as happens before each test. */
  renew(): Promise<void>;
}

/** One real server for the calling test file, with its clock stopped at `NOW`. */
export function deskFixture(): DeskFixture {
  const desk: DeskFixture = {
    as: (login: string) => desk.server.signIn(desk.org, login),
    async renew() {
      desk.org = await seedOrganisation(desk.server.context);
      desk.manager = await desk.as('manager');
      desk.operator = await desk.as('operator');
    },
  } as DeskFixture;
  beforeAll(async () => {
    desk.server = await startTestServer({ clock: { now: () => NOW } });
  });
  beforeEach(() => desk.renew());
  afterAll(() => desk.server.stop());
  return desk;
}
