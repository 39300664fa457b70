import { matchKey, plateKey } from '@port-tally/domain';
import type { Scope } from '../db/connection';

/** Clerks and agents name a car by the last six characters of its VIN. */
export const CODE_ENDING_LENGTH = 6;

export function codeHash({ sealer }: Scope, code: string): string {
  return sealer.lookup('code', matchKey(code));
}

/** A whole VIN is found by its ending too, so a car needs only this one index entry. */
export function endingHash({ sealer }: Scope, code: string): string {
  return sealer.lookup('code ending', matchKey(code).slice(-CODE_ENDING_LENGTH));
}

export function plateHash({ sealer }: Scope, plate: string): string {
  return sealer.lookup('plate', plateKey(plate));
}
