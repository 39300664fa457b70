import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { DAY, signedInSchema, type SignedIn } from '@port-tally/domain';
import { DeviceRefusal, type RequestFailure } from '../api/failures';
import type { Credentials } from '../api/session';
import { parseReply } from '../net/replies';
import type { Transport } from '../net/transport';
import type { Runtime } from '../runtime/runtime';
import type { Account, Keyring } from './keyring';
import { makeVerifier, verifies } from './verifier';

const OFFLINE_SIGN_IN_LASTS = 7 * DAY;
const OFFLINE_TRIES = 10;

export interface SignInParts {
  runtime: Runtime;
  keyring: Keyring;
  transport: Transport;
}

export async function askServer(
  { runtime, keyring, transport }: SignInParts,
  credentials: Credentials,
): Promise<{ account: Account; tokens: SignedIn }> {
  const { address } = keyring;
  if (!address) throw new DeviceRefusal('address-missing');
  const json = { ...credentials, device: { id: keyring.contents.deviceId, ...runtime.ports.hardware } };
  const tokens = parseReply(signedInSchema, await transport.text({ address }, { path: '/auth/login', json }));
  runtime.time.believeDevice();

  const { user, sites, installationId, uploadToken, driverHashKey, ticketPrefix } = tokens;
  const scope = bytesToHex(sha256(utf8ToBytes(`${installationId}/${user.orgId}`))).slice(0, 20);
  const mayHaveWork = user.role !== 'manager' || keyring.accountOf(scope, user.id)?.quay;
  const account: Account = {
    address,
    scope,
    organisationCode: credentials.organisationCode.trim(),
    user,
    sites,
    signedInAt: runtime.time.now(),
    quay: mayHaveWork ? { uploadToken, driverHashKey, ticketPrefix } : null,
    verifier: null,
    wrongOfflineTries: 0,
  };
  return { account, tokens };
}

/** Works out the verifier while the clerk gets on with the shift. */
export function prepareOfflineSignIn(
  { runtime, keyring }: SignInParts,
  account: Account,
  password: string,
): void {
  if (account.user.role === 'manager') return;
  const made = makeVerifier(runtime.ports, password);
  runtime.errands.run(made.then((verifier) => keyring.amend(account, () => ({ verifier }))));
}

/** True once their last online sign-in here is too old to allow an offline one. */
export function hasLapsed({ signedInAt }: Account, now: number): boolean {
  return now - signedInAt > OFFLINE_SIGN_IN_LASTS;
}

export function findAccount(keyring: Keyring, { organisationCode, login }: Credentials): Account | undefined {
  const same = (kept: string | null, typed: string): boolean =>
    kept?.toLowerCase() === typed.trim().toLowerCase();
  return keyring.accounts.find(
    ({ user, ...account }) =>
      same(account.organisationCode, organisationCode) &&
      (same(user.username, login) || same(user.email, login)),
  );
}

/** Checks the password against the device's verifier. `cause` is why the server could not. */
export async function checkOnDevice(
  { runtime, keyring }: SignInParts,
  credentials: Credentials,
  cause: RequestFailure,
): Promise<Account> {
  const account = findAccount(keyring, credentials);
  if (!account?.verifier) throw new DeviceRefusal('first-sign-in-needs-network', cause);
  if (account.wrongOfflineTries >= OFFLINE_TRIES) throw new DeviceRefusal('offline-sign-in-locked', cause);
  if (hasLapsed(account, runtime.time.now())) throw new DeviceRefusal('offline-sign-in-expired', cause);
  // Counted before the check, so that killing the app does not win a free try.
  await keyring.amend(account, ({ wrongOfflineTries }) => ({ wrongOfflineTries: wrongOfflineTries + 1 }));
  if (!(await verifies(runtime.ports, account.verifier, credentials.password)))
    throw new DeviceRefusal('bad-credentials');
  if (!account.sites.some((site) => site.licenceActive)) throw new DeviceRefusal('licence-inactive');
  return { ...account, wrongOfflineTries: 0 };
}
