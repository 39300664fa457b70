import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { seedOrganisation, startTestServer, TEST_PASSWORD } from '../test-support';

let server, org, admin, manager;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  org = await seedOrganisation(server.context);
  [admin, manager] = [await server.signIn(org, 'admin'), await server.signIn(org, 'manager')];
});
afterAll(() => server.stop());

const pathOf = (username) => `/users/${org.users[username].id}`;
const newClerk = (fields = {}) => ({
  username: 'clerk',
  displayName: 'Night Clerk',
  role: 'operator',
  siteIds: [org.siteB],
  password: TEST_PASSWORD,
  ...fields,
});

describe('accounts', () => {
  it('are created by an admin, and can then sign in', async () => {
    const { status, body } = await admin.post('/users', newClerk());
    expect(status).toBe(201);
    expect((await server.signIn(org, 'clerk')).session.user).toMatchObject({
      id: body.id,
      siteIds: [org.siteB],
    });
  });

  it.each([
    [{ username: 'OPERATOR' }, 'login_taken'],
    [{ email: 'Operator@terminal.example' }, 'login_taken'],
    [{ password: 'short' }, 'invalid_request'],
    [{ isAdmin: true }, 'invalid_request'],
    [{ pin: '123456' }, 'invalid_request'],
  ])('cannot be created with %j', async (fields, code) => {
    expect((await admin.post('/users', newClerk(fields))).body.code).toBe(code);
  });

  it('are listed a page at a time, or by site', async () => {
    const first = (await manager.get('/users?limit=4')).body;
    const second = (await manager.get(`/users?limit=4&after=${first.next}`)).body;
    expect(new Set([...first.items, ...second.items])).toEqual(new Set(Object.values(org.users)));
    expect(second.next).toBeNull();
    expect((await manager.get(`/users?siteId=${org.siteB}`)).body.items).toHaveLength(3);
  });

  it('leave old and new rights in the audit trail, and no name', async () => {
    await manager.patch(pathOf('operator'), { role: 'supervisor', displayName: 'Renamed Clerk' });
    const event = await server.context.db
      .selectFrom('audit_events')
      .selectAll()
      .where('org_id', '=', org.orgId)
      .where('action', '=', 'user.updated')
      .executeTakeFirst();
    expect(event).toMatchObject({ user_id: org.users.manager.id, device_id: manager.deviceId });
    expect(JSON.parse(event.detail)).toEqual({
      changed: ['role', 'displayName'],
      before: { role: 'operator' },
      after: { role: 'supervisor' },
    });
  });
});

describe('a manager who is no admin', () => {
  it('grants nothing that they do not hold', async () => {
    for (const username of ['operator', 'manager']) {
      expect((await manager.patch(pathOf(username), { siteIds: [org.siteA, org.siteB] })).status).toBe(403);
      expect((await manager.patch(pathOf(username), { role: 'manager', isAdmin: true })).status).toBe(403);
    }
  });

  it("leaves admins, and other sites' people and devices, alone", async () => {
    expect((await manager.patch(pathOf('admin'), { isAdmin: false })).status).toBe(403);
    expect((await manager.patch(pathOf('operator-b'), { siteIds: [org.siteA] })).status).toBe(403);
    expect((await manager.put(`${pathOf('supervisor-b')}/pin`, { pin: '123456' })).status).toBe(403);
    const { deviceId } = await server.signIn(org, 'operator-b');
    expect((await manager.patch(`/devices/${deviceId}`, { revoked: true })).status).toBe(403);
  });
});

describe('the last admin', () => {
  it.each([{ isAdmin: false }, { disabled: true }])('cannot be changed by %j', async (change) => {
    expect((await admin.patch(pathOf('admin'), change)).body.code).toBe('last_admin');
    expect((await admin.get('/me')).body.user.isAdmin).toBe(true);
  });

  it('remains when two admins step down at once', async () => {
    await admin.patch(pathOf('manager'), { isAdmin: true });
    const replies = await Promise.all([
      admin.patch(pathOf('admin'), { isAdmin: false }),
      manager.patch(pathOf('manager'), { isAdmin: false }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

it('shows an API key once, keeps it to its sites, and stops it when revoked', async () => {
  const { body: key } = await admin.post('/api-keys', {
    name: 'Terminal system',
    access: 'read',
    siteIds: [org.siteB],
  });
  expect((await server.client(key.secret).get('/sites')).body.items.map(({ id }) => id)).toEqual([org.siteB]);
  expect((await admin.get('/api-keys')).bytes.toString()).not.toContain(key.secret);
  expect((await admin.delete(`/api-keys/${key.id}`)).status).toBe(204);
  expect((await server.client(key.secret).get('/sites')).status).toBe(401);
});
