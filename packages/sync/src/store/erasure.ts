import { ERASED_USER_NAME, type ErasedPeople } from '@port-tally/domain';
import type { DeviceStore } from './device-store';

const IN_LIST = 'IN (SELECT value FROM json_each(?))';
const DRIVER_WRITES = `scope = ? AND entry ->> 'kind' = 'driver' AND entry ->> 'recordId' ${IN_LIST}`;
/** A write that is still to be answered must stay well formed. The server knows it by its id, and drops both. */
const [NO_NAME, NO_HASH] = ['-', '0'.repeat(64)];

/** Clears erased people from every voyage's shelf and from the writes that named them. */
export function forgetPeople(
  store: DeviceStore,
  { userIds, driverIds, cursor }: ErasedPeople,
): Promise<void> {
  const drivers = [store.scope, JSON.stringify(driverIds)];
  return store.database.forSync(async (sql) => {
    await sql.commit([
      {
        sql: `UPDATE records SET json = json_set(json, '$.userName', ?)
              WHERE scope = ? AND kind = 'shifts' AND json ->> 'userId' ${IN_LIST}`,
        params: [ERASED_USER_NAME, store.scope, JSON.stringify(userIds)],
      },
      {
        sql: `UPDATE records SET json = json_set(json, '$.name', '', '$.licenceIdHash', '')
              WHERE scope = ? AND kind = 'drivers' AND id ${IN_LIST}`,
        params: drivers,
      },
      {
        sql: `DELETE FROM writes WHERE ${DRIVER_WRITES} AND seq NOT IN (SELECT seq FROM pending)`,
        params: drivers,
      },
      {
        sql: `UPDATE writes SET body = json_set(body, '$.record.name', ?, '$.record.licenceIdHash', ?)
              WHERE ${DRIVER_WRITES}`,
        params: [NO_NAME, NO_HASH, ...drivers],
      },
    ]);
    await sql.select({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)' });
    await store.reload(sql);
    await store.commit(sql, { notes: { erasedSince: cursor } });
  });
}
