import type { Measure, Progress, VoyagePlan } from '@port-tally/domain';
import { i18n } from '@/shared/i18n';
import { formatCount, formatTonnes, joinFacts } from '@/shared/lib/format';

export function formatAmount(measure: Measure, amount: number): string {
  return measure === 'tonnes' ? formatTonnes(amount) : formatCount(amount);
}

/** "3,000 cars" */
function amountText(measure: Measure, amount: number): string {
  return i18n.t(`tally:amount.${measure}`, { count: amount, amount: formatCount(amount) });
}

/** "12 of 3,000 cars" */
export function progressText({ measure, tallied, expected }: Progress): string {
  return i18n.t('tally:talliedOf', { tallied: formatCount(tallied), amount: amountText(measure, expected) });
}

/** "3,000 cars · 500 t", or nothing for a voyage with no manifest. */
export function expectedCargo({ expectedUnits, expectedPieces, expectedTonnes }: VoyagePlan): string {
  return joinFacts(
    expectedUnits > 0 && amountText('cars', expectedUnits),
    expectedPieces > 0 && amountText('pieces', expectedPieces),
    expectedTonnes > 0 && amountText('tonnes', expectedTonnes),
  );
}

/** Goes under a vessel's name: "V-2701 · Loading · North Quay". */
export function voyageCaption({ voyageNo, direction }: VoyagePlan, siteName?: string): string {
  return joinFacts(voyageNo, i18n.t(`voyage:direction.${direction}`), siteName);
}
