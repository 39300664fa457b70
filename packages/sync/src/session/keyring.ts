import { ERASED_USER_NAME, type Identity } from '@port-tally/domain';
import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';
import { DeviceRefusal } from '../api/failures';
import { notSaved, type Runtime } from '../runtime/runtime';
import { SecretDocument } from './secret-document';
import type { Verifier } from './verifier';

/** Someone who has signed in online on this device. */
export interface Account extends Identity {
  /** Where the credentials came from, and the only place that they are ever sent. */
  address: string;
  /** Names the server installation and organisation, and so the queue and cache. */
  scope: string;
  organisationCode: string;
  signedInAt: number;
  /** Null for someone who has only ever been a manager here, and so has captured nothing. */
  quay: { uploadToken: string; driverHashKey: string; ticketPrefix: string } | null;
  verifier: Verifier | null;
  wrongOfflineTries: number;
}

export interface KeyringContents {
  deviceId: string;
  chosenAddress: string | null;
  organisationCode: string;
  /** The latest to sign in comes first. */
  accounts: Account[];
  /** Set while the first account is signed in. An offline sign-in has no refresh token. */
  signIn: { id: string; refreshToken: string | null } | null;
}

export function isSameAccount(a: Account, b: Account): boolean {
  return a.address === b.address && a.scope === b.scope && a.user.id === b.user.id;
}

/** Everything that the handheld keeps in the system's keystore. */
export class Keyring {
  contents: KeyringContents = {
    deviceId: '',
    chosenAddress: null,
    organisationCode: '',
    accounts: [],
    signIn: null,
  };
  private readonly document: SecretDocument;
  private readonly turn = new Mutex();

  constructor(
    private readonly runtime: Runtime,
    private readonly defaultAddress: string | null,
  ) {
    this.document = new SecretDocument(runtime.ports.secrets, 'keyring');
  }

  get address(): string | null {
    return this.contents.chosenAddress ?? this.defaultAddress;
  }

  /** The accounts that belong to the server now set. */
  get accounts(): Account[] {
    return this.contents.accounts.filter(({ address }) => address === this.address);
  }

  get signedIn(): Account | null {
    const [latest] = this.contents.accounts;
    return this.contents.signIn && latest?.address === this.address ? latest : null;
  }

  accountOf(scope: string, userId: string): Account | undefined {
    return this.accounts.find((account) => account.scope === scope && account.user.id === userId);
  }

  async load(): Promise<void> {
    const stored = (await this.document.read()) as KeyringContents | null;
    const contents = stored ?? { ...this.contents, deviceId: this.runtime.ports.random.uuid() };
    if (!stored) await this.document.write(contents);
    this.contents = contents;
    for (const { signedInAt } of contents.accounts) this.runtime.time.recall(signedInAt);
  }

  update(change: (contents: KeyringContents) => Partial<KeyringContents>): Promise<void> {
    return this.turn.runExclusive(async () => {
      // Writing before the keystore has been read would replace what it holds.
      if (!this.contents.deviceId) throw new DeviceRefusal('not-saved');
      const next = { ...this.contents, ...change(this.contents) };
      if (dequal(next, this.contents)) return;
      await this.document.write(next).catch(notSaved);
      this.contents = next;
      this.runtime.pulse.beat();
    });
  }

  amend(account: Account, change: (account: Account) => Partial<Account>): Promise<void> {
    return this.update(({ accounts }) => ({
      accounts: accounts.map((each) => (isSameAccount(each, account) ? { ...each, ...change(each) } : each)),
    }));
  }

  /** The upload credential stays, so that an erased user's unsent work still reaches a manager. */
  anonymise(scope: string, userIds: string[]): Promise<void> {
    const nameless = { username: '', email: null, displayName: ERASED_USER_NAME };
    return this.update(({ accounts }) => ({
      accounts: accounts.map((account) =>
        account.scope === scope && userIds.includes(account.user.id)
          ? { ...account, user: { ...account.user, ...nameless }, verifier: null }
          : account,
      ),
    }));
  }

  /** Makes this the signed-in account. */
  admit(account: Account, signIn: NonNullable<KeyringContents['signIn']>): Promise<void> {
    return this.update(({ accounts }) => ({
      accounts: [account, ...accounts.filter((each) => !isSameAccount(each, account))],
      organisationCode: account.organisationCode,
      signIn,
    }));
  }
}
