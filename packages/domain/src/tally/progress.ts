import type { CargoType, ManifestLine, Voyage } from '../contracts/voyages';
import { KG_PER_TONNE } from './tally';

export type Measure = 'cars' | 'pieces' | 'tonnes';

export interface Progress {
  measure: Measure;
  tallied: number;
  expected: number;
  /** Never below 0. */
  remaining: number;
  overBy: number;
  /** Rounded down, so that 100 means nothing is missing. Null when nothing is expected. */
  percent: number | null;
}

export const MEASURE_OF: Record<CargoType, Measure> = {
  vehicle: 'cars',
  bulk: 'tonnes',
  breakbulk: 'pieces',
  project: 'pieces',
};

/** A line's count from `countTally`, in the unit of its `expectedQty`. */
export function inLineUnits(cargoType: CargoType, count: number): number {
  return cargoType === 'bulk' ? count / KG_PER_TONNE : count;
}

export function progressOf(measure: Measure, tallied: number, expected: number): Progress {
  // Whole thousandths, which for tonnes are kilograms, keep decimal fractions exact.
  const done = Math.round(tallied * KG_PER_TONNE);
  const due = Math.round(expected * KG_PER_TONNE);
  return {
    measure,
    tallied,
    expected,
    remaining: Math.max(0, due - done) / KG_PER_TONNE,
    overBy: Math.max(0, done - due) / KG_PER_TONNE,
    percent: due > 0 ? Math.min(100, Math.floor((100 * done) / due)) : null,
  };
}

/** Nothing is expected of a withdrawn line, so whatever was tallied against it is excess. */
export function lineProgress({ cargoType, tallied, expectedQty, withdrawn }: ManifestLine): Progress {
  return progressOf(MEASURE_OF[cargoType], tallied, withdrawn ? 0 : expectedQty);
}

/** One bar for each kind of cargo that the voyage expects or has tallied. */
export function voyageProgress(voyage: Voyage): Progress[] {
  return [
    progressOf('cars', voyage.talliedUnits, voyage.expectedUnits),
    progressOf('pieces', voyage.talliedPieces, voyage.expectedPieces),
    progressOf('tonnes', inLineUnits('bulk', voyage.talliedKg), voyage.expectedTonnes),
  ].filter(({ tallied, expected }) => tallied > 0 || expected > 0);
}
