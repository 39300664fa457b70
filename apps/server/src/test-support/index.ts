export { testClient, type TestClient, type TestReply } from './client';
export { callDirectly } from './direct-call';
export {
  CHEAP_HASHES,
  seedOrganisation,
  TEST_PASSWORD,
  TEST_PIN,
  type TestOrganisation,
  type TestUsername,
} from './organisation';
export { makeScratch, type Scratch } from './scratch';
export { startTestServer, type SignedInClient, type TestServer } from './test-server';
export type { ServerContext } from '../context';
export { openMemoryInstallation } from '../installation/open';
