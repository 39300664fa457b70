import { lineCode, matchKey } from '@port-tally/domain';
import type { LineView } from '@port-tally/sync';

/** Fewer characters than this end too many VINs to be trusted with no look at the list. */
const SHORTEST_ENDING = 4;

/** The one line whose code ends in what was typed, which Enter may then tally. */
export function lineEndingIn(typed: string, matches: LineView[]): LineView | undefined {
  const ending = matchKey(typed);
  const lines = matches.filter((line) => matchKey(lineCode(line) ?? '').endsWith(ending));
  return ending.length >= SHORTEST_ENDING && lines.length === 1 ? lines[0] : undefined;
}

/** A code of about a VIN's shape that was not read as one has probably been mistyped. */
export function resemblesVin(code: string): boolean {
  return /^[A-Z\d]{15,19}$/i.test(code);
}
