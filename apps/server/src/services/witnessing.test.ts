import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { makeScratch, seedOrganisation, startTestServer, TEST_PIN } from '../test-support';
import { audited } from './audited';
import { spendWitness } from './witnessing';

let now = Date.UTC(2027, 0, 6);
const clock = { now: () => now };
let scratch, server, org, operator;

beforeAll(async () => {
  scratch = await makeScratch();
  server = await startTestServer({ scratch, clock });
});
beforeEach(async () => {
  org = await seedOrganisation(server.context);
  operator = await server.signIn(org, 'operator');
});
afterAll(async () => {
  await server.stop();
  await scratch.remove();
});

const tryPin = (pin, fields = {}) => operator.post('/pin/verify', { pin, ...fields });
const spend = (witnessId, subject, siteId = org.siteA) =>
  audited(server.context, org, (tx) => spendWitness(tx, { witnessId, siteId, subject }));
const ticket = { kind: 'ticket', id: randomUUID(), truckPlate: 'AB 123', grossKg: 30_000, tareKg: 12_000 };

describe('a supervisor PIN', () => {
  it('is locked for 15 minutes by five wrong tries, also when they are sent at once', async () => {
    const replies = await Promise.all(Array.from({ length: 20 }, () => tryPin('000000')));
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(401),
      ...Array(15).fill(423),
    ]);
    now += 15 * 60_000 - 1;
    expect((await tryPin(TEST_PIN)).body.code).toBe('pin_locked');
    now += 1;
    operator = await server.signIn(org, 'operator');
    expect((await tryPin('000000')).status).toBe(401);
    expect((await tryPin(TEST_PIN)).body.witnessUserId).toBe(org.users.supervisor.id);
  });

  it('starts counting again after a right one', async () => {
    for (let round = 0; round < 2; round++) {
      for (let wrong = 0; wrong < 4; wrong++) await tryPin('000000');
      expect((await tryPin(TEST_PIN)).status).toBe(200);
    }
  });

  it('locks that supervisor only, on every node, until a manager sets a new one', async () => {
    const manager = await server.signIn(org, 'manager');
    const supervisorId = org.users.supervisor.id;
    await manager.put(`/users/${org.users.manager.id}/pin`, { pin: '555123' });
    for (let wrong = 0; wrong < 5; wrong++) await tryPin('000000', { supervisorId });

    const otherNode = await startTestServer({ scratch, clock });
    const there = await otherNode
      .client(operator.session.accessToken)
      .post('/pin/verify', { pin: TEST_PIN, supervisorId });
    await otherNode.stop();
    expect(there.status).toBe(423);
    expect((await tryPin('555123', { supervisorId: org.users.manager.id })).status).toBe(200);
    expect((await tryPin('555123')).status).toBe(400);

    await manager.put(`/users/${supervisorId}/pin`, { pin: '777001' });
    expect((await tryPin('777001', { supervisorId })).status).toBe(200);
  });

  it('is no use at another site, or once its holder is an operator', async () => {
    expect((await tryPin(TEST_PIN, { supervisorId: org.users['supervisor-b'].id })).status).toBe(403);
    expect((await operator.get(`/witnesses?siteId=${org.siteA}`)).body.items).toEqual([
      { id: org.users.supervisor.id, displayName: 'Supervisor A' },
    ]);
    await (
      await server.signIn(org, 'manager')
    ).patch(`/users/${org.users.supervisor.id}`, { role: 'operator' });
    expect((await tryPin(TEST_PIN)).status).toBe(403);
  });
});

describe('a witness id', () => {
  it('is good for one record with its values, at the site where it was given', async () => {
    const { witnessId } = (await tryPin(TEST_PIN, { subject: ticket })).body;
    expect(await spend(witnessId, { ...ticket, grossKg: 30_020 })).toBeNull();
    expect(await spend(witnessId, { ...ticket, id: randomUUID() })).toBeNull();
    expect(await spend(witnessId, { kind: 'release', id: ticket.id })).toBeNull();
    expect(await spend(witnessId, ticket, org.siteB)).toBeNull();
    expect(await spend(org.users.supervisor.id, ticket)).toBeNull();
    now += 3 * 86_400_000;
    expect(await spend(witnessId, { ...ticket, truckPlate: 'ab-123' })).toBe(org.users.supervisor.id);
  });

  it('with no subject binds to the first record that uses it, within 12 hours', async () => {
    const [used, left] = [(await tryPin(TEST_PIN)).body.witnessId, (await tryPin(TEST_PIN)).body.witnessId];
    expect(await spend(used, ticket)).toBe(org.users.supervisor.id);
    expect(await spend(used, { ...ticket, id: randomUUID() })).toBeNull();
    now += 13 * 3_600_000;
    expect(await spend(used, ticket)).toBe(org.users.supervisor.id);
    expect(await spend(left, ticket)).toBeNull();
  });
});
