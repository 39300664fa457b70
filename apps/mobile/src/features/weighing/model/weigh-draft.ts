import { netKgOf, plateKey, type Weighing, witnessReasons, type WitnessReason } from '@port-tally/domain';
import { sourceOf, type Weight } from '@port-tally/sync';

export type Pass = Weighing['pass'];
export type Weights = Record<Pass, Weight | null>;

/** What the clerk has captured or typed for the truck on the deck. */
export interface WeighDraft extends Weights {
  /** The open weighing that was picked, for a plate that has more than one. */
  pickedId: string | null;
  /** The truck's first pass was saved as the wrong kind. */
  swapped: boolean;
}

/** A draft with the truck's first pass filled in. */
export interface Load extends Weights {
  /** `used` is false when a new weight of the same kind has taken its place. */
  first: { weighing: Weighing; pass: Pass; used: boolean } | null;
}

export const EMPTY_DRAFT: WeighDraft = { gross: null, tare: null, pickedId: null, swapped: false };

const OTHER_PASS = { gross: 'tare', tare: 'gross' } as const;

/** `open` is oldest first. Unless one was picked, the plate's newest is the visit now ending. */
export function loadOf(draft: WeighDraft, plate: string, open: readonly Weighing[]): Load {
  const { gross, tare, pickedId, swapped } = draft;
  const key = plateKey(plate);
  const ofTruck = open.filter(({ truckPlate }) => plateKey(truckPlate) === key);
  const weighing = ofTruck.find(({ id }) => id === pickedId) ?? ofTruck.at(-1);
  if (!weighing) return { gross, tare, first: null };
  const pass = swapped ? OTHER_PASS[weighing.pass] : weighing.pass;
  return { gross, tare, [pass]: draft[pass] ?? weighing, first: { weighing, pass, used: !draft[pass] } };
}

export function swapWeights(draft: WeighDraft): WeighDraft {
  return { ...draft, gross: draft.tare, tare: draft.gross, swapped: !draft.swapped };
}

/** Gives `pass` back to the first weighing. The weight that displaced it becomes the second pass, if none is. */
export function restoreFirstPass(draft: WeighDraft, pass: Pass): WeighDraft {
  const other = OTHER_PASS[pass];
  return { ...draft, [pass]: null, [other]: draft[other] ?? draft[pass] };
}

export function netOf(gross: Weight, tare: Weight): number {
  return netKgOf({ grossKg: gross.kg, tareKg: tare.kg });
}

export function reasonsToWitness(gross: Weight, tare: Weight): WitnessReason[] {
  return witnessReasons({ grossKg: gross.kg, tareKg: tare.kg, source: sourceOf(gross, tare) });
}
