import { type LineContent, MEASURE_OF } from '@port-tally/domain';
import { formatAmount } from '@/entities/voyage';
import { i18n } from '@/shared/i18n';

const t = i18n.getFixedT(null, 'admin', 'manifest');

const FIELDS = [
  'lineNo',
  'cargoType',
  'vin',
  'chassisNo',
  'description',
  'expectedQty',
  'mark',
  'containerNo',
  'billOfLading',
  'port',
] as const satisfies (keyof LineContent)[];

export function amountOf(line: LineContent, amount = line.expectedQty): string {
  return formatAmount(MEASURE_OF[line.cargoType], amount);
}

function shown(line: LineContent, field: keyof LineContent): string {
  if (field === 'expectedQty') return amountOf(line);
  if (field === 'cargoType') return t(`cargoType.${line.cargoType}`);
  return line[field] || t('blank');
}

/** One phrase for each field that a revision changes, such as "Port: Halifax → Baltimore". */
export function differences(before: LineContent, after: LineContent): string[] {
  return FIELDS.filter((field) => before[field] !== after[field]).map((field) =>
    t('difference', { field: t(`field.${field}`), before: shown(before, field), after: shown(after, field) }),
  );
}
