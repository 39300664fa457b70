import { isVin } from '@port-tally/domain';
import { readCargoType } from './cargo-type';
import { isLineNumber, wordsOf } from './cells';
import { readFigure } from './figures';
import { readUnit, type Unit } from './units';

export type Field =
  | 'lineNo'
  | 'cargoType'
  | 'vin'
  | 'containerNo'
  | 'mark'
  | 'billOfLading'
  | 'port'
  | 'description'
  | 'make'
  | 'model'
  | 'quantity'
  | 'unit'
  | 'weight'
  /** Volumes, sizes and prices: never imported, but they show the file's decimal mark. */
  | 'measure';

/** One thing that a heading can mean. */
export interface Meaning {
  field: Field;
  /** Of two columns for one field, the lower rank is read first. */
  rank: number;
  unit: Unit | null;
  /** For a heading such as "Item" or "Type": this meaning holds only if a cell below passes. */
  provenBy?: (cell: string) => boolean;
}

const QTY = '(?:qty|qnty|qte|quantity|quantities|quantite|count|menge|anzahl)';
const PACKAGE = '(?:pkg|pkge|pack|package)';
const PACKAGES = `(?:${PACKAGE}s|colli|bundles|bdls|bags|bales|cartons|ctns|cases|crates|coils|pallets|drums|rolls)`;
const PIECES = '(?:units|pcs|pieces|items|vehicles|cars)';
const STATED = '(?:total|ttl|expected|manifest(?:ed)?|declared|booked|planned|shipped|cargo|bl)?';
const WEIGHT = '(?:weight|wt|wgt|wght|mass|gewicht)';
const CHASSIS =
  '(?:vins?|chass?iss?|frame|fahrgestell|vehicleid(?:ent(?:ification)?)?(?=no|$))(?:no|code|id)?';
const DESCRIPTION = '(?:descriptions?|descr?|particulars)';

const isFigure = (cell: string): boolean => readFigure(cell) !== null;
const isCargoType = (cell: string): boolean => readCargoType(cell) !== null;
const counted = (things: string): string => `${STATED}(?:(?:no|${QTY})(?:of|in)?${things}+|${things}${QTY})`;

type Spelling = [Field, string, Meaning['provenBy']?];

/** Patterns are matched against a heading's words run together, best first. */
const SPELLINGS: Spelling[] = [
  [
    'vin',
    `(?:vehicle|car|unit|full|serial(?:no)?)?${CHASSIS}(?:(?:or|and)?(?:${CHASSIS}|serial(?:no)?)){0,2}`,
  ],
  [
    'lineNo',
    '(?:manifest)?(?:line|ln|lineitem|item|pos|seq|sequence)no|pos|seq|sequence|(?:sr|sl|s|ser|lfd)no',
  ],
  [
    'lineNo',
    'no|(?:manifest)?line|ln|lineitem|item|sr|sl|sn|row(?:no)?|serial(?:no)?|position',
    isLineNumber,
  ],
  [
    'billOfLading',
    '(?:house|master|ocean|h|m)?(?:bl|bol|bsl|blading|bills?oflading|(?:sea)?waybill)(?:no|ref)?',
  ],
  ['cargoType', 'cargo(?:type|category|class|kind)|(?:type|kind|category)ofcargo|ladungsart'],
  ['cargoType', '(?:commodity|goods|freight|load)?(?:type|category|class|kind)|mode|cargo', isCargoType],
  ['containerNo', '(?:container|cntr|ctnr|cont)(?:no|id)?'],
  ['mark', '(?:shipping|cargo|case)?(?:marks?|markings?|mks)(?:and)?(?:no)?'],
  ['mark', `(?:coil|case|crate|bundle|tag|${PACKAGE})(?:no|id)`],
  [
    'port',
    'pod|portof(?:disch(?:arge|arging)?|unloading)|(?:d|dis|disch|discharge|discharging|unloading)port',
  ],
  ['port', '(?:portof|final)?dest(?:ination)?(?:port)?|discharge|port'],
  [
    'description',
    `(?:cargo|goods|item|commodity|product|material|vehicle|unit)?${DESCRIPTION}(?:of(?:goods|cargo))?`,
  ],
  [
    'description',
    '(?:cargo|goods|commodity|product|item)(?:name|details)|(?:name|nature)of(?:goods|cargo|commodity)',
  ],
  [
    'description',
    'goods|commodity|cargo|product|material|contents|(?:waren)?(?:bezeichnung|beschreibung)|designation',
  ],
  ['make', '(?:vehicle|car)?(?:maker?|brand|manufacturer|mfr|marke|marque)(?:name)?'],
  [
    'model',
    '(?:vehicle|car|year)?(?:(?:maker?|brand)(?:and)?)?modell?(?:name|type|description)?|make(?:and)?type',
  ],
  // The quay counts packages, not the pieces inside them.
  ['quantity', `${counted(`(?:${PACKAGES}|${PACKAGE})`)}|${PACKAGES}no|no(?:and)?(?:kind|type)of${PACKAGES}`],
  ['quantity', `${STATED}(?:${PACKAGES}|${PACKAGE})`, isFigure],
  ['quantity', `${STATED}${QTY}${STATED}|${counted(`(?:${PIECES}|${PACKAGES}|unit|piece|or)`)}`],
  ['quantity', `${STATED}${PIECES}`, isFigure],
  ['unit', `units?|uom|um|units?ofmeasure(?:ment)?|einheit|${WEIGHT}uom`],
  ['unit', `(?:packing|packaging|${PACKAGE}s?)(?:type|kind|unit)?|(?:kind|type)of(?:packing|${PACKAGE}s?)`],
  ['weight', `${STATED}(?:(?:nett?o?|n)${WEIGHT}|${WEIGHT}net|nett?o?|nw)`],
  ['weight', `${STATED}(?:(?:gross|brutto|gr|g)?${WEIGHT}(?:gross)?|gross|brutto|gw)`],
  [
    'measure',
    `(?:total|unit)?(?:volume|vol|meas|measurements?|length|width|height|[lwh]|price|value|${WEIGHT})(?:m|cm|mm)?`,
  ],
  ['description', 'items?|vehicle|article|details'],
];

