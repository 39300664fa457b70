import { SECOND, renewedSchema, type DeviceStanding, type Renewed } from '@port-tally/domain';
import { RequestFailure } from '../api/failures';
import type { Credentials } from '../api/session';
import { parseReply } from '../net/replies';
import type { Destination } from '../net/transport';
import { Listeners } from '../runtime/listeners';
import { isSameAccount, type Account } from './keyring';
import { askServer, prepareOfflineSignIn, type SignInParts } from './sign-in';

/** A token this near its end is renewed first, so that it cannot lapse during a slow upload. */
const RENEW_EARLY = 30 * SECOND;
const ENDS_ON_ANY_CALL = ['account_disabled', 'device_revoked', 'sign_in_ended'];
const ENDS_ON_RENEWAL = [...ENDS_ON_ANY_CALL, 'bad_credentials', 'licence_inactive'];

function refusal(code: string): RequestFailure {
  return new RequestFailure('refused', { status: 401, code, message: 'Sign in again.', body: null });
}

/** Holds the access token and renews it. Only the server's explicit refusal ends a sign-in. */
export class Access {
  endedBy: string | null = null;
  /** Told when the server ends or refuses a sign-in for cause. */
  readonly turnedAway = new Listeners();
  private token: { signInId: string; value: string; renewAt: number } | null = null;
  private renewal: { signInId: string; token: Promise<string> } | null = null;
  /** An offline sign-in's password, kept in memory only until the server has checked it too. */
  private unchecked: Credentials | null = null;

  constructor(private readonly parts: SignInParts) {}

  /** False after an offline sign-in and a restart: work is still sent, but nothing can be read. */
  get canRead(): boolean {
    const { signedIn, contents } = this.parts.keyring;
    return signedIn !== null && Boolean(contents.signIn?.refreshToken ?? this.unchecked);
  }

  async beginOnline(account: Account, tokens: Renewed): Promise<void> {
    const id = this.parts.runtime.ports.random.uuid();
    this.hold(id, tokens);
    this.unchecked = null;
    await this.parts.keyring.admit(account, { id, refreshToken: tokens.refreshToken });
  }

  async beginOffline(account: Account, credentials: Credentials): Promise<void> {
    this.unchecked = credentials;
    await this.parts.keyring.admit(account, {
      id: this.parts.runtime.ports.random.uuid(),
      refreshToken: null,
    });
  }

  /** `code` is the server's reason, or null when the user signs out. */
  async end(code: string | null): Promise<void> {
    this.endedBy = code;
    // Someone whom the server has turned away must not get back in offline.
    const barred = code !== null;
    await this.parts.keyring.update(({ accounts }) => ({
      signIn: null,
      accounts: accounts
        .map((account, index) => (barred && index === 0 ? { ...account, verifier: null } : account))
        .filter((account) => account.quay),
    }));
    this.token = null;
    this.unchecked = null;
    if (barred) this.turnedAway.tell();
  }

  /** Makes a call as the signed-in user, and repeats it once if it was the token that was refused. */
  async call<Reply>(send: (to: Destination) => Promise<Reply>): Promise<Reply> {
    const { signedIn: account, contents } = this.parts.keyring;
    if (!account || !contents.signIn) throw refusal('not_signed_in');
    const { address } = account;
    const signInId = contents.signIn.id;
    const token = await this.tokenFor(account, signInId);
    return send({ address, token })
      .catch(async (error: unknown) => {
        // A wrong PIN or password is a 401 too, and repeating it would cost a second try.
        if (!(error instanceof RequestFailure && error.code === 'not_signed_in')) throw error;
        if (this.token?.value === token) this.token = null;
        return send({ address, token: await this.tokenFor(account, signInId) });
      })
      .catch((error: unknown) => this.endIfRefused(signInId, error, ENDS_ON_ANY_CALL));
  }

  /** Drops the offline sign-ins and site rights that the server says have lapsed. */
  async applyStanding({ address, scope }: Account, standing: DeviceStanding): Promise<void> {
    const { keyring } = this.parts;
    const concerns = (account: Account): boolean => account.address === address && account.scope === scope;
    await keyring.update(({ accounts }) => ({
      accounts: accounts.map((account) => (concerns(account) ? withStanding(account, standing) : account)),
    }));
    const account = keyring.signedIn;
    if (!account || !concerns(account)) return;
    if (standing.revoked) await this.end('device_revoked');
    else if (!keyring.contents.signIn?.refreshToken && !account.verifier) await this.end('sign_in_ended');
  }

  private isCurrent(signInId: string): boolean {
    return this.parts.keyring.contents.signIn?.id === signInId;
  }

  private async tokenFor(account: Account, signInId: string): Promise<string> {
    if (!this.isCurrent(signInId)) throw refusal('not_signed_in');
    const now = this.parts.runtime.ports.clock.monotonic();
    if (this.token?.signInId === signInId && now < this.token.renewAt) return this.token.value;
    if (this.renewal?.signInId !== signInId) {
      const token = this.renew(account, signInId)
        .catch((error: unknown) => this.endIfRefused(signInId, error, ENDS_ON_RENEWAL))
        .finally(() => {
          if (this.renewal?.signInId === signInId) this.renewal = null;
        });
      this.renewal = { signInId, token };
    }
    return this.renewal.token;
  }

  private async renew(account: Account, signInId: string): Promise<string> {
    const { keyring, transport } = this.parts;
    const refreshToken = keyring.contents.signIn?.refreshToken;
    if (!refreshToken) return this.completeOfflineSignIn(account, signInId);
    const text = await transport.text(
      { address: account.address },
      { path: '/auth/refresh', json: { refreshToken } },
    );
    const renewed = parseReply(renewedSchema, text);
    await keyring.amend(account, () => ({ user: renewed.user, sites: renewed.sites }));
    return this.hold(signInId, renewed);
  }

  private async completeOfflineSignIn(known: Account, signInId: string): Promise<string> {
    const credentials = this.unchecked;
    if (!credentials) throw refusal('not_signed_in');
    const { account, tokens } = await askServer(this.parts, credentials);
    if (!this.isCurrent(signInId) || !isSameAccount(account, known)) throw refusal('sign_in_ended');
    await this.parts.keyring.admit(account, { id: signInId, refreshToken: tokens.refreshToken });
    prepareOfflineSignIn(this.parts, account, credentials.password);
    this.unchecked = null;
    return this.hold(signInId, tokens);
  }

  private hold(signInId: string, { accessToken, accessSeconds }: Renewed): string {
    const renewAt = this.parts.runtime.ports.clock.monotonic() + accessSeconds * SECOND - RENEW_EARLY;
    this.token = { signInId, value: accessToken, renewAt };
    return accessToken;
  }

  private async endIfRefused(signInId: string, error: unknown, codes: string[]): Promise<never> {
    const code = error instanceof RequestFailure ? error.code : null;
    if (code && codes.includes(code) && this.isCurrent(signInId)) await this.end(code);
    throw error;
  }
}

function withStanding(account: Account, { revoked, users, unlicensedSiteIds }: DeviceStanding): Account {
  const told = users.find(({ userId }) => userId === account.user.id);
  const { role, siteIds } = told ?? account.user;
  return {
    ...account,
    user: { ...account.user, role, siteIds },
    sites: account.sites
      .filter(({ id }) => siteIds.includes(id))
      .map((site) => ({ ...site, licenceActive: !unlicensedSiteIds.includes(site.id) })),
    verifier: revoked || told?.maySignIn === false ? null : account.verifier,
  };
}
