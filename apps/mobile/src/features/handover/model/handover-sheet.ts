import { type ShiftCounts, shiftCountsSchema } from '@port-tally/domain';
import type {
  HandoverSummary,
  IncidentDraft,
  IncidentView,
  TicketView,
  WeighingView,
} from '@port-tally/sync';
import type { Tone } from '@port-tally/tokens';
import { progressText } from '@/entities/voyage';
import { i18n } from '@/shared/i18n';
import { formatCount, formatDateTime, formatKg, formatKgAsTonnes, joinFacts } from '@/shared/lib/format';

interface SheetEntry {
  id: string;
  subject: string;
  facts: string;
  note: string;
  /** Set for what the next shift must not miss. */
  tone?: Tone | undefined;
}

export interface SheetList {
  title: string;
  entries: SheetEntry[];
}

/** A handover in words. The screen and the printed page both show this, so they cannot disagree. */
export interface HandoverSheet {
  operator: string;
  place: string;
  period: string;
  status: string;
  counts: { name: keyof ShiftCounts; label: string; value: string }[];
  progress: string[];
  lists: Record<'incidents' | 'drafts' | 'weighings' | 'tickets', SheetList>;
  note: string;
  asOf: string;
}

const t = i18n.getFixedT(null, ['handover', 'incidents', 'weighing'] as const);

function incidentEntry(incident: IncidentView, { shift, site }: HandoverSummary): SheetEntry {
  const { id, category, label, quantity, capturedAt, shiftId, note } = incident;
  return {
    id,
    subject: joinFacts(t(`incidents:category.${category}`), label),
    facts: joinFacts(
      formatDateTime(capturedAt, site.timezone),
      quantity > 1 && t('incidents:times', { quantity: formatCount(quantity) }),
      shiftId !== shift.id && t('earlierShift'),
    ),
    note,
    tone: category === 'hold' ? 'fault' : undefined,
  };
}

function draftEntry({ id, category, photoIds, note }: IncidentDraft): SheetEntry {
  const facts = t(photoIds.length === 0 ? 'incidents:draft.needsPhoto' : 'incidents:draft.badge');
  return { id, subject: t(`incidents:category.${category}`), facts, note };
}

function weighingEntry({ id, truckPlate, pass, kg }: WeighingView): SheetEntry {
  return { id, subject: truckPlate, facts: joinFacts(t(`weighing:pass.${pass}`), formatKg(kg)), note: '' };
}

function ticketEntry({ id, truckPlate, ticketNo, netKg, status }: TicketView): SheetEntry {
  const counted = status === 'confirmed';
  const facts = joinFacts(formatKg(netKg), !counted && t(`weighing:ticket.status.${status}`), ticketNo);
  return { id, subject: truckPlate, facts, note: '', tone: counted ? undefined : 'warning' };
}

/** What must not be missed comes first, since a printed list may be cut short. */
function listOf(name: keyof HandoverSheet['lists'], entries: SheetEntry[]): SheetList {
  return {
    title: t(`lists.${name}`, { count: entries.length }),
    entries: [...entries.filter(({ tone }) => tone), ...entries.filter(({ tone }) => !tone)],
  };
}

export function sheetOf(summary: HandoverSummary): HandoverSheet {
  const { shift, site, voyage, counts, tally, asOf } = summary;
  const at = (instant: string): string => formatDateTime(instant, site.timezone);
  const from = at(shift.startedAt);
  return {
    operator: shift.userName,
    place: joinFacts(voyage.vesselName, voyage.voyageNo, site.name),
    period: shift.endedAt ? t('span', { from, to: at(shift.endedAt) }) : t('since', { from }),
    status: t(`status.${shift.status}`),
    counts: shiftCountsSchema.keyof().options.map((name) => ({
      name,
      label: t(`counts.${name}`),
      value: (name === 'netKg' ? formatKgAsTonnes : formatCount)(counts[name]),
    })),
    progress: tally.progress.map((progress) => t('progress', { progress: progressText(progress) })),
    lists: {
      incidents: listOf(
        'incidents',
        summary.openIncidents.map((incident) => incidentEntry(incident, summary)),
      ),
      drafts: listOf('drafts', summary.drafts.map(draftEntry)),
      weighings: listOf('weighings', summary.openWeighings.map(weighingEntry)),
      tickets: listOf('tickets', summary.tickets.map(ticketEntry)),
    },
    note: shift.handoverNote,
    asOf: asOf ? t('asOf', { time: at(asOf) }) : t('neverSynced'),
  };
}