/** These rank last, so that a column with a usual heading is read before them. */
const LOOSE_SPELLINGS: Spelling[] = [
  ['vin', '(?!.*list).*(?:vin|chassis|frame|serial|ident).*|(?:unit|vehicle|cargo)(?:id|no)', isVin],
  ['description', '.{0,20}description.{0,30}'],
  [
    'quantity',
    `(?:load(?:ing|ed)?|order(?:ed)?|invoiced?|ship(?:ping|ment)?)${QTY}|${QTY}to(?:load|discharge)`,
  ],
];

const USUAL_HEADING = new RegExp(`^(?:${SPELLINGS.map(([, spelling]) => spelling).join('|')})$`);
const PATTERNS = [...SPELLINGS, ...LOOSE_SPELLINGS].map(([field, spelling, provenBy], rank) => ({
  pattern: new RegExp(`^(?:${spelling})$`),
  meaning: { field, rank, provenBy },
}));

const LONGEST_HEADING = 80;
// "Pcs/Bundle" and "kg per unit" are rates, not the line's own figure.
const RATE = /(?:\/|\bper) ?(?:unit|pc|piece|pkg|package|bundle|bdl|bag|bale|carton|ctn|case|box|pallet)\b/i;
const UNIT_OF_QUANTITY = /^(?:qty|quantity|weight)[ ._]*(?:unit|uom)$/i;

/** What a column heading can mean, best first. Empty for a column that the tally has no use for. */
export function meaningsOf(heading: string): Meaning[] {
  if (heading === '' || heading.length > LONGEST_HEADING || RATE.test(heading)) return [];
  if (UNIT_OF_QUANTITY.test(heading)) return meaningsOf('unit');

  const [unit = null, otherUnit] = new Set(wordsOf(heading).flatMap((word) => readUnit(word) ?? []));
  const withoutBrackets = heading.replace(/[([][^)\]]*[)\]]/g, ' ');
  // The last readings are for headings in two languages, such as "Menge / Qty".
  const readings = new Set([heading, withoutBrackets, ...withoutBrackets.split(/(?<!\b\w)\//)]);
  return [...readings]
    .map(keyOf)
    .flatMap((key) => PATTERNS.filter(({ pattern }) => pattern.test(key)))
    .map(({ meaning }) => ({ ...meaning, unit: otherUnit ? null : unit }));
}

/** True only when every word belongs to a usual heading. */
export function isUsualHeading(heading: string): boolean {
  return heading.length <= LONGEST_HEADING && USUAL_HEADING.test(keyOf(heading));
}

function keyOf(heading: string): string {
  const words = wordsOf(heading);
  const kinds = words.map((word) => readUnit(word)?.kind);
  const key = words
    .filter((word, at) => word !== 'in' && kinds[at] !== 'mass' && kinds[at] !== 'volume')
    .join('');
  // A bare "KGS" or "Total M3" names its column by the unit alone.
  if (/^(?:total)?$/.test(key) && kinds.some(Boolean)) return kinds.includes('mass') ? 'weight' : 'volume';
  return key;
}
