import type { Account } from '@port-tally/domain';
import type { HashCost, ServerContext } from '../context';
import { found } from '../failure';
import { createOrganisation } from '../services/provisioning';

export const TEST_PASSWORD = 'quayside-test-password';
export const TEST_PIN = '402917';

/** The least that Argon2 accepts. */
export const CHEAP_HASHES: HashCost = { memoryCost: 8, timeCost: 1 };

const STAFF = {
  operator: { displayName: 'Operator A', role: 'operator', site: 0 },
  supervisor: { displayName: 'Supervisor A', role: 'supervisor', site: 0, pin: TEST_PIN },
  manager: { displayName: 'Manager A', role: 'manager', site: 0 },
  admin: { displayName: 'Administrator', role: 'manager', site: 0, isAdmin: true },
  'operator-b': { displayName: 'Operator B', role: 'operator', site: 1 },
  'supervisor-b': { displayName: 'Supervisor B', role: 'supervisor', site: 1, pin: TEST_PIN },
  'manager-b': { displayName: 'Manager B', role: 'manager', site: 1 },
} as const;

export type TestUsername = keyof typeof STAFF;

export interface TestOrganisation {
  orgId: string;
  code: string;
  /** Site ids. */
  siteA: string;
  siteB: string;
  users: Record<TestUsername, Account>;
}

/** Two sites, with each role at each, and an admin at the first. */
export async function seedOrganisation(
  context: ServerContext,
  code = `port-${context.random.bytes(6).toString('hex')}`,
): Promise<TestOrganisation> {
  const { orgId, sites, users } = await createOrganisation(context, {
    code,
    name: 'Test Terminals',
    sites: [
      { name: 'North Quay', timezone: 'Europe/Amsterdam' },
      { name: 'South Quay', timezone: 'Europe/Lisbon' },
    ],
    users: Object.entries(STAFF).map(([username, { site, ...person }]) => ({
      ...person,
      username,
      email: `${username}@terminal.example`,
      password: TEST_PASSWORD,
      sites: [site],
    })),
  });
  const byName = Object.fromEntries(users.map((user) => [user.username, user])) as TestOrganisation['users'];
  return { orgId, code, siteA: found(sites[0]).id, siteB: found(sites[1]).id, users: byName };
}
