import { type LinePlan, namesOneCar } from '@port-tally/domain';
import type { ScanView } from '@port-tally/sync';
import { i18n } from '@/shared/i18n';
import { formatCount, joinFacts } from '@/shared/lib/format';

export type Cargo = Pick<ScanView, 'codeType' | 'value' | 'line'>;

function lineName(line: LinePlan): string {
  return line.description || i18n.t('tally:line.number', { lineNo: line.lineNo });
}

/** Cargo that has no label goes by its line's description. */
export function scanLabel({ value, line }: Cargo): string {
  return value || (line ? lineName(line) : '');
}

/** Goes under a code. Where there is no code, the description is the title and is not repeated. */
export function lineCaption(line: LinePlan, code: string | null): string {
  const billOfLading = line.billOfLading && i18n.t('tally:line.billOfLading', { number: line.billOfLading });
  return joinFacts(code && line.description, line.port, isCountedLine(line) && billOfLading);
}

/** What the clerk has added to a scan. */
export function scanCaption(scan: ScanView): string {
  return joinFacts(
    isCountedCargo(scan) && i18n.t('tally:quantity', { amount: formatCount(scan.quantity) }),
    scan.holdPosition,
    scan.photoIds.length > 0 && i18n.t('tally:photos', { count: scan.photoIds.length }),
  );
}

export function isCountedLine(line: LinePlan): boolean {
  return !namesOneCar(line);
}

export function isCountedCargo({ codeType, line }: Cargo): boolean {
  return codeType !== 'vin' && (!line || isCountedLine(line));
}
