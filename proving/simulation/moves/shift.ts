import { someScan } from './cargo';
import type { Clerk, Move } from './clerk';
import { somePin } from './weighbridge';

async function reportIncident(clerk: Clerk): Promise<void> {
  const { incidents } = clerk.app;
  const scan = someScan(clerk);
  if (!scan) return;
  const category = clerk.chance.pick(['damage', 'hold', 'hold', 'refusal'] as const);
  const entered = {
    category,
    scanId: scan.id,
    quantity: clerk.chance.between(1, scan.quantity),
    note: clerk.remark(),
  };
  const bytes = clerk.jpeg();
  const { id } = await incidents.saveDraft(entered);
  const photoId = await incidents.addDraftPhoto(id, bytes);
  await clerk.attempt(
    [
      { list: 'incidents', fields: { id, ...entered, ...clerk.author } },
      { list: 'photos', fields: { id: photoId, parentType: 'incident', parentId: id }, bytes },
    ],
    () => incidents.submit(id),
  );
}

/** A hold is released by a PIN, and may then be closed like any other incident. */
async function settleIncident(clerk: Clerk): Promise<void> {
  const { incidents } = clerk.app;
  const incident = clerk.chance.pick(incidents.open.get());
  if (!incident) return;
  const { id, category } = incident;
  if (category === 'hold') {
    const pin = await somePin(clerk);
    await clerk.attempt([{ action: 'incident.released', id }], () => incidents.release(id, pin));
    if (clerk.chance.odds(0.5)) return;
  }
  await clerk.attempt([{ action: 'incident.closed', id }], () => incidents.close(id, clerk.remark()));
}

async function handOver(clerk: Clerk): Promise<void> {
  const { shifts, session } = clerk.app;
  const id = shifts.current.get()?.shift.id ?? '';
  await clerk.attempt([{ action: 'shift.closed', id }], () => shifts.close(clerk.remark()));
  if (clerk.chance.odds(0.7)) await session.signOut();
}

async function closeAnotherShift(clerk: Clerk): Promise<void> {
  const id = clerk.chance.pick(clerk.app.review.get().otherOpenShifts)?.shift.id;
  if (!id) return;
  await clerk.attempt([{ action: 'shift.closed', id }], () =>
    clerk.app.shifts.closeOther(id, clerk.remark()),
  );
}

export const SHIFT_MOVES: Move[] = [
  { name: 'reports an incident', weight: 6, make: reportIncident },
  { name: 'settles an incident', weight: 5, make: settleIncident },
  { name: 'hands over', weight: 2, make: handOver },
  { name: "closes someone else's shift", weight: 2, make: closeAnotherShift },
  { name: 'signs out', weight: 2, make: ({ app }) => app.session.signOut() },
  { name: 'taps Retry all', weight: 1, make: async ({ app }) => void app.queue.retryAll() },
];
