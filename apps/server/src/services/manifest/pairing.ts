import { matchKey, type LineContent } from '@port-tally/domain';
import type { PlacedLine } from '../../repositories/manifest-lines';
import { groupBy } from '../../collections';

export type IncomingLine = LineContent & Pick<PlacedLine, 'lineNoFromFile'>;

interface Pairing {
  incoming: IncomingLine;
  /** Undefined for a line that is new. */
  known?: PlacedLine;
  byLineNumber: boolean;
}

type KeyOf = (line: LineContent, lineNoFromFile: boolean) => string | null;

function joined(...parts: (string | null)[]): string | null {
  return parts.some(Boolean) ? parts.map((part) => matchKey(part ?? '')).join(' ') : null;
}

/** A numbered vehicle is known by its number alone: line 12 of a new list may be another car. */
function unlessNumbered(keyOf: KeyOf): KeyOf {
  return (line, lineNoFromFile) => ((line.vin ?? line.chassisNo) ? null : keyOf(line, lineNoFromFile));
}

const wholeText = (line: LineContent): string =>
  `${line.cargoType} ${joined(line.billOfLading, line.mark, line.containerNo, line.port, line.description)}`;

const BY_LINE_NUMBER = unlessNumbered((line, given) => (given ? `${line.cargoType} ${line.lineNo}` : null));

/** Surest first, so that lines which share a bill and a mark each find their own earlier self. */
const WAYS_TO_PAIR: KeyOf[] = [
  (line) => joined(line.vin ?? line.chassisNo),
  (line) => joined(line.chassisNo),
  unlessNumbered((line) => `${line.expectedQty} ${wholeText(line)}`),
  unlessNumbered(wholeText),
  unlessNumbered((line) => joined(line.billOfLading, line.mark, line.containerNo)),
  unlessNumbered((line) => joined(line.billOfLading, line.mark)),
  BY_LINE_NUMBER,
];

/** Finds each incoming line's earlier self, so that its tally stays with it. Row position never decides. */
export function pairLines(
  known: readonly PlacedLine[],
  incoming: readonly IncomingLine[],
): { pairings: Pairing[]; unpaired: PlacedLine[] } {
  const pairings: Pairing[] = incoming.map((line) => ({ incoming: line, byLineNumber: false }));
  const unpaired = new Set(known);
  for (const keyOf of WAYS_TO_PAIR) {
    // A line withdrawn earlier comes back for its own cargo, not because its number is reused.
    const candidates = [...unpaired].filter(({ plan }) => keyOf !== BY_LINE_NUMBER || !plan.withdrawn);
    const waiting = queueBy(candidates, keyOf);
    if (waiting.size === 0) continue;
    for (const pairing of pairings) {
      if (pairing.known) continue;
      pairing.known = waiting.get(keyOf(pairing.incoming, pairing.incoming.lineNoFromFile))?.pop();
      if (!pairing.known) continue;
      pairing.byLineNumber = keyOf === BY_LINE_NUMBER;
      unpaired.delete(pairing.known);
    }
  }
  return { pairings, unpaired: [...unpaired] };
}

/** Each queue is taken from its end: current lines in manifest order, then withdrawn ones. */
function queueBy(lines: PlacedLine[], keyOf: KeyOf): Map<string | null, PlacedLine[]> {
  const inTurn = lines.sort((a, b) => Number(a.plan.withdrawn) - Number(b.plan.withdrawn));
  return groupBy(inTurn.reverse(), (line) => keyOf(line.plan, line.lineNoFromFile));
}
