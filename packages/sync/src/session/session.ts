import { Mutex } from 'async-mutex';
import { DeviceRefusal, RequestFailure, type DeviceRefusalCode } from '../api/failures';
import type { Credentials, Session, SessionState } from '../api/session';
import type { Core } from '../core';
import { normaliseAddress } from '../net/address';
import type { Scheduler } from '../sending/scheduler';
import type { Account } from './keyring';
import { askServer, checkOnDevice, findAccount, prepareOfflineSignIn } from './sign-in';

const SIGN_IN_REFUSALS: Partial<Record<string, DeviceRefusalCode>> = {
  bad_credentials: 'bad-credentials',
  invalid_request: 'bad-credentials',
  account_disabled: 'account-disabled',
  licence_inactive: 'licence-inactive',
  device_revoked: 'device-revoked',
};

function storageFault(fault: unknown): SessionState {
  return { status: 'storage-fault', fault, message: String(fault) };
}

export function createSession(core: Core, scheduler: Scheduler): Session & { restore(): Promise<void> } {
  const { runtime, keyring, access, transport, storage } = core;
  const turn = new Mutex();
  /** What stands between the user and the app, if anything does. */
  let obstacle: SessionState | null = { status: 'restoring' };

  function state(): SessionState {
    if (obstacle) return obstacle;
    if (!keyring.signedIn) return { status: 'signed-out', endedBy: access.endedBy };
    const { user, sites } = keyring.signedIn;
    const offline = !keyring.contents.signIn?.refreshToken;
    return { status: 'signed-in', user, sites, offline, passwordNeeded: !access.canRead };
  }

  /** Changes of user or server go one at a time, and each ends with sync looking at the result. */
  function change(work: () => Promise<void>): Promise<void> {
    return turn.runExclusive(async () => {
      await work();
      scheduler.restart();
      runtime.pulse.beat();
    });
  }

  /** A manager needs no database. One is opened for them only to send what clerks left on the device. */
  async function openStoreFor(account: Account | undefined, signedIn: boolean): Promise<void> {
    const wanted =
      account && [account, ...keyring.accounts].some((each) => each.quay && each.scope === account.scope);
    try {
      await storage.open(wanted ? account.scope : null);
      obstacle = null;
    } catch (error) {
      const fault = error instanceof DeviceRefusal ? error.cause : error;
      obstacle = signedIn && account?.user.role !== 'manager' ? storageFault(fault) : null;
    }
  }

  async function restore(): Promise<void> {
    obstacle = { status: 'restoring' };
    runtime.pulse.beat();
    try {
      await Promise.all([keyring.load(), core.power.read()]);
      await openStoreFor(keyring.accounts[0], keyring.signedIn !== null);
    } catch (fault) {
      obstacle = storageFault(fault);
    }
  }

  async function signIn(credentials: Credentials): Promise<void> {
    await core.power.read();
    const answer = await askServer(core, credentials).catch((error: unknown) =>
      unanswered(error, credentials),
    );
    if (answer instanceof RequestFailure) {
      const account = await checkOnDevice(core, credentials, answer);
      await prepareFor(account);
      return access.beginOffline(account, credentials);
    }
    await prepareFor(answer.account);
    await access.beginOnline(answer.account, answer.tokens);
    prepareOfflineSignIn(core, answer.account, credentials.password);
  }

  /** Someone who signs in afresh is offered their open shift, not dropped into it. */
  async function prepareFor(account: Account): Promise<void> {
    await openStoreFor(account, true);
    if (!keyring.signedIn) storage.store?.leaveShift();
  }

  /** Throws the server's refusal. Any other failure is returned, since the device may answer instead. */
  async function unanswered(error: unknown, credentials: Credentials): Promise<RequestFailure> {
    if (!(error instanceof RequestFailure) || error.status === 429) throw error;
    if (error.kind !== 'refused') return error;
    const code = SIGN_IN_REFUSALS[error.code ?? ''];
    const known = findAccount(keyring, credentials);
    if (known && code && code !== 'bad-credentials') await keyring.amend(known, () => ({ verifier: null }));
    if (code === 'device-revoked') access.turnedAway.tell();
    throw code ? new DeviceRefusal(code, error) : error;
  }

  async function signOut(): Promise<void> {
    const address = keyring.signedIn?.address;
    const refreshToken = keyring.contents.signIn?.refreshToken;
    await access.end(null);
    obstacle = null;
    if (!address || !refreshToken) return;
    runtime.errands.run(transport.text({ address }, { path: '/auth/logout', json: { refreshToken } }));
  }

  async function setServerAddress(typed: string): Promise<void> {
    const chosenAddress = normaliseAddress(typed);
    if (chosenAddress === keyring.address) return;
    await signOut();
    await keyring.update(() => ({ chosenAddress }));
    await openStoreFor(keyring.accounts[0], false);
  }

  return {
    state: runtime.pulse.live(state),
    settings: runtime.pulse.live(() => {
      const { deviceId, organisationCode } = keyring.contents;
      const deviceName = keyring.signedIn?.quay?.ticketPrefix ?? null;
      return { deviceId, deviceName, organisationCode, serverAddress: keyring.address };
    }),
    restore: () => change(async () => (obstacle ? restore() : undefined)),
    signIn: (credentials) => change(() => signIn(credentials)),
    signOut: () => change(signOut),
    setServerAddress: (address) => change(() => setServerAddress(address)),
  };
}
