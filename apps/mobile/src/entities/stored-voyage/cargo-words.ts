import type { Measure } from '@port-tally/domain';
import { formatCount, formatTonnes } from '@/shared/lib/format';

export function formatAmount(measure: Measure, amount: number): string {
  return measure === 'tonnes' ? formatTonnes(amount) : formatCount(amount);
}
