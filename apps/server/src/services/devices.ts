import type { DeviceStanding, KnownDevice, Page, PageQuery, SignIn } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../context';
import type { Scope } from '../db/connection';
import { Failure, found } from '../failure';
import {
  countDevices,
  findDevices,
  listDevices,
  listDeviceUsers,
  recordSignIn,
  setDeviceRevocation,
} from '../repositories/devices';
import { endSignIns } from '../repositories/tokens';
import type { User } from '../repositories/users';
import type { UserCaller } from './access';
import { audited, type AuditedScope } from './audited';
import { toPage } from './paging';

function auditDevice(tx: AuditedScope, action: string, entityId: string): void {
  tx.audit({ action, entityType: 'device', entityId, siteId: null });
}

/** Notes a sign-in on a device, and gives the device's ticket prefix. */
export async function admitDevice(
  tx: AuditedScope,
  device: NonNullable<SignIn['device']>,
  user: User,
): Promise<string> {
  const [known] = await findDevices(tx, [device.id]);
  if (known?.revoked) throw new Failure('device_revoked');
  if (!known) auditDevice(tx, 'device.registered', device.id);
  const ticketPrefix = known?.ticketPrefix ?? `H${(await countDevices(tx)) + 1}`;
  await recordSignIn(tx, { ...device, ticketPrefix }, user, tx.now);
  return ticketPrefix;
}

export async function deviceStanding(scope: Scope, caller: UserCaller): Promise<DeviceStanding> {
  const users = await listDeviceUsers(scope, caller.deviceId);
  return {
    revoked: caller.deviceRevoked,
    users: users.map(({ id, role, siteIds, disabled, passwordChanged }) => ({
      userId: id,
      maySignIn: !disabled && !passwordChanged,
      role,
      siteIds,
    })),
    unlicensedSiteIds: [...caller.lapsedSites.keys()],
  };
}

export async function pageOfDevices(
  context: ServerContext,
  caller: UserCaller,
  { after = '', limit }: PageQuery,
): Promise<Page<KnownDevice>> {
  return toPage(await listDevices(await scopeOf(context, caller), after, limit + 1), limit, ({ id }) => id);
}

/** Handhelds are shared, so one is in a manager's charge once anyone from their sites has used it. */
async function requireChargeOf(scope: Scope, caller: UserCaller, deviceId: string): Promise<void> {
  if (caller.isAdmin) return;
  const users = await listDeviceUsers(scope, deviceId);
  if (!users.some(({ siteIds }) => siteIds.some((id) => caller.siteIds.includes(id))))
    throw new Failure('forbidden');
}

export function setDeviceRevoked(
  context: ServerContext,
  caller: UserCaller,
  deviceId: string,
  revoked: boolean,
): Promise<KnownDevice> {
  return audited(context, caller, async (tx) => {
    const device = found((await findDevices(tx, [deviceId]))[0]);
    await requireChargeOf(tx, caller, deviceId);
    if (device.revoked === revoked) return device;
    if (deviceId === caller.deviceId) {
      throw new Failure('conflict', 'This is the device you are using. Revoke it from another one.');
    }
    await setDeviceRevocation(tx, deviceId, revoked ? tx.now : null);
    // While revoked, its tokens stay so that it is told why. They must not work again when it is found.
    if (!revoked) await endSignIns(tx, 'device_id', deviceId);
    auditDevice(tx, revoked ? 'device.revoked' : 'device.restored', deviceId);
    return { ...device, revoked };
  });
}
