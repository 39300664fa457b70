import { MAX_UNWITNESSED_GROSS_KG, reconcile, tareToleranceKg, type WeighTicket } from '@port-tally/domain';
import type { TicketInput } from '@port-tally/sync';
import { i18n } from '@/shared/i18n';
import { formatKg, joinFacts } from '@/shared/lib/format';
import { netOf, reasonsToWitness } from './weigh-draft';

const t = i18n.getFixedT(null, 'weighing');

export function weightsText({ gross, tare }: Pick<TicketInput, 'gross' | 'tare'>): string {
  return t('weights', { gross: formatKg(gross.kg), tare: formatKg(tare.kg) });
}

/** What a supervisor reads before entering their PIN. */
export function witnessWords(ticket: TicketInput): { title: string; subject: string; facts: string } {
  const { truckPlate, gross, tare } = ticket;
  const limit = formatKg(MAX_UNWITNESSED_GROSS_KG);
  return {
    title:
      joinFacts(...reasonsToWitness(gross, tare).map((reason) => t(`witnessReason.${reason}`, { limit }))) ||
      t('witnessTitle'),
    subject: t('plateAndNet', { plate: truckPlate, net: formatKg(netOf(gross, tare)) }),
    facts: weightsText(ticket),
  };
}

/** Why the manager will see this ticket among the exceptions. Empty when they will not. */
export function exceptionText(ticket: Pick<WeighTicket, 'grossKg' | 'tareKg' | 'registryTareKg'>): string {
  const flags = reconcile(ticket);
  const registryKg = ticket.registryTareKg ?? 0;
  const figures = {
    difference: formatKg(Math.abs(ticket.tareKg - registryKg)),
    tolerance: formatKg(tareToleranceKg(registryKg)),
  };
  return (['tare-mismatch', 'unknown-plate', 'net-not-positive'] as const)
    .filter((flag) => flags.includes(flag))
    .map((flag) => t(`ticket.${flag}`, figures))
    .join(' ');
}
