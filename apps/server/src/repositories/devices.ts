import type { KnownDevice, SyncRequest } from '@port-tally/domain';
import { insertRows, isOneOf } from '../db/bulk';
import type { Scope } from '../db/connection';
import type { DeviceRow } from '../db/schema/credentials';
import { toInstant } from '../db/times';
import { userNames, type User } from './users';

const CONTACT_PRECISION_MS = 30_000;

type Hardware = Pick<KnownDevice, 'id' | 'model' | 'scannerType' | 'ticketPrefix'>;

async function toDevices(scope: Scope, rows: DeviceRow[]): Promise<KnownDevice[]> {
  const names = await userNames(
    scope,
    rows.map((row) => row.last_user_id),
  );
  return rows.map((row) => ({
    id: row.id,
    orgId: row.org_id,
    model: scope.sealer.open<Pick<KnownDevice, 'model'>>('devices', row.id, row.sealed).model,
    scannerType: row.scanner_type,
    ticketPrefix: row.ticket_prefix,
    lastSeen: toInstant(row.last_seen_at),
    lastUserId: row.last_user_id,
    lastUserName: names.get(row.last_user_id) ?? '',
    revoked: row.revoked_at !== null,
    batteryLevel: row.battery_level,
    queueLength: row.queue_length,
    refusedCount: row.refused_count,
  }));
}

export async function findDevices(scope: Scope, ids: Iterable<string>): Promise<KnownDevice[]> {
  const query = scope.db.selectFrom('devices').selectAll().where('org_id', '=', scope.orgId);
  return toDevices(scope, await query.where(isOneOf(scope, 'id', new Set(ids))).execute());
}

export async function listDevices(scope: Scope, after: string, limit: number): Promise<KnownDevice[]> {
  const query = scope.db.selectFrom('devices').selectAll().where('org_id', '=', scope.orgId);
  return toDevices(scope, await query.where('id', '>', after).orderBy('id').limit(limit).execute());
}

export async function countDevices({ db, orgId }: Scope): Promise<number> {
  const query = db
    .selectFrom('devices')
    .select(db.fn.countAll<number>().as('count'))
    .where('org_id', '=', orgId);
  return (await query.executeTakeFirstOrThrow()).count;
}

export async function recordSignIn(scope: Scope, device: Hardware, user: User, now: number): Promise<void> {
  const { orgId, sealer } = scope;
  const row: DeviceRow = {
    org_id: orgId,
    id: device.id,
    ticket_prefix: device.ticketPrefix,
    scanner_type: device.scannerType,
    last_seen_at: now,
    last_user_id: user.id,
    revoked_at: null,
    battery_level: null,
    queue_length: 0,
    refused_count: 0,
    sealed: sealer.seal('devices', device.id, { model: device.model }),
  };
  await insertRows(scope, 'devices', [row], {
    key: ['org_id', 'id'],
    update: ['scanner_type', 'last_seen_at', 'last_user_id', 'sealed'],
  });
  const link = {
    org_id: orgId,
    device_id: device.id,
    user_id: user.id,
    password_version: user.passwordVersion,
  };
  await insertRows(scope, 'device_users', [link], {
    key: ['org_id', 'device_id', 'user_id'],
    update: ['password_version'],
  });
}

/** Writes, and so waits for the disk, only when there is news or the last contact noted has aged. */
export async function recordDeviceContact(
  { db, orgId }: Scope,
  { deviceId }: { deviceId: string },
  now: number,
  report?: SyncRequest['report'],
): Promise<void> {
  const figures = report && {
    battery_level: report.batteryLevel,
    queue_length: report.queueLength,
    refused_count: report.refusedCount,
  };
  await db
    .updateTable('devices')
    .set({ last_seen_at: now, ...figures })
    .where('org_id', '=', orgId)
    .where('id', '=', deviceId)
    .where((device) =>
      device.or([
        device('last_seen_at', '<=', now - CONTACT_PRECISION_MS),
        ...(report
          ? [
              device('queue_length', '!=', report.queueLength),
              device('refused_count', '!=', report.refusedCount),
              device('battery_level', 'is distinct from', report.batteryLevel),
            ]
          : []),
      ]),
    )
    .execute();
}

export async function setDeviceRevocation(
  { db, orgId }: Scope,
  deviceId: string,
  revokedAt: number | null,
): Promise<void> {
  await db
    .updateTable('devices')
    .set({ revoked_at: revokedAt })
    .where('org_id', '=', orgId)
    .where('id', '=', deviceId)
    .execute();
}

interface DeviceUser extends Pick<User, 'id' | 'role' | 'isAdmin' | 'disabled' | 'siteIds'> {
  passwordChanged: boolean;
}

/** Everyone who has signed in on a device. Runs on each sync, so it is one query and opens no seal. */
export async function listDeviceUsers({ db, orgId }: Scope, deviceId: string): Promise<DeviceUser[]> {
  const rows = await db
    .selectFrom('device_users as link')
    .innerJoin('users', (join) => join.on('users.org_id', '=', orgId).onRef('users.id', '=', 'link.user_id'))
    .leftJoin('user_sites as site', (join) =>
      join.on('site.org_id', '=', orgId).onRef('site.user_id', '=', 'users.id').on('removed_at', 'is', null),
    )
    .select([
      'id',
      'role',
      'is_admin',
      'disabled',
      'site_id',
      'users.password_version',
      'link.password_version as used_version',
    ])
    .where('link.org_id', '=', orgId)
    .where('device_id', '=', deviceId)
    .execute();
  const users = new Map<string, DeviceUser>();
  for (const row of rows) {
    const user = users.get(row.id) ?? {
      id: row.id,
      role: row.role,
      isAdmin: row.is_admin === 1,
      disabled: row.disabled === 1,
      siteIds: [],
      passwordChanged: row.password_version !== row.used_version,
    };
    if (row.site_id) user.siteIds.push(row.site_id);
    users.set(row.id, user);
  }
  return [...users.values()];
}
