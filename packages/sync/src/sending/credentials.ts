import { RequestFailure } from '../api/failures';
import { clerkOf, type Core } from '../core';
import type { Destination } from '../net/transport';
import type { Account } from '../session/keyring';
import type { DeviceStore } from '../store/device-store';

/** The signed-in clerk, if this is their store and the server will let them read. */
export function readerOf(core: Core, store: DeviceStore): Account | null {
  const clerk = clerkOf(core);
  return clerk?.store === store && core.access.canRead ? clerk.account : null;
}

/**
 * Sends under an author's upload credential, whoever holds the device. Null when the server does not know
 * the credential, as after a restore: that author's work then waits for their next sign-in.
 */
export async function sendAsAuthor<Reply>(
  core: Core,
  store: DeviceStore,
  authorId: string,
  send: (to: Destination, author: Account) => Promise<Reply>,
): Promise<Reply | null> {
  const author = core.keyring.accountOf(store.scope, authorId);
  try {
    if (author?.quay) return await send({ address: author.address, token: author.quay.uploadToken }, author);
  } catch (error) {
    if (!(error instanceof RequestFailure && error.status === 401)) throw error;
  }
  // They may have signed in again while the old credential was being turned away.
  if (core.keyring.accountOf(store.scope, authorId)?.quay?.uploadToken === author?.quay?.uploadToken)
    store.outbox.strand(authorId);
  return null;
}
