import type { CargoType } from '@port-tally/domain';

const SPELLINGS: [CargoType, RegExp][] = [
  [
    'vehicle',
    /^(?:new|used|motor|passenger|roro)?(?:vehicle|veh|car|auto|automobile|truck|van|bus|suv|roro|rolling|high(?:and)?heavy|hh)s?$/,
  ],
  ['bulk', /^(?:dry|liquid|solid|in)?bulk(?:dry|liquid)?$|^(?:schütt|massen)gut$/],
  ['breakbulk', /^(?:b(?:reak)?bulk|bbk?|general|gen|gc|conventional|bagged|containers?|stückgut)$/],
  ['project', /^(?:projects?|heavylifts?|oog|outofgauge){1,2}$/],
];

export function readCargoType(cell: string): CargoType | null {
  const word = cell.toLowerCase().replace(/cargo|[^\p{L}\d]/gu, '');
  return SPELLINGS.find(([, spelling]) => spelling.test(word))?.[0] ?? null;
}
