import type { LineContent, Measure } from '@port-tally/domain';
import { formatCount, formatTonnes } from '@/shared/lib/format';

export function formatAmount(measure: Measure, amount: number): string {
  return measure === 'tonnes' ? formatTonnes(amount) : formatCount(amount);
}

/** The code on the cargo's label, if it has one. */
export function lineCode(line: LineContent): string | null {
  return line.vin ?? line.chassisNo ?? line.containerNo ?? line.mark;
}
