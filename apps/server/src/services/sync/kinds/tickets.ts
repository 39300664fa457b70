import {
  byCaptureTime,
  netKgOf,
  plateKey,
  reconcile,
  witnessReasons,
  type Weighing,
  type WeighTicket,
} from '@port-tally/domain';
import { spendWitness } from '../../witnessing';
import {
  audit,
  begunAt,
  linkedVoyageId,
  named,
  namedVoyage,
  overtaken,
  Refusal,
  checkRightToAlter,
  shiftOf,
  stampOf,
  type Entry,
  type Planned,
} from '../entry';
import type { TallyBook } from '../tally-book';

const FALLBACK_NUMBER_LENGTH = 8;

function statusIfUnrivalled(ticket: WeighTicket): WeighTicket['status'] {
  return ticket.witnessUserId === null && witnessReasons(ticket).length > 0
    ? 'awaiting-witness'
    : 'confirmed';
}

function ticketsClosing(book: TallyBook, weighingId: string | null): WeighTicket[] {
  return weighingId === null ? [] : book.tickets.now().filter((ticket) => ticket.weighingId === weighingId);
}

/** A first pass is free again once every ticket that named it has been voided. */
function isSpent(book: TallyBook, weighing: Weighing): boolean {
  if (weighing.status !== 'closed') return false;
  const tickets = ticketsClosing(book, weighing.id);
  return tickets.length === 0 || tickets.some(({ status }) => status !== 'void');
}

/** Records the witness if the id is good for this ticket and its weights. */
async function witness(entry: Entry, ticket: WeighTicket, witnessId: string): Promise<boolean> {
  const { id, siteId, truckPlate, grossKg, tareKg } = ticket;
  const subject = { kind: 'ticket', id, truckPlate, grossKg, tareKg } as const;
  const witnessUserId = await spendWitness(entry.book.tx, { witnessId, siteId, subject });
  if (witnessUserId === null) return false;

  const flags = witnessUserId === ticket.userId ? [...ticket.flags, 'self-witnessed'] : ticket.flags;
  const witnessed = { ...ticket, witnessUserId, flags };
  if (ticket.status === 'awaiting-witness') witnessed.status = 'confirmed';
  entry.book.tickets.put(witnessed, audit(entry, 'ticket.witnessed', ticket, { witnessUserId }));
  return true;
}

function toTicket(
  entry: Entry<'ticket'>,
  voyageId: string,
  shiftId: string | null,
  passes: Weighing[],
): WeighTicket {
  const { witnessId, pairedWeighingId, ticketNo, ...record } = entry.write.record;
  const truck = entry.book.trucks.get(plateKey(record.truckPlate));
  // A ticket that does not carry its first pass's weight got that weight from somewhere else.
  const isTyped = ({ source, kg }: Weighing): boolean =>
    source === 'manual' || (kg !== record.grossKg && kg !== record.tareKg);
  const ticket: WeighTicket = {
    ...record,
    ...stampOf(entry),
    voyageId,
    shiftId,
    ticketNo: ticketNo ?? record.id.slice(0, FALLBACK_NUMBER_LENGTH).toUpperCase(),
    netKg: netKgOf(record),
    source: passes.some(isTyped) ? 'manual' : record.source,
    registryTareKg: truck && !truck.retired ? truck.registryTareKg : null,
    witnessUserId: null,
    status: 'rival',
  };
  if (!passes.some((pass) => isSpent(entry.book, pass))) ticket.status = statusIfUnrivalled(ticket);
  return { ...ticket, flags: [...ticket.flags, ...reconcile(ticket)] };
}

export function planTicket(entry: Entry<'ticket'>): Planned {
  const { book, write } = entry;
  const { siteId, voyageId, shiftId, weighingId, pairedWeighingId, witnessId } = write.record;
  namedVoyage(entry, voyageId, siteId);
  const place = { siteId, voyageId: linkedVoyageId(entry) ?? voyageId };
  const shift = shiftOf(entry, place, shiftId);
  const passes = [weighingId, pairedWeighingId]
    .filter((id) => id !== null)
    .map((id) => named(entry, book.weighings, id, siteId));

  return {
    place,
    begunAt: begunAt(entry, shift),
    async apply() {
      const ticket = toTicket(entry, place.voyageId, shift?.id ?? null, passes);
      const { grossKg, tareKg, netKg } = ticket;
      book.tickets.put(ticket, audit(entry, 'ticket.recorded', ticket, { grossKg, tareKg, netKg }));
      book.captures.push({ kind: 'tickets', siteId, userId: ticket.userId, at: write.at });
      for (const kind of reconcile(ticket)) book.raiseException(kind, ticket);
      for (const pass of passes.filter(({ status }) => status !== 'closed')) {
        book.weighings.put(
          { ...pass, status: 'closed' },
          audit(entry, 'weighing.closed', pass, { ticketId: ticket.id }),
        );
      }
      // A witness id that fails leaves the ticket waiting for another: the weights are never thrown away.
      if (witnessId !== null) await witness(entry, ticket, witnessId);
    },
  };
}

export function planTicketWitness(entry: Entry<'ticket-witness'>): Planned {
  const { id, witnessId } = entry.write.record;
  const ticket = named(entry, entry.book.tickets, id);
  if (ticket.witnessUserId !== null || ticket.status === 'void')
    return overtaken(entry, entry.book.tickets, ticket);
  return {
    place: ticket,
    async apply() {
      if (!(await witness(entry, ticket, witnessId))) throw new Refusal('bad_witness');
    },
  };
}

export function planTicketVoid(entry: Entry<'ticket-void'>): Planned {
  const { book, author, write } = entry;
  const ticket = named(entry, book.tickets, write.record.id);
  const doubt = checkRightToAlter(entry, ticket);
  if (ticket.status === 'void') return 'duplicate';
  return {
    place: ticket,
    doubt,
    apply() {
      const seq = audit(entry, 'ticket.voided', ticket);
      book.tickets.put({ ...ticket, status: 'void', voidReason: write.record.reason }, seq);
      book.voidedTickets.set(ticket.id, author.userId);
      if (ticket.status === 'rival') return;
      // The truck did cross the weighbridge, so the earliest rival now stands for it.
      const [heir] = ticketsClosing(book, ticket.weighingId)
        .filter(({ status }) => status === 'rival')
        .sort(byCaptureTime);
      if (!heir) return;
      const reinstated = audit(entry, 'ticket.reinstated', heir, { voidedTicketId: ticket.id });
      book.tickets.put({ ...heir, status: statusIfUnrivalled(heir) }, reinstated);
    },
  };
}
