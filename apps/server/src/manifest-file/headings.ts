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

const QTY = '(?:qty|qnty|qte|quant?|quantity|quantities|quantite|count|menge|anzahl)';
const PACKAGE = '(?:pkg|pkge|pack|package)';
const PACKAGES = `(?:${PACKAGE}s|colli|bundles|bdls|bags|bales|boxes|cartons|ctns|cases|crates|coils|pallets|plts|skids|drums|reels|rolls)`;
const PIECES = '(?:units|pcs|pces|pieces|items|vehicles|cars)';
const STATED =
  '(?:total|tot|ttl|exp(?:ected)?|outer|manifest(?:ed)?|declared|booked|planned|shipped|cargo|bl)?';
const WEIGHT = '(?:weight|wt|wgt|wght|mass|gewicht)';
const CHASSIS =
  '(?:vins?|chass?iss?|frame|fahrgestell|vehicleid(?:ent(?:ification)?)?(?=no|$))(?:no|code|id)?';
const VEHICLE = '(?:vehicle|veh|car)';
const DESCRIPTION = '(?:descriptions?|descr?|particulars)';

const isFigure = (cell: string): boolean => readFigure(cell) !== null;
const isItemLabel = (cell: string): boolean => isLineNumber(cell) || /^[A-Z]$|^[A-Z]{3}-\d{1,4}$/.test(cell);
const isCargoType = (cell: string): boolean => readCargoType(cell) !== null;
const counted = (things: string): string => `${STATED}(?:(?:no|${QTY})(?:of|in)?${things}+|${things}${QTY})`;

type Spelling = [Field, string, Meaning['provenBy']?];

/** Patterns are matched against a heading's words run together, best first. */
const SPELLINGS: Spelling[] = [
  [
    'vin',
    `(?:${VEHICLE}|unit|full|serial(?:no)?)?${CHASSIS}(?:(?:or|and)?(?:${CHASSIS}|serial(?:no)?)){0,2}`,
  ],
  ['lineNo', '(?:manifest|cargo)?(?:line|ln|lineitem)(?:no|id|ref)'],
  // Beside "Line", an "Item No" is the shipper's article number.
  ['lineNo', '(?:manifest|cargo)?line|ln|lineitem', isItemLabel],
  ['lineNo', '(?:manifest|cargo)?(?:item|itm|seq|sequence)no|seq|sequence|(?:srl?|sl|s|ser|lfd)no'],
  // "Pos" may also be the stowage position.
  ['lineNo', 'pos(?:no)?|no', isLineNumber],
  ['lineNo', '(?:manifest|cargo)?(?:item|itm)', isItemLabel],
  ['lineNo', 'li|srl?|sl|sn|ser|index|(?:row|serial|position|entry)(?:no)?', isLineNumber],
  [
    'billOfLading',
    '(?:house|master|ocean|h|m)?(?:bl|bol|bsl|blading|bills?oflading|(?:sea)?waybill)(?:no|ref)?',
  ],
  ['cargoType', 'cargo(?:type|category|class|kind)|(?:type|kind|category)ofcargo|ladungsart'],
  ['cargoType', '(?:commodity|goods|freight|load)?(?:type|category|class|kind)|mode|cargo', isCargoType],
  ['cargoType', '(?:type|kind)ofgoods', isCargoType],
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
    `(?:cargo|goods|item|commodity|product|material|${VEHICLE}|unit)?${DESCRIPTION}(?:of(?:goods|cargo))?`,
  ],
  [
    'description',
    '(?:cargo|goods|commodity|product|item)(?:name|details)|(?:name|nature|kind|type)of(?:goods|cargo|commodity)|saidtocontain',
  ],
  [
    'description',
    'goods|commodity|commodities|merchandise|cargo|product|material|contents|(?:waren)?(?:bezeichnung|beschreibung)|designation',
  ],
  ['make', `${VEHICLE}?(?:maker?|brand|manufacturer|mfr|mfg|oem|marke|marque)(?:name)?`],
  [
    'model',
    `(?:${VEHICLE}|year)?(?:(?:maker?|brand)(?:and)?)?modell?(?:and)?(?:name|type|variant|trim|${DESCRIPTION})?|make(?:and)?type`,
  ],
  ['model', `${VEHICLE}(?:name|details)|nameof${VEHICLE}|${VEHICLE}?type`],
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
  ['description', 'items?|vehicle|articles?|details'],
];

/** These rank last, so that a column with a usual heading is read before them. */
const LOOSE_SPELLINGS: Spelling[] = [
  [
    'vin',
    '(?!.*list).*(?:vin|chassis|frame|serial|ident).*|(?:unit|vehicle|cargo|body|chs?|c)(?:id|no)',
    isVin,
  ],
  [
    'description',
    '(?!.*(?:colou?r|damage|condition|status|trim|option|engine|location)).{0,20}description.{0,30}',
  ],
  [
    'quantity',
    `(?:load(?:ing|ed)?|order(?:ed)?|invoiced?|ship(?:ping|ment)?)${QTY}|${QTY}(?:to(?:be)?)?(?:load|discharge|order)(?:e?d)?`,
  ],
  ['quantity', '(?:noof)?lifts', isFigure],
];

const USUAL_HEADING = new RegExp(`^(?:${SPELLINGS.map(([, spelling]) => spelling).join('|')})$`);
const PATTERNS = [...SPELLINGS, ...LOOSE_SPELLINGS].map(([field, spelling, provenBy], rank) => ({
  pattern: new RegExp(`^(?:${spelling})$`),
  meaning: { field, rank, provenBy },
}));

const ONLY_STATED = new RegExp(`^${STATED}$`);
const LONGEST_HEADING = 80;
// "Pcs/Bundle" and "kg per unit" are rates, not the line's own figure.
const RATE = /(?:\/|\bper) ?(?:unit|pc|piece|pkg|package|bundle|bdl|bag|bale|carton|ctn|case|box|pallet)\b/i;
const UNIT_OF_QUANTITY = /^(?:qty|quantity|weight)[ ._]*(?:unit|uom)$/i;

/** What a column heading can mean, best first. Empty for a column that the tally has no use for. */
export function meaningsOf(heading: string): Meaning[] {
  if (heading === '' || heading.length > LONGEST_HEADING || RATE.test(heading)) return [];
  if (UNIT_OF_QUANTITY.test(heading)) return meaningsOf('unit');
  // "No." numbers the rows, but "Nos" counts pieces.
  if (/^nos\.?$/i.test(heading)) return meaningsOf('pieces');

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
  // A bare "KGS", "B/L Tonnes" or "Total M3" names its column by the unit alone.
  if (ONLY_STATED.test(key) && kinds.some(Boolean)) return kinds.includes('mass') ? 'weight' : 'volume';
  return key;
}
