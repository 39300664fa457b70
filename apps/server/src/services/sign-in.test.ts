import { MINUTE, signedInSchema } from '@port-tally/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { scopeOf } from '../context';
import { seedOrganisation, startTestServer, TEST_PASSWORD } from '../test-support';
import { identifyCaller } from './authentication';
import { deviceStanding } from './devices';
import { setLicence } from './provisioning';

const DAY = 24 * 60 * MINUTE;
let now = Date.UTC(2027, 0, 6);
let server, org;

beforeAll(async () => {
  server = await startTestServer({
    clock: { now: () => now },
    env: { PORT_TALLY_TRUSTED_PROXIES: '127.0.0.1' },
  });
});
beforeEach(async () => {
  org = await seedOrganisation(server.context);
});
afterAll(() => server.stop());

const tryLogin = (fields, headers?) =>
  server
    .client()
    .post(
      '/auth/login',
      { organisationCode: org.code, login: 'operator', password: TEST_PASSWORD, ...fields },
      headers,
    );
const renew = ({ session }) => server.client().post('/auth/refresh', { refreshToken: session.refreshToken });
const outcome = ({ status, body }) => [status, body?.code];

describe('signing in', () => {
  it('takes a username or an e-mail in any case, with or without a device', async () => {
    for (const login of ['operator', ' OPERATOR ', 'Operator@Terminal.example']) {
      const { body } = await tryLogin({ login, organisationCode: org.code.toUpperCase() });
      expect(signedInSchema.strict().parse(body).user).toMatchObject({
        role: 'operator',
        siteIds: [org.siteA],
      });
      expect(body.sites.map(({ id }) => id)).toEqual([org.siteA]);
    }
  });

  it('gives one answer for an unknown organisation, an unknown user and a wrong password', async () => {
    const replies = await Promise.all(
      [{ organisationCode: 'no\u0000where' }, { login: 'nobody' }, { password: 'wrong' }].map((fields) =>
        tryLogin(fields),
      ),
    );
    expect(outcome(replies[0])).toEqual([401, 'bad_credentials']);
    expect(new Set(replies.map(({ bytes }) => bytes.toString())).size).toBe(1);
  });

  it('says that an account is disabled only to someone who knows its password', async () => {
    await (await server.signIn(org, 'admin')).patch(`/users/${org.users.operator.id}`, { disabled: true });
    expect(outcome(await tryLogin({}))).toEqual([403, 'account_disabled']);
    expect(outcome(await tryLogin({ password: 'wrong' }))).toEqual([401, 'bad_credentials']);
  });

  it('refuses only when none of the sites is licensed', async () => {
    const admin = await server.signIn(org, 'admin');
    await admin.patch(`/users/${org.users.supervisor.id}`, { siteIds: [org.siteA, org.siteB] });
    await setLicence(server.context, org.orgId, org.siteA, false);
    expect(outcome(await tryLogin({}))).toEqual([403, 'licence_inactive']);
    expect(outcome(await renew(admin))).toEqual([403, 'licence_inactive']);
    expect((await tryLogin({ login: 'supervisor' })).status).toBe(200);
  });

  it('gives each device a ticket prefix of its own, and keeps it', async () => {
    const handhelds = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((n) => server.signIn(org, 'operator', `device-${n}`)),
    );
    expect(new Set(handhelds.map(({ session }) => session.ticketPrefix)).size).toBe(6);
    expect((await server.signIn(org, 'supervisor', 'device-1')).session.ticketPrefix).toBe(
      handhelds[0].session.ticketPrefix,
    );
  });
});

describe('the sign-in throttle', () => {
  it.each(['operator', 'nobody'])('answers only ten of 30 guesses sent at once for %s', async (login) => {
    const replies = await Promise.all(
      Array.from({ length: 30 }, () => tryLogin({ login, password: 'guess' })),
    );
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(20);
  });

  it('stops one account at one address for 15 minutes, and nobody else', async () => {
    for (let guess = 0; guess < 10; guess++) await tryLogin({ password: 'guess' });
    const refused = await tryLogin({});
    expect([refused.status, refused.headers['retry-after']]).toEqual([429, '900']);
    expect((await tryLogin({ login: 'supervisor' })).status).toBe(200);
    expect((await tryLogin({}, { 'x-forwarded-for': '192.0.2.7' })).status).toBe(200);
    now += 15 * MINUTE;
    expect((await tryLogin({})).status).toBe(200);
  });

  it('stops guesses spread over many addresses, until an admin resets the password', async () => {
    for (let n = 0; n < 100; n++)
      await tryLogin({ password: 'guess' }, { 'x-forwarded-for': `192.0.2.${n}` });
    expect((await tryLogin({})).status).toBe(429);
    await (
      await server.signIn(org, 'admin')
    ).put(`/users/${org.users.operator.id}/password`, { password: 'a new password' });
    expect((await tryLogin({ password: 'a new password' })).status).toBe(200);
  });
});

