import { type Dashboard, type Resolution, tareToleranceKg, type WeighTicket } from '@port-tally/domain';
import { lookOfMark } from '@/entities/audit-event';
import { i18n } from '@/shared/i18n';
import { formatKg, joinFacts } from '@/shared/lib/format';

/** What one note resolves: a plate's tickets at one site, or a car scanned while on hold. */
export interface OpenException {
  key: string;
  subject: string;
  siteId: string;
  findings: { id: string; ticketNo: string | null; at: string; why: string }[];
  records: Omit<Resolution, 'note'>;
}

const t = i18n.getFixedT(null, 'dashboard', 'exceptions');

function whyRaised({ flags, tareKg, registryTareKg, netKg }: WeighTicket): string {
  return joinFacts(
    flags.includes('unknown-plate') && t('unknownPlate'),
    flags.includes('tare-mismatch') &&
      registryTareKg !== null &&
      t('tareMismatch', {
        tare: formatKg(tareKg),
        difference: formatKg(Math.abs(tareKg - registryTareKg)),
        registry: formatKg(registryTareKg),
        limit: formatKg(tareToleranceKg(registryTareKg)),
      }),
    flags.includes('net-not-positive') && t('netNotPositive', { net: formatKg(netKg) }),
  );
}

/** A truck may serve two sites, and a manager may resolve only at their own. */
function bySite({ plate, tickets }: Dashboard['exceptions'][number]): OpenException[] {
  return [...new Set(tickets.map(({ siteId }) => siteId))].map((siteId) => {
    const here = tickets.filter((ticket) => ticket.siteId === siteId);
    return {
      key: siteId + plate,
      subject: plate,
      siteId,
      findings: here.map((ticket) => ({
        id: ticket.id,
        ticketNo: ticket.ticketNo,
        at: ticket.capturedAt,
        why: whyRaised(ticket),
      })),
      records: { ticketIds: here.map(({ id }) => id) },
    };
  });
}

/** Held cars come first: they may have to come off before the ship sails. */
export function openExceptions({ holdBreaches, exceptions }: Dashboard): OpenException[] {
  const heldCars = holdBreaches.map(({ id, value, siteId, capturedAt, flags }) => ({
    key: id,
    subject: value,
    siteId,
    findings: [
      { id, ticketNo: null, at: capturedAt, why: joinFacts(...flags.map((flag) => lookOfMark(flag).label)) },
    ],
    records: { scanIds: [id] },
  }));
  return [...heldCars, ...exceptions.flatMap(bySite)];
}
