import type { Incident, Scan } from '../contracts/records';
import type { LinePlan } from '../contracts/voyages';

/** The code on the cargo's label, if it has one. */
export function lineCode(line: Pick<LinePlan, 'vin' | 'chassisNo' | 'containerNo' | 'mark'>): string | null {
  return line.vin ?? line.chassisNo ?? line.containerNo ?? line.mark;
}

/** What a clerk would call the cargo of a scan or a line. Empty when neither is known. */
export function cargoLabel(scan: Scan | null | undefined, line: LinePlan | null | undefined): string {
  return scan?.value || (line ? (lineCode(line) ?? line.description) : '');
}

/** Such a line is tallied once. Any other is counted by quantity. */
export function namesOneCar(line: Pick<LinePlan, 'cargoType' | 'vin' | 'chassisNo'>): boolean {
  return line.cargoType === 'vehicle' && Boolean(line.vin ?? line.chassisNo);
}

export function isOpenHold({ category, status }: Incident): boolean {
  return category === 'hold' && status === 'open';
}