describe('staying signed in', () => {
  it('survives a lost renewal reply and renewals sent together', async () => {
    const operator = await server.signIn(org, 'operator');
    now += 15 * MINUTE;
    expect(outcome(await operator.get('/me'))).toEqual([401, 'not_signed_in']);
    await renew(operator);
    now += 6 * 60 * MINUTE;
    for (const { body } of await Promise.all([1, 2, 3, 4, 5].map(() => renew(operator)))) {
      expect((await server.client(body.accessToken).get('/me')).body.user.id).toBe(org.users.operator.id);
    }
  });

  it('ends 30 days after the last renewal', async () => {
    const operator = await server.signIn(org, 'operator');
    for (const expected of [200, 200]) {
      now += 29 * DAY;
      expect((await renew(operator)).status).toBe(expected);
    }
    now += 30 * DAY;
    expect(outcome(await renew(operator))).toEqual([401, 'sign_in_ended']);
  });

  it('takes each token for its own job only, and stores none of them', async () => {
    const { accessToken, refreshToken, uploadToken } = (await server.signIn(org, 'operator')).session;
    expect((await server.client(refreshToken).get('/me')).status).toBe(401);
    expect((await server.client(uploadToken).get('/me')).status).toBe(403);
    for (const token of [accessToken, uploadToken]) {
      expect((await renew({ session: { refreshToken: token } })).status).toBe(401);
    }
    const stored = JSON.stringify(await server.context.db.selectFrom('tokens').selectAll().execute());
    for (const token of [accessToken, refreshToken, uploadToken]) expect(stored).not.toContain(token);
  });
});

describe('ending a sign-in', () => {
  const endings = {
    'signing out': [
      (_admin, { session }) => server.client().post('/auth/logout', session),
      'not_signed_in',
      'sign_in_ended',
    ],
    'a password reset': [
      (admin) => admin.put(`/users/${org.users.operator.id}/password`, { password: 'another password' }),
      'not_signed_in',
      'sign_in_ended',
    ],
    disabling: [
      (admin) => admin.patch(`/users/${org.users.operator.id}`, { disabled: true }),
      'account_disabled',
      'account_disabled',
    ],
    'revoking the device': [
      (admin, { deviceId }) => admin.patch(`/devices/${deviceId}`, { revoked: true }),
      'device_revoked',
      'device_revoked',
    ],
  };

  it.each(Object.entries(endings))(
    '%s bites on the next call, and leaves the upload credential',
    async (_name, [end, onCall, onRenewal]) => {
      const operator = await server.signIn(org, 'operator');
      await end(await server.signIn(org, 'admin'), operator);
      expect((await operator.get('/me')).body.code).toBe(onCall);
      expect((await renew(operator)).body.code).toBe(onRenewal);
      expect(await identifyCaller(server.context, operator.session.uploadToken)).toMatchObject({
        userId: org.users.operator.id,
        deviceId: operator.deviceId,
        uploadOnly: true,
        readableSiteIds: [],
      });
    },
  );

  it('does not come back when the user is enabled or the device is found', async () => {
    const admin = await server.signIn(org, 'admin');
    const [operator, supervisor] = [
      await server.signIn(org, 'operator'),
      await server.signIn(org, 'supervisor'),
    ];
    for (const off of [true, false]) {
      await admin.patch(`/users/${org.users.operator.id}`, { disabled: off });
      await admin.patch(`/devices/${supervisor.deviceId}`, { revoked: off });
      const again = await tryLogin({ login: 'manager', device: { id: supervisor.deviceId } });
      expect(again.body.code).toBe(off ? 'device_revoked' : undefined);
    }
    for (const ended of [operator, supervisor])
      expect(outcome(await renew(ended))).toEqual([401, 'sign_in_ended']);
  });
});

it('tells a shared handheld whose offline sign-ins and sites to drop', async () => {
  const admin = await server.signIn(org, 'admin');
  for (const login of ['operator', 'supervisor']) await server.signIn(org, login, 'shared');
  const { session } = await server.signIn(org, 'manager', 'shared');
  await admin.patch(`/users/${org.users.operator.id}`, { disabled: true });
  await admin.put(`/users/${org.users.supervisor.id}/password`, { password: 'another password' });
  await admin.patch(`/users/${org.users.manager.id}`, { siteIds: [org.siteB] });
  await setLicence(server.context, org.orgId, org.siteA, false);

  const caller = await identifyCaller(server.context, session.uploadToken);
  expect(caller).toMatchObject({ siteIds: [org.siteB], formerSiteIds: [org.siteA] });
  const standing = await deviceStanding(await scopeOf(server.context, org), caller);
  expect(standing).toMatchObject({ revoked: false, unlicensedSiteIds: [org.siteA] });
  expect(new Set(standing.users)).toEqual(
    new Set([
      { userId: org.users.operator.id, maySignIn: false, role: 'operator', siteIds: [org.siteA] },
      { userId: org.users.supervisor.id, maySignIn: false, role: 'supervisor', siteIds: [org.siteA] },
      { userId: org.users.manager.id, maySignIn: true, role: 'manager', siteIds: [org.siteB] },
    ]),
  );
});
