import { afterAll, beforeAll, beforeEach } from 'vitest';
import { openQuay, type Clerk, type Quay } from './quay';
import { startTestServer, type TestServer } from './test-server';

/** Gives each test of a file its own organisation, with a clerk on shift, on a server that they share. */
export function onFreshQuay(take: (fresh: { server: TestServer; quay: Quay; clerk: Clerk }) => void): void {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());
  beforeEach(async () => {
    const quay = await openQuay(server);
    take({ server, quay, clerk: await quay.onShift() });
  });
}
