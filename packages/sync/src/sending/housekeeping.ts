import type { Core } from '../core';
import { hasLapsed } from '../session/sign-in';
import type { DeviceStore } from '../store/device-store';
import { prune, readAuthorIds } from '../store/pruning';

/** Drops old synced work, then the credentials of people who have no more use for them here. */
export async function keepHouse({ runtime, keyring }: Core, store: DeviceStore): Promise<void> {
  const now = runtime.time.now();
  await prune(store, runtime.ports.photos, now);
  const authorIds = await store.database.forSync(readAuthorIds);
  await keyring.update(({ accounts }) => ({
    accounts: accounts.filter(
      (account, index) => index === 0 || !hasLapsed(account, now) || authorIds.includes(account.user.id),
    ),
  }));
  runtime.pulse.beat();
}
