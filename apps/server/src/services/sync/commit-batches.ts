import { LIMITS, type SyncRequest, type WriteResult } from '@port-tally/domain';
import type { ServerContext } from '../../context';
import type { TimedWrite } from '../../repositories/cargo/held-writes';
import { findLaunches, launchHash, saveLaunches } from '../../repositories/cargo/launches';
import { recordDeviceContact } from '../../repositories/devices';
import type { UserCaller } from '../access';
import { audited, type AuditedScope } from '../audited';
import { anonymiseLateCopies } from '../erasure/drivers';
import { closeBook } from './close-book';
import { CLOCK_TOLERANCE_MS, DeviceClock } from './device-clock';
import { enterWrite } from './enter-write';
import { openBook } from './open-book';
import { claimedTime, type ReadWrite } from './read-write';
import { SharedCommits } from './shared-commits';

export interface Batch extends Pick<SyncRequest, 'report' | 'resent'> {
  caller: UserCaller;
  receivedAt: number;
  writes: ReadWrite[];
}

/** Gives each of the batch's well-formed writes its true time, and notes the device's contact and clocks. */
async function timeWrites(tx: AuditedScope, batch: Batch): Promise<Map<ReadWrite, TimedWrite>> {
  const { caller, receivedAt, report } = batch;
  const launches = await findLaunches(tx, caller.deviceId);
  const history = {
    launches: [...launches.values()],
    find: (id: string) => launches.get(launchHash(tx, id)),
  };
  const clock = new DeviceClock(receivedAt, history, report);

  const timed = new Map<ReadWrite, TimedWrite>();
  for (const read of batch.writes) {
    if (!read.write) continue;
    const { writeId, kind, record } = read.write;
    const instant = claimedTime(read.write);
    const claimed = instant === undefined ? receivedAt : Date.parse(instant);
    const at = instant === undefined ? receivedAt : clock.trueTime(claimed, read.envelope);
    const flags = Math.abs(at - claimed) > CLOCK_TOLERANCE_MS ? ['clock-skew'] : [];
    timed.set(read, {
      writeId,
      kind,
      record,
      at,
      flags,
      asSent: at === claimed && !read.reread && !read.envelope.clockJumped,
    } as TimedWrite);
  }
  await saveLaunches(tx, caller.deviceId, clock.learned, receivedAt);
  await recordDeviceContact(tx, caller, receivedAt, report);
  return timed;
}

/** Records, tallies and audit events for all the batches, in one transaction. */
function commitBatches(context: ServerContext, orgId: string, batches: Batch[]): Promise<WriteResult[][]> {
  return audited(context, { orgId }, async (tx) => {
    const timedBatches = [];
    for (const batch of batches) timedBatches.push({ ...batch, timed: await timeWrites(tx, batch) });
    const arriving = timedBatches.flatMap(({ timed }) => [...timed.values()]);
    await anonymiseLateCopies(tx, arriving);
    const book = await openBook(tx, context.random, arriving);

    const replies: WriteResult[][] = [];
    for (const { caller, resent, writes, timed } of timedBatches) {
      const results: WriteResult[] = [];
      for (const read of writes) {
        const write = timed.get(read);
        const verdict = write
          ? await enterWrite({ book, author: caller, write }, resent ? 'resent' : 'sent')
          : { status: 'refused' as const, ...read.refusal };
        results.push({ writeId: read.sentId, ...verdict });
      }
      replies.push(results);
    }
    await closeBook(book);
    return replies;
  });
}

const queues = new WeakMap<ServerContext, Map<string, SharedCommits<Batch, WriteResult[]>>>();

/** Stores a batch, sharing the commit with the organisation's other batches that are waiting. */
export function commitBatch(context: ServerContext, batch: Batch): Promise<WriteResult[]> {
  const { orgId } = batch.caller;
  const byOrganisation = queues.get(context) ?? new Map<string, SharedCommits<Batch, WriteResult[]>>();
  const queue =
    byOrganisation.get(orgId) ??
    new SharedCommits<Batch, WriteResult[]>({
      commit: (batches) => commitBatches(context, orgId, batches),
      sizeOf: ({ writes }) => writes.length,
      maxSize: LIMITS.writesPerSync,
    });
  queues.set(context, byOrganisation.set(orgId, queue));
  return queue.run(batch);
}
