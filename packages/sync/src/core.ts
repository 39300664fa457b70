import type { Shift } from '@port-tally/domain';
import { DeviceRefusal } from './api/failures';
import type { ShiftView } from './api/quay';
import type { ServerClient } from './api/session';
import { Transport } from './net/transport';
import type { HandheldPorts } from './ports';
import { PowerMonitor } from './power/monitor';
import { Listeners } from './runtime/listeners';
import { createRuntime, type Runtime } from './runtime/runtime';
import { Access } from './session/access';
import { createClient } from './session/client';
import { Keyring, type Account } from './session/keyring';
import { DeviceStorage, type DeviceStore } from './store/device-store';
import type { VoyageBook } from './store/voyage-book';

/** The parts that sync and the clerk's work are both built on. */
export interface Core {
  runtime: Runtime;
  power: PowerMonitor;
  transport: Transport;
  keyring: Keyring;
  access: Access;
  client: ServerClient;
  storage: DeviceStorage;
  /** Told of each capture once it is on disk. An urgent one goes at once, whatever the battery. */
  captures: Listeners<{ urgent: boolean }>;
}

export function createCore(ports: HandheldPorts, defaultAddress: string | null): Core {
  const runtime = createRuntime(ports);
  const power = new PowerMonitor(runtime);
  const transport = new Transport(runtime, power);
  const keyring = new Keyring(runtime, defaultAddress);
  const access = new Access({ runtime, keyring, transport });
  const client = createClient(access, transport);
  const storage = new DeviceStorage(runtime);
  return { runtime, power, transport, keyring, access, client, storage, captures: new Listeners() };
}

/** The signed-in operator or supervisor, with their organisation's store. */
export interface Clerk {
  account: Account;
  keys: NonNullable<Account['quay']>;
  store: DeviceStore;
}

/** A clerk looking at one shift and its voyage. */
export interface Post extends Clerk, ShiftView {
  book: VoyageBook;
}

export function clerkOf({ keyring, storage: { store } }: Core): Clerk | null {
  const account = keyring.signedIn;
  if (!account?.quay || account.user.role === 'manager' || account.scope !== store?.scope) return null;
  return { account, keys: account.quay, store };
}

export function requireClerk(core: Core): Clerk {
  const clerk = clerkOf(core);
  if (!clerk) throw new DeviceRefusal('not-signed-in');
  return clerk;
}

/** Null for a shift at a site that is not the clerk's. Every view of cargo starts from here. */
export function viewShift({ account, store }: Clerk, shift: Shift | undefined): ShiftView | null {
  const site = account.sites.find(({ id }) => id === shift?.siteId);
  const voyage = store.directory.voyages.get(shift?.voyageId ?? '');
  return shift && site && voyage ? { shift, site, voyage } : null;
}

/** The shift that is being worked on this device. */
export function postOf(core: Core): Post | null {
  const clerk = clerkOf(core);
  if (!clerk) return null;
  const { account, store } = clerk;
  const view = viewShift(clerk, store.directory.shifts.get(store.notes.workingShiftId ?? ''));
  if (view?.shift.status !== 'open' || view.shift.userId !== account.user.id) return null;
  const book = store.books.get(view.voyage.id);
  return book ? { ...clerk, ...view, book } : null;
}

export function requirePost(core: Core): Post {
  const post = postOf(core);
  if (!post) throw new DeviceRefusal(clerkOf(core) ? 'no-open-shift' : 'not-signed-in');
  return post;
}
