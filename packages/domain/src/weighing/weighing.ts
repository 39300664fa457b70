import type { Flag, WeighTicket } from '../contracts/records';

export const MAX_UNWITNESSED_GROSS_KG = 80_000;

/** A plate as it is compared, so that "AB 123" and "ab-123" are one truck. */
export function plateKey(plate: string): string {
  return plate
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

type Weights = Pick<WeighTicket, 'grossKg' | 'tareKg'>;

export function netKgOf({ grossKg, tareKg }: Weights): number {
  return grossKg - tareKg;
}

export type WitnessReason = 'manual' | 'overweight' | 'net-not-positive';

/** Why a supervisor must witness this ticket before it counts; empty when none need. */
export function witnessReasons(ticket: Weights & Pick<WeighTicket, 'source'>): WitnessReason[] {
  const reasons: WitnessReason[] = [];
  if (ticket.source === 'manual') reasons.push('manual');
  if (ticket.grossKg > MAX_UNWITNESSED_GROSS_KG) reasons.push('overweight');
  if (netKgOf(ticket) <= 0) reasons.push('net-not-positive');
  return reasons;
}

/** A ticket's status, unless it is void or an earlier ticket has closed its weighing. */
export function statusIfUnrivalled(
  ticket: Weights & Pick<WeighTicket, 'source' | 'witnessUserId'>,
): WeighTicket['status'] {
  return ticket.witnessUserId === null && witnessReasons(ticket).length > 0
    ? 'awaiting-witness'
    : 'confirmed';
}

/** When two open weighings are paired, the heavier is the gross, whatever each was saved as. */
export function asGrossAndTare<Pass extends { kg: number }>(
  one: Pass,
  other: Pass,
): { gross: Pass; tare: Pass } {
  return one.kg >= other.kg ? { gross: one, tare: other } : { gross: other, tare: one };
}

/** How far a tare may stray from the registry's: 200 kg or 2%, whichever is more. */
export function tareToleranceKg(registryTareKg: number): number {
  return Math.max(200, registryTareKg / 50);
}

/** The reconciliation exceptions that a ticket raises. A null registry tare is an unknown plate. */
export function reconcile(ticket: Weights & Pick<WeighTicket, 'registryTareKg'>): Flag[] {
  const { tareKg, registryTareKg } = ticket;
  const flags: Flag[] = [];
  if (registryTareKg === null) flags.push('unknown-plate');
  else if (Math.abs(tareKg - registryTareKg) > tareToleranceKg(registryTareKg)) flags.push('tare-mismatch');
  if (netKgOf(ticket) <= 0) flags.push('net-not-positive');
  return flags;
}
