import {
  DAY,
  type Identity,
  MINUTE,
  type Renewed,
  type SignedIn,
  type SignIn,
  type Site,
} from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../context';
import type { Scope } from '../db/connection';
import type { TokenRow } from '../db/schema/credentials';
import { Failure, found } from '../failure';
import { matchesSlowHash, newToken, tokenHash } from '../keys/secrets';
import { findOrganisation } from '../repositories/organisations';
import { listSites } from '../repositories/sites';
import {
  deleteExpiredTokens,
  endSignIns,
  findToken,
  saveTokens,
  type TokenHolder,
} from '../repositories/tokens';
import { findUser, findUserByLogin, loginKey, readSecrets, type User } from '../repositories/users';
import { requireGoodStanding, type Caller, type UserCaller } from './access';
import { auditAccount, toProfile } from './accounts';
import { audited, type AuditedScope } from './audited';
import { admitDevice } from './devices';
import { underThrottle } from './sign-in-throttle';

const LIFETIME_MS: Record<TokenRow['kind'], number> = {
  access: 15 * MINUTE,
  // From its last use.
  refresh: 30 * DAY,
  // A handheld found in a locker months later must still deliver its work.
  upload: 365 * DAY,
};
const accessSeconds = LIFETIME_MS.access / 1_000;

async function identityOf(scope: Scope, user: User): Promise<Identity> {
  const sites = (await listSites(scope)).filter(({ id }) => user.siteIds.includes(id));
  return { user: toProfile(user), sites };
}

async function licensedIdentity(scope: Scope, user: User): Promise<Identity> {
  const identity = await identityOf(scope, user);
  if (!identity.sites.some((site) => site.licenceActive)) throw new Failure('licence_inactive');
  return identity;
}

async function keepTokens(
  tx: AuditedScope,
  signInId: string,
  { userId, deviceId }: Pick<TokenHolder, 'userId' | 'deviceId'>,
  tokens: [TokenRow['kind'], string][],
): Promise<void> {
  await deleteExpiredTokens(tx, tx.now);
  const holder = { sign_in_id: signInId, org_id: tx.orgId, user_id: userId, device_id: deviceId };
  await saveTokens(
    tx,
    tokens.map(([kind, token]) => ({
      ...holder,
      kind,
      hash: tokenHash(token),
      expires_at: tx.now + LIFETIME_MS[kind],
    })),
  );
}

/** An unknown organisation, an unknown user and a wrong password take the same work and get the same answer. */
async function checkCredentials(context: ServerContext, request: SignIn, address: string): Promise<User> {
  const organisation = await findOrganisation(context, request.organisationCode);
  const scope = organisation && (await scopeOf(context, { orgId: organisation.id }));
  const user = scope && (await findUserByLogin(scope, request.login));
  const secrets = scope && user && (await readSecrets(scope, user.id));
  // With the password's version in it, a reset by the admin also lifts the throttle.
  const account = loginKey(`${request.organisationCode} ${request.login} ${user?.passwordVersion ?? 1}`);
  const matches = await underThrottle(context, { account, address }, () =>
    matchesSlowHash(context, secrets?.passwordHash, request.password),
  );
  if (!organisation || !user || !matches) throw new Failure('bad_credentials');
  if (!organisation.active) throw new Failure('licence_inactive');
  return user;
}

export async function signIn(context: ServerContext, request: SignIn, address: string): Promise<SignedIn> {
  const { orgId, id: userId, passwordVersion } = await checkCredentials(context, request, address);
  const device = request.device ?? { id: `unnamed-${userId}`, model: '', scannerType: 'camera' };
  const actor = { orgId, userId, deviceId: device.id };
  return audited(context, actor, async (tx) => {
    // Read again: the account may have changed during the slow hash.
    const user = found(await findUser(tx, userId));
    if (user.passwordVersion !== passwordVersion) throw new Failure('bad_credentials');
    if (user.disabled) throw new Failure('account_disabled');
    const identity = await licensedIdentity(tx, user);
    const ticketPrefix = await admitDevice(tx, device, user);
    const [accessToken, refreshToken, uploadToken] = [
      newToken(context),
      newToken(context),
      newToken(context),
    ];
    await keepTokens(tx, context.random.uuid(), actor, [
      ['access', accessToken],
      ['refresh', refreshToken],
      ['upload', uploadToken],
    ]);
    auditAccount(tx, 'user.signed-in', userId);
    const { driverHashKey } = tx.sealer;
    const installationId = context.installation.id;
    return {
      accessToken,
      accessSeconds,
      refreshToken,
      uploadToken,
      ...identity,
      installationId,
      driverHashKey,
      ticketPrefix,
    };
  });
}

/** The refresh token is not replaced, and earlier access tokens run their course, so a repeat is harmless. */
export async function renewSignIn(context: ServerContext, refreshToken: string): Promise<Renewed> {
  const hash = tokenHash(refreshToken);
  const known = await findToken(context, hash, context.clock.now());
  if (known?.kind !== 'refresh') throw new Failure('sign_in_ended');
  return audited(context, known.holder, async (tx) => {
    // Read again, or a renewal racing a sign-out would bring the sign-in back.
    const token = await findToken(tx, hash, tx.now);
    if (!token) throw new Failure('sign_in_ended');
    requireGoodStanding(token.holder);
    const identity = await licensedIdentity(tx, found(await findUser(tx, token.holder.userId)));
    const accessToken = newToken(context);
    await keepTokens(tx, token.signInId, token.holder, [
      ['access', accessToken],
      ['refresh', refreshToken],
    ]);
    return { accessToken, accessSeconds, refreshToken, ...identity };
  });
}

export async function signOut(context: ServerContext, refreshToken: string): Promise<void> {
  const token = await findToken(context, tokenHash(refreshToken), context.clock.now());
  if (token?.kind !== 'refresh') return;
  await audited(context, token.holder, async (tx) => {
    await endSignIns(tx, 'sign_in_id', token.signInId);
    auditAccount(tx, 'user.signed-out', token.holder.userId);
  });
}

export async function describeCaller(context: ServerContext, caller: UserCaller): Promise<Identity> {
  const scope = await scopeOf(context, caller);
  return identityOf(scope, found(await findUser(scope, caller.userId)));
}

export async function readableSites(context: ServerContext, caller: Caller): Promise<Site[]> {
  const sites = await listSites(await scopeOf(context, caller));
  return sites.filter(({ id }) => caller.readableSiteIds.includes(id));
}
