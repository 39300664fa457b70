import type { SyncReply, SyncRequest } from '@port-tally/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { scopeOf, type ServerContext } from '../../context';
import type { Scope } from '../../db/connection';
import { heldWriteIdsOf } from '../../repositories/cargo/held-writes';
import { findLaunches, launchHash } from '../../repositories/cargo/launches';
import { recordDeviceContact } from '../../repositories/devices';
import type { UserCaller } from '../access';
import { deviceStanding } from '../devices';
import { erasedSince } from '../erasure/news';
import { commitBatch, type Batch } from './commit-batches';
import { pullChanges } from './pull';
import { readWrite } from './read-write';

/** A handheld that only asks for news waits for no writer, once its launch's clocks are on record. */
async function needsCommit(scope: Scope, { caller, writes, report }: Batch): Promise<boolean> {
  if (writes.length > 0) return true;
  return (
    report !== undefined &&
    !(await findLaunches(scope, caller.deviceId)).has(launchHash(scope, report.launchId))
  );
}

async function heldIfChanged(
  scope: Scope,
  { deviceId }: UserCaller,
  count: SyncRequest['heldCount'],
): Promise<SyncReply['held']> {
  if (count === undefined) return undefined;
  const writeIds = await heldWriteIdsOf(scope, deviceId);
  return writeIds.length === count ? undefined : writeIds;
}

/** One round trip for both directions: stores the writes, then reads what changed. */
export async function sync(
  context: ServerContext,
  caller: UserCaller,
  request: SyncRequest,
): Promise<SyncReply> {
  const { report, resent, pull, epoch = context.installation.epoch } = request;
  const batch = {
    caller,
    report,
    resent,
    receivedAt: context.clock.now(),
    writes: epoch === context.installation.epoch ? request.writes.map(readWrite) : [],
  };
  const scope = await scopeOf(context, caller);

  let results: SyncReply['results'] = [];
  if (await needsCommit(scope, batch)) results = await commitBatch(context, batch);
  else await recordDeviceContact(scope, caller, batch.receivedAt, report);

  return {
    results,
    epoch: context.installation.epoch,
    standing: await deviceStanding(scope, caller),
    erased: await erasedSince(context, scope, request.erasedSince),
    wrongDate:
      (report && Math.abs(Date.parse(report.sentAt) - batch.receivedAt) > millisecondsInDay) || undefined,
    held: await heldIfChanged(scope, caller, request.heldCount),
    pulled: pull && (await pullChanges(context, scope, caller, pull)),
  };
}
