export type Unit = { kind: 'mass'; kg: number } | { kind: 'count' } | { kind: 'volume' };

const PACKINGS =
  'unit pc pce piece ea each pkg pkge pk pack package colli coll stk stück set lot item bag bigbag sack fibc ' +
  'bale bdl bdle bndl bundle box boxe carton ctn case cs crate crt coil drum pallet plt reel roll skid sling ' +
  'lift plate sheet slab pipe log block container vehicle car vin';

const SPELLINGS: [Unit, string][] = [
  [{ kind: 'mass', kg: 1 }, 'kg kgm kilo kilogram kilogramme'],
  [{ kind: 'mass', kg: 1000 }, 't mt wmt tne ton tonne mton metricton metrictonne tonnage'],
  [{ kind: 'mass', kg: 0.45359237 }, 'lb pound'],
  [{ kind: 'mass', kg: 907.18474 }, 'shortton'],
  [{ kind: 'mass', kg: 1016.0469088 }, 'longton'],
  [{ kind: 'volume' }, 'm3 m³ cbm cft bbl litre liter ltr'],
  [{ kind: 'count' }, PACKINGS],
];

const UNITS = new Map(
  SPELLINGS.flatMap(([unit, spellings]) => spellings.split(' ').map((word) => [word, unit] as const)),
);

// Listed, because another word before the packing may change the number, as "dozen" does.
const PACKING_PREFIX = /^(?:x )?(?:(?:wood(?:en)?|steel|plastic|paper|jumbo|loose) )?/;

export function readUnit(text: string): Unit | null {
  if (text === '') return null;
  const word = text
    .toLowerCase()
    .replace(PACKING_PREFIX, '')
    .replace(/[ ./()[\]]/g, '');
  return UNITS.get(word) ?? UNITS.get(word.replace(/s$/, '')) ?? null;
}
