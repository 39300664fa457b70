export { testClient, type TestClient } from './client';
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
