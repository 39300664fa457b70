import type { AccountChange } from '@port-tally/domain';
import { eventId } from '../keys/audit-chain';
import { markApiKeyRevoked } from '../repositories/api-keys';
import { findRequests } from '../repositories/deletion-requests';
import { setDeviceRevocation } from '../repositories/devices';
import {
  findAccountEvents,
  LEDGER_ACTIONS,
  type LedgerAction,
  type LedgerEntry,
} from '../repositories/ledger';
import { listSites } from '../repositories/sites';
import { endSignIns } from '../repositories/tokens';
import { findUser, readSecrets, saveUser, type User, type UserSecrets } from '../repositories/users';
import type { AuditedScope } from '../services/audited';
import { anonymiseDriver, recordDriverErasures } from '../services/erasure/drivers';
import { anonymiseUser, recordUserErasure } from '../services/erasure/erase';
import { fulfilRequests } from '../services/erasure/requests';

type Replay = (tx: AuditedScope, entry: LedgerEntry) => Promise<void>;

const REPLAYED = 'ledger.replayed';

/** An account made after the backup is not there to change. */
function onAccount(
  change: (tx: AuditedScope, user: User, secrets: UserSecrets, entry: LedgerEntry) => Promise<void>,
): Replay {
  return async (tx, entry) => {
    const user = await findUser(tx, entry.entityId);
    if (user) await change(tx, user, await readSecrets(tx, user.id), entry);
  };
}

const REPLAYS: Record<LedgerAction, Replay> = {
  async 'driver.erased'(tx, { entityId, at }) {
    await anonymiseDriver(tx, entityId, at);
    // A driver added after the backup is not here, but a handheld will send them again.
    await recordDriverErasures(tx, [entityId], { erased_at: at, licence_digest: null });
  },
  async 'user.erased'(tx, { entityId }) {
    const user = await findUser(tx, entityId);
    await (user ? anonymiseUser(tx, user) : recordUserErasure(tx, entityId));
  },
  'deletion-request.fulfilled': async (tx, { entityId }) =>
    fulfilRequests(tx, await findRequests(tx, { id: entityId })),
  'user.updated': onAccount(async (tx, before, secrets, { detail }) => {
    const user = { ...before, ...(JSON.parse(detail ?? '{}') as { after?: AccountChange }).after };
    const siteIds = (await listSites(tx)).map(({ id }) => id).filter((id) => user.siteIds.includes(id));
    await saveUser(
      tx,
      { ...user, siteIds },
      user.role === 'operator' ? { ...secrets, pinHash: null } : secrets,
    );
    if (before.disabled && !user.disabled) await endSignIns(tx, 'user_id', user.id);
  }),
  // The new password or PIN was lost with the data, and the old one must not work again.
  'user.password-reset': onAccount(async (tx, user, secrets) => {
    await saveUser(
      tx,
      { ...user, passwordVersion: user.passwordVersion + 1 },
      { ...secrets, passwordHash: '' },
    );
    await endSignIns(tx, 'user_id', user.id);
  }),
  'user.pin-set': onAccount((tx, user, secrets) => saveUser(tx, user, { ...secrets, pinHash: null })),
  'device.revoked': (tx, { entityId, at }) => setDeviceRevocation(tx, entityId, at),
  async 'device.restored'(tx, { entityId }) {
    await setDeviceRevocation(tx, entityId, null);
    await endSignIns(tx, 'device_id', entityId);
  },
  'api-key.revoked': (tx, { entityId, at }) => markApiKeyRevoked(tx, entityId, at),
};

/** Applies the organisation's entries that its restored audit trail does not hold, and gives them. */
export async function replayLedger(tx: AuditedScope, ledger: LedgerEntry[]): Promise<LedgerEntry[]> {
  const trail = await findAccountEvents(tx, [...LEDGER_ACTIONS, REPLAYED]);
  const applied = new Set(
    trail.map((event) => (event.action === REPLAYED ? event.entity_id : eventId(event))),
  );
  const replayed: LedgerEntry[] = [];
  for (const entry of ledger) {
    const { event, orgId, action, entityId } = entry;
    if (orgId !== tx.orgId || applied.has(event)) continue;
    await REPLAYS[action](tx, entry);
    tx.audit({
      action: REPLAYED,
      entityType: 'ledger',
      entityId: event,
      siteId: null,
      detail: { action, entityId },
    });
    applied.add(event);
    replayed.push(entry);
  }
  return replayed;
}
