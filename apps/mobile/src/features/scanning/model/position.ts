import { nameSchema } from '@port-tally/domain';

export interface Position {
  kind: 'deck' | 'hold';
  deck: string;
  lane: string;
  hold: string;
}

export const LONGEST_PART = 24;

// A position is stored in one wording whatever the screen's language, so that exports can be grouped by it.
const WORDING = /^(?:Hold (?<hold>.+)|Deck (?<deck>.+?)(?:, lane (?<lane>.+))?)$/;

/** Null while the deck or hold is blank. A lane may be left out. */
export function writePosition({ kind, deck, lane, hold }: Position): string | null {
  const place = nameSchema.safeParse(kind === 'hold' ? hold : deck).data;
  if (!place) return null;
  if (kind === 'hold') return `Hold ${place}`;
  return lane.trim() ? `Deck ${place}, lane ${lane.trim()}` : `Deck ${place}`;
}

export function readPosition(text: string, usualKind: Position['kind']): Position {
  const { deck = '', lane = '', hold = '' } = WORDING.exec(text)?.groups ?? {};
  const kind = deck ? 'deck' : usualKind;
  return { kind: hold ? 'hold' : kind, deck, lane, hold };
}
