import {
  cargoLabel,
  type Correction,
  type DescribedEvent,
  type EventContext,
  type Incident,
  type Scan,
  type Weighing,
  type WeighTicket,
} from '@port-tally/domain';
import { i18n } from '@/shared/i18n';
import { formatCount, formatKg, joinFacts } from '@/shared/lib/format';

interface EventWords {
  /** The cargo's code, or the truck's plate. */
  subject: string;
  facts: string;
  /** Codes for `lookOfMark`. */
  marks: string[];
}

const t = i18n.getFixedT(null, 'trace', 'fact');

const quoted = (words: string): string => words && t('words', { words });
const quantity = (count: number): string => t('quantity', { quantity: formatCount(count) });
const witness = (name: string | null): string | null => name && t('witness', { name });
const present = (...marks: (string | false)[]): string[] => marks.filter((mark) => mark !== false);

function cargoOf({ scan, line }: EventContext): string {
  return scan?.codeType === 'licence' ? t('licence') : cargoLabel(scan, line);
}

function scanWords(scan: Scan, context: EventContext): EventWords {
  const { line, driverName } = context;
  const subject = cargoOf(context);
  return {
    subject,
    facts: joinFacts(
      line?.description !== subject && line?.description,
      scan.quantity > 1 && quantity(scan.quantity),
      scan.holdPosition,
      driverName && t('driver', { name: driverName }),
    ),
    marks: present(scan.unmanifested && 'unmanifested', scan.entry === 'typed' && 'typed', ...scan.flags),
  };
}

function correctionWords(correction: Correction, context: EventContext): EventWords {
  const values = joinFacts(
    correction.holdPosition,
    correction.quantity !== null && quantity(correction.quantity),
  );
  return {
    subject: cargoOf(context),
    facts: joinFacts(values && t('changedTo', { values }), quoted(correction.reason)),
    marks: correction.flags,
  };
}

function weighingWords({ truckPlate, pass, kg, source, flags }: Weighing): EventWords {
  return {
    subject: truckPlate,
    facts: t(pass, { weight: formatKg(kg) }),
    marks: present(source === 'manual' && source, ...flags),
  };
}

function ticketWords(ticket: WeighTicket, context: EventContext): EventWords {
  const { ticketNo, netKg, grossKg, tareKg, status, source, flags } = ticket;
  return {
    subject: ticket.truckPlate,
    facts: joinFacts(
      t('weights', { net: formatKg(netKg), gross: formatKg(grossKg), tare: formatKg(tareKg) }),
      t('ticket', { ticketNo }),
      cargoOf(context),
      witness(context.witnessName),
    ),
    marks: present(status !== 'confirmed' && status, source === 'manual' && source, ...flags),
  };
}

function incidentWords(incident: Incident, { action, context }: DescribedEvent): EventWords {
  return {
    subject: cargoOf(context),
    facts: joinFacts(
      incident.quantity > 1 && quantity(incident.quantity),
      quoted(action === 'incident.closed' ? incident.closingNote : incident.note),
      action === 'incident.released' && witness(context.witnessName),
    ),
    marks: [incident.category, ...incident.flags],
  };
}

/** What happened. A context also holds the records that its own links to, so the most specific one wins. */
export function wordsOfEvent(event: DescribedEvent): EventWords {
  const { context } = event;
  if (context.incident) return incidentWords(context.incident, event);
  if (context.ticket) return ticketWords(context.ticket, context);
  if (context.weighing) return weighingWords(context.weighing);
  if (context.correction) return correctionWords(context.correction, context);
  if (context.scan) return scanWords(context.scan, context);
  return { subject: cargoOf(context), facts: '', marks: [] };
}

export function deviceOfEvent({ context: { deviceName, deviceModel } }: DescribedEvent): string | null {
  return deviceName && t('device', { name: `${deviceName} ${deviceModel ?? ''}`.trim() });
}
