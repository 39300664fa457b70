import { WRITE_FORMAT, WRITE_RECORDS, type WriteInput, type WriteKind } from '@port-tally/domain';
import { DeviceRefusal } from '../api/failures';
import { requirePost, type Core, type Post } from '../core';
import type { Stamp } from '../runtime/timekeeper';
import type { Sql } from '../store/database';
import type { Notes } from '../store/notes';
import { deleteWrites, saveWrite, type Entry } from '../store/outbox-rows';
import { makeRoom } from '../store/pruning';
import { deleteRecords, patched, saveRecords, type Filing, type Patch } from '../store/records';
import { effectOf, type CheckedWrite } from './effects';

type TimeField = 'capturedAt' | 'startedAt' | 'endedAt' | 'takenAt';
const TIME_FIELDS: Partial<Record<WriteKind, TimeField>> = {
  shift: 'startedAt',
  'shift-close': 'endedAt',
  photo: 'takenAt',
};
/** Links to records that a handheld makes, and that may therefore still be on their way. */
const LINK_FIELDS = ['shiftId', 'scanId', 'driverId', 'weighingId', 'pairedWeighingId', 'parentId'];

/** A write as it will be sent, less its time. Leave out whatever has its default value. */
export type Write = {
  [Kind in WriteKind]: { kind: Kind; record: Omit<WriteInput<Kind>, TimeField> };
}[WriteKind];

interface Capture {
  writes: Write[];
  /** The queue item, when it is not the first write's record. */
  partOf?: string;
  label?: string;
  urgent?: boolean;
  witnessUserId?: string;
  notes?: Partial<Notes>;
}

/** The clerk's turn at the database: nothing else changes between looking and storing. */
export interface Turn extends Post {
  capture(capture: Capture): Promise<void>;
  note(notes: Partial<Notes>): Promise<void>;
}

const DISK_FULL = /is full|ENOSPC|no space|quota/i;

/** Runs `work` at the open shift, or at the post that `findPost` gives. */
export async function takeTurn<Result>(
  core: Core,
  work: (turn: Turn) => Promise<Result>,
  findPost?: (sql: Sql) => Promise<Post>,
): Promise<Result> {
  const { database } = core.storage;
  const { pulse, errands, ports } = core.runtime;
  try {
    return await database.forClerk(async (sql) => {
      const post = findPost ? await findPost(sql) : requirePost(core);
      const note = (notes: Partial<Notes>): Promise<void> =>
        post.store.commit(sql, { notes }).then(() => pulse.beat());
      return work({ ...post, note, capture: (capture) => storeCapture(core, sql, post, capture) });
    });
  } catch (error) {
    const isFull = error instanceof DeviceRefusal && DISK_FULL.test(String(error.cause));
    if (isFull) errands.run(makeRoom(database, ports.photos));
    throw error;
  }
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new DeviceRefusal('unknown-record');
  return value;
}

interface Plan {
  queued: { entry: Entry; body: string }[];
  made: Filing[];
  patches: Patch[];
}

/** Records and queued writes go to disk in one transaction, so there is never one without the other. */
async function storeCapture(core: Core, sql: Sql, post: Post, capture: Capture): Promise<void> {
  const { store, voyage } = post;
  const { queued, made, patches } = plan(core, post, capture);
  const entries = queued.map(({ entry }) => entry);
  const changed = patches.map((patch) => {
    const before = found(store.find(patch.kind, voyage.id, patch.id));
    const filing = { voyageId: voyage.id, kind: patch.kind };
    return {
      before: { ...filing, records: [before] },
      after: { ...filing, records: [patched(before, patch)] },
    };
  });

  try {
    await store.commit(sql, {
      filings: [...made, ...changed.map(({ after }) => after)],
      notes:
        store.notes.launchNo === store.launchNo
          ? capture.notes
          : { ...capture.notes, launchNo: store.launchNo },
      statements: queued.flatMap(({ entry, body }) => saveWrite(store.scope, entry, body)),
    });
  } catch (error) {
    // The clerk is told that it failed and will do it again, so it must not turn up later.
    store.database.undoOnReopen([
      ...deleteWrites(entries),
      deleteRecords(
        store.scope,
        made.flatMap(({ records }) => records.map(({ id }) => id)),
      ),
      ...changed.map(({ before }) => saveRecords(store.scope, before)),
    ]);
    throw error;
  }

  for (const entry of entries) store.outbox.add({ ...entry, state: 'queued', code: null, resent: false });
  core.captures.tell({ urgent: capture.urgent ?? false });
  if (entries.some(({ kind }) => kind === 'scan')) core.runtime.pulse.beatAfterFeedback();
  else core.runtime.pulse.beat();
}

function plan({ runtime, keyring }: Core, post: Post, capture: Capture): Plan {
  const { store, account, site, voyage } = post;
  const { label = '', witnessUserId = null } = capture;
  const result: Plan = { queued: [], made: [], patches: [] };
  let captureId = capture.partOf;

  for (const write of capture.writes) {
    const stamp = runtime.time.stamp();
    const writeId = runtime.newWriteId();
    const { checked, body } = check(write, writeId, stamp, store.launchNo);
    const { deviceId } = keyring.contents;
    const { made, patches } = effectOf(checked, { post, deviceId, at: stamp.steadyAt, witnessUserId });
    const recordId = checked.record.id;
    const creates = made !== undefined || write.kind === 'photo';
    const needs = [...linksOf(checked.record), ...(creates ? [] : [recordId])];
    captureId ??= recordId;
    const shared = {
      captureId,
      authorId: account.user.id,
      siteId: site.id,
      voyageId: voyage.id,
      label,
      queuedAt: stamp.steadyAt,
    };

    const entry = {
      seq: ++store.lastSeq,
      writeId,
      kind: write.kind,
      recordId,
      creates,
      needs,
      patches,
      ...shared,
    };
    result.queued.push({ entry, body });
    for (const id of photosOf(checked)) {
      const bytes = { kind: 'photo-bytes', writeId: id, recordId: id, creates: false } as const;
      result.queued.push({
        entry: { seq: ++store.lastSeq, ...bytes, needs: [recordId], ...shared },
        body: '',
      });
    }
    if (made) result.made.push({ voyageId: voyage.id, kind: made.kind, records: [made.record] });
    result.patches.push(...(patches ?? []));
  }
  return result;
}

/** Refuses now what the server would refuse hours later, and keeps the write as ready JSON. */
function check(
  { kind, record }: Write,
  writeId: string,
  stamp: Stamp,
  launchNo: number,
): { checked: CheckedWrite; body: string } {
  const timed = { ...record, [TIME_FIELDS[kind] ?? 'capturedAt']: stamp.deviceAt };
  const parsed = WRITE_RECORDS[kind].safeParse(timed);
  if (!parsed.success) throw new DeviceRefusal('invalid-input', parsed.error);
  const { launchId, monotonicMs } = stamp;
  const clocks = {
    launchId,
    launchNo,
    monotonicMs,
    clockJumped: stamp.steadyAt !== stamp.deviceAt || undefined,
  };
  return {
    checked: { kind, record: parsed.data } as CheckedWrite,
    body: JSON.stringify({ writeId, kind, format: WRITE_FORMAT, ...clocks, record: timed }),
  };
}

function linksOf(record: Record<string, unknown>): string[] {
  return LINK_FIELDS.map((field) => record[field]).filter((id) => typeof id === 'string');
}

function photosOf({ kind, record }: CheckedWrite): string[] {
  if (kind === 'photo') return [record.id];
  return 'photoIds' in record ? record.photoIds : [];
}
