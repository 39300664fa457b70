import {
  asGrossAndTare,
  pageOf,
  pinHolderSchema,
  type WeighTicket,
  type Witnessed,
} from '@port-tally/domain';
import { DeviceRefusal } from '../api/failures';
import type { PinEntry, TicketInput, TicketView, Weighbridge, Weight } from '../api/quay';
import { postOf, requirePost, type Core } from '../core';
import { found, takeTurn } from './capture';
import { registryTareOf } from './effects';
import { placeOf } from './judging';
import { requireMayCorrect, requireSupervisor } from './rights';
import { liveAtPost, openWeighings, ticketsWhere, withSyncState } from './views';
import { checkPin } from './witness';

const pinHoldersSchema = pageOf(pinHolderSchema);

/** Manual unless an indicator gave every one of the weights. */
export function sourceOf(...weights: Weight[]): WeighTicket['source'] {
  return weights.every(({ rawFrame }) => rawFrame) ? 'indicator' : 'manual';
}

function witness(
  core: Core,
  entry: PinEntry,
  { id, truckPlate, grossKg, tareKg }: Pick<WeighTicket, 'id' | 'truckPlate' | 'grossKg' | 'tareKg'>,
): Promise<Witnessed> {
  return checkPin(core, entry, { kind: 'ticket', id, truckPlate, grossKg, tareKg });
}

async function saveTicket(
  core: Core,
  input: TicketInput,
  entry?: PinEntry,
  pairedWeighingId?: string,
): Promise<TicketView> {
  const { truckPlate, gross, tare, weighingId, scanId, manifestLineId } = input;
  const weights = { id: core.runtime.newRecordId(), truckPlate, grossKg: gross.kg, tareKg: tare.kg };
  const { witnessId, witnessUserId }: Partial<Witnessed> = entry ? await witness(core, entry, weights) : {};

  return takeTurn(core, async (turn) => {
    const ticketsIssued = turn.store.notes.ticketsIssued + 1;
    const record = {
      ...weights,
      ...placeOf(turn),
      // The load is for the voyage that the truck first weighed in on.
      voyageId: turn.book.shelf.weighings.get(weighingId ?? '')?.voyageId ?? turn.voyage.id,
      ticketNo: `${turn.keys.ticketPrefix}-${String(ticketsIssued).padStart(5, '0')}`,
      source: sourceOf(gross, tare),
      grossFrame: gross.rawFrame,
      tareFrame: tare.rawFrame,
      weighingId,
      pairedWeighingId,
      witnessId,
      scanId,
      manifestLineId,
    };
    await turn.capture({
      writes: [{ kind: 'ticket', record }],
      label: truckPlate,
      witnessUserId,
      notes: { ticketsIssued },
    });
    return withSyncState(turn, found(turn.book.shelf.tickets.get(record.id)));
  });
}

async function pair(core: Core, weighingId: string, otherId: string, entry?: PinEntry): Promise<TicketView> {
  const post = requirePost(core);
  requireSupervisor(post);
  if (weighingId === otherId) throw new DeviceRefusal('invalid-input');
  const open = openWeighings(post);
  const first = found(open.find(({ id }) => id === weighingId));
  const other = found(open.find(({ id }) => id === otherId));
  const { gross, tare } = asGrossAndTare(first, other);
  return saveTicket(core, { truckPlate: first.truckPlate, gross, tare, weighingId }, entry, otherId);
}

async function witnessTicket(core: Core, id: string, entry: PinEntry): Promise<void> {
  const ticket = requirePost(core).book.shelf.tickets.get(id);
  if (ticket?.status !== 'awaiting-witness') throw new DeviceRefusal('unknown-record');
  const { witnessId, witnessUserId } = await witness(core, entry, ticket);
  await takeTurn(core, ({ capture }) =>
    capture({
      writes: [{ kind: 'ticket-witness', record: { id, witnessId } }],
      label: ticket.truckPlate,
      witnessUserId,
      urgent: true,
    }),
  );
}

export function createWeighbridge(core: Core): Weighbridge {
  function voidRecord(kind: 'ticket' | 'weighing', id: string, reason: string): Promise<void> {
    return takeTurn(core, async (turn) => {
      const record = found(turn.book.shelf[`${kind}s`].get(id));
      requireMayCorrect(turn, record);
      await turn.capture({
        writes: [{ kind: `${kind}-void`, record: { id, reason } }],
        label: record.truckPlate,
      });
    });
  }

  return {
    openWeighings: liveAtPost(core, [], openWeighings),
    tickets: liveAtPost(core, [], (post) => ticketsWhere(post, ({ shiftId }) => shiftId === post.shift.id)),
    ticket: (ticketId) =>
      liveAtPost(core, null, (post) => ticketsWhere(post, ({ id }) => id === ticketId)[0] ?? null),
    registryTare(plate) {
      const post = postOf(core);
      return post && registryTareOf(post.book, plate);
    },
    saveFirstPass: ({ truckPlate, pass, kg, rawFrame }) =>
      takeTurn(core, async (turn) => {
        const id = core.runtime.newRecordId();
        const record = {
          id,
          ...placeOf(turn),
          truckPlate,
          pass,
          kg,
          rawFrame,
          source: sourceOf({ kg, rawFrame }),
        };
        await turn.capture({ writes: [{ kind: 'weighing', record }], label: truckPlate });
        return withSyncState(turn, found(turn.book.shelf.weighings.get(id)));
      }),
    saveTicket: (ticket, entry) => saveTicket(core, ticket, entry),
    witnessTicket: (id, entry) => witnessTicket(core, id, entry),
    voidTicket: (id, reason) => voidRecord('ticket', id, reason),
    voidWeighing: (id, reason) => voidRecord('weighing', id, reason),
    pair: (weighingId, otherId, entry) => pair(core, weighingId, otherId, entry),
    async pinHolders() {
      const query = { siteId: requirePost(core).site.id };
      return (await core.client.request({ path: '/witnesses', query, reply: pinHoldersSchema })).items;
    },
  };
}
