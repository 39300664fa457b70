import { DAY } from '@port-tally/domain';
import type { ServerContext } from '../../context';
import { rewriteTables } from '../../db/scrub';
import { licenceDigest, STORED_DRIVERS } from '../../repositories/cargo/drivers';
import { findHeldWrites, saveHeldWrites, type TimedWrite } from '../../repositories/cargo/held-writes';
import { findRecords, saveRecords } from '../../repositories/cargo/record-table';
import { clearDigests, findDriverErasures, saveErasures } from '../../repositories/erasures';
import { listNamedDrivers } from '../../repositories/named-drivers';
import type { AuditedScope } from '../audited';

const DIGEST_KEPT_MS = 30 * DAY;
const NAMELESS = { name: '', licenceIdHash: '' };

/** Notes that these driver rows are erased, which is how handhelds and the ledger come to know. */
export async function recordDriverErasures(
  tx: AuditedScope,
  ids: string[],
  erasure: { erased_at: number; licence_digest: string | null },
): Promise<void> {
  const { erased_at, licence_digest } = erasure;
  const known = new Set((await findDriverErasures(tx, 'person_id', ids)).map(({ person_id }) => person_id));
  const rows = ids
    .filter((id) => !known.has(id))
    .map((id) => {
      const seq = tx.audit({ action: 'driver.erased', entityType: 'driver', entityId: id, siteId: null });
      return { seq, kind: 'driver' as const, person_id: id, erased_at, licence_digest };
    });
  await saveErasures(tx, rows);
}

/** Clears every row and held write with this driver's licence, and gives the names that they had. */
export async function anonymiseDriver(tx: AuditedScope, id: string, erasedAt: number): Promise<string[]> {
  const drivers = await listNamedDrivers(tx);
  const digest = drivers.find((driver) => driver.id === id)?.licenceDigest;
  if (!digest) return [];
  const copies = drivers.filter((driver) => driver.licenceDigest === digest);
  const ids = [...new Set(copies.map((copy) => copy.id))];

  const rows = await findRecords(tx, STORED_DRIVERS, 'licence_digest', [digest]);
  await saveRecords(
    tx,
    STORED_DRIVERS,
    rows.map((row) => ({ item: { ...row, ...NAMELESS, licenceDigest: null }, seq: tx.nextSeq() })),
  );
  const held = (await findHeldWrites(tx, 'record_id', ids)).filter(({ write }) => write.kind === 'driver');
  for (const { write } of held) Object.assign(write.record, NAMELESS);
  await saveHeldWrites(tx, held);
  await recordDriverErasures(tx, ids, { erased_at: erasedAt, licence_digest: digest });
  return copies.map(({ name }) => name);
}

/**
 * Strips name and hash from arriving copies of a driver who was erased after they were captured, before they
 * can be stored or held. Someone who shows their licence again after an erasure is a new driver.
 */
export async function anonymiseLateCopies(tx: AuditedScope, writes: readonly TimedWrite[]): Promise<void> {
  const arriving = writes.filter((write) => write.kind === 'driver');
  if (arriving.length === 0) return;
  const digestOf = ({ record }: (typeof arriving)[number]): string => licenceDigest(tx, record.licenceIdHash);
  const ids = arriving.map(({ record }) => record.id);
  const erasedIds = new Set(
    (await findDriverErasures(tx, 'person_id', ids)).map(({ person_id }) => person_id),
  );
  const storedIds = new Set((await findRecords(tx, STORED_DRIVERS, 'id', ids)).map(({ id }) => id));
  const recent = await findDriverErasures(tx, 'licence_digest', arriving.map(digestOf));

  // A write under a stored driver's id changes nothing.
  for (const write of arriving.filter(({ record }) => !storedIds.has(record.id))) {
    const digest = digestOf(write);
    const erasure = recent.find((each) => each.licence_digest === digest && each.erased_at >= write.at);
    if (erasure) await recordDriverErasures(tx, [write.record.id], erasure);
    if (erasure || erasedIds.has(write.record.id)) Object.assign(write.record, NAMELESS);
  }
}

export function forgetOldDigests({ db, engine, clock }: ServerContext): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const tx = { db: transaction, engine };
    if (await clearDigests(tx, clock.now() - DIGEST_KEPT_MS)) await rewriteTables(tx, ['erasures']);
  });
}
