import type { CargoType } from '@port-tally/domain';

const SPELLINGS: [CargoType, RegExp][] = [
  [
    'vehicle',
    /^(?:new|used|motor|passenger|roro)?(?:vehicle|veh|car|auto|automobile|truck|van|bus|suv|roro(?:unit)?|rolling(?:stock|unit)?|high(?:and)?heavy|hh)s?$/,
  ],
  ['bulk', /^(?:dry|liquid|solid|in)?(?:bulk|blk)(?:dry|liquid)?$|^(?:schütt|massen)gut$/],
  [
    'breakbulk',
    /^(?:(?:b|brk|break|neo)(?:bulk|blk)|bbk?|generals?|gen|gc|conventional|bagged|containers?|stückgut)$/,
  ],
  ['project', /^(?:projects?|proj|prj|heavylifts?|hl|oog|outofgauge){1,2}$/],
];

// As in "Vehicle (used)" and "Bulk - grain".
const QUALIFIER = /(?:\(| [-–] ).*/;

export function readCargoType(cell: string): CargoType | null {
  return typeNamed(cell) ?? typeNamed(cell.replace(QUALIFIER, ''));
}

function typeNamed(text: string): CargoType | null {
  const word = text.toLowerCase().replace(/cargo|[^\p{L}\d]/gu, '');
  return SPELLINGS.find(([, spelling]) => spelling.test(word))?.[0] ?? null;
}
