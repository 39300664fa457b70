import { readCargoType } from './cargo-type';
import { isBlank, isLineNumber, wordsOf } from './cells';
import { readFigure } from './figures';
import { cellOf, columnsOf, DESCRIBING_FIELDS, type TableRow } from './layout';
import { readUnit } from './units';
import { resemblesVehicleNumber } from './vehicle-number';

export type RowKind =
  | 'cargo'
  | 'total'
  /** A total if its figure adds up, otherwise cargo. Either way the manager is told. */
  | 'total-or-cargo'
  /** A title, section heading, page heading or footer. */
  | 'caption'
  /** Probably a caption, but it stands where cargo would, so it is not skipped in silence. */
  | 'stray-text';

const TOTAL_WORD = '(?:sub|grand|g)?totals?|tot|ttl|sum|(?:zwischen|gesamt)?summe|gesamt|totaal|totale';
const CARRIED = '(?:carried|brought) (?:forward|fwd|over)|^[bc]/f(?:wd)?';
const UNIT_COUNT = '^(?:no\\.?|number) of (?:units|vehicles|cars|packages|pkgs|pieces)';
// Not when it begins a code, such as the B/L number TTL-0042.
const MENTIONS_TOTAL = new RegExp(`\\b(?:${TOTAL_WORD}|${CARRIED}|${UNIT_COUNT})\\b(?![-/]\\w)`, 'i');
const TOTAL_LABEL_WORD = new RegExp(
  `^(?:${TOTAL_WORD}|sub|grand|g|carried|brought|forward|fwd|over|[bc]f?|page|port|pod|bl|hold|hatch|deck|all|this|in|of|no|cargo|qty|quantity|gross|net|weight|lines?|manifest(?:ed)?|list|shipment|voyage|vessel|load(?:ed)?|shipped|discharged?|on|board|to|for|count|\\d+)$`,
);
const SURELY_TOTAL =
  /^(?:(?:sub|grand)[ -]?total|totals? ?(?:[:(-]|for\b|pod\b|port\b|b\/?l\b))|(?::|total)$/i;

const KEY_FIELDS = ['lineNo', 'billOfLading', 'vin'] as const;

const CAPTION_WORD =
  '(?:page|continued|remarks?|notes?|n\\.?b|end of|printed|(?:prepared|checked|approved|issued|signed) by|signed|signature|master|chief officer|agent|vessel|m/?v|voy|voyage|date|pol|pod|port of \\w+|discharge port|b/?l no|e\\.? ?& ?o\\.?e)';
// Only as a whole cell, since "Deck boards" and "Carrier bags" are cargo.
const LABEL_WORD =
  '(?:for (?:the )?)?(?:shipper|consignee|carrier|stevedores?|terminal)|destination|booking(?: no)?|deck|hold|hatch|generated|place and date';
const LABEL = new RegExp(`^(?:${CAPTION_WORD}|${LABEL_WORD})\\.?$|:$`, 'i');
const MEASURE_LABEL = /^(?:total )?(?:gross |nett? )?(?:weight|wt\.?|volume|measurement)(?: ?\(\w+\))? ?:?$/i;
const CAPTION_START = new RegExp(`^\\W{0,9}${CAPTION_WORD}\\b|^[\\p{L} ./]{2,30}:`, 'iu');
const STOWAGE = /^(?:hold|hatch|deck) (?:no\.? ?)?\d/i;
const PAGE_NUMBER = /\bpage:? \d/i;

export function isCaption(cell: string): boolean {
  return CAPTION_START.test(cell) || STOWAGE.test(cell) || PAGE_NUMBER.test(cell);
}

/** Says what a row with no sound VIN is. Doubt goes to `cargo`, where a fault is reported and never lost. */
export function kindOf(row: TableRow, next: TableRow): RowKind {
  const filled = row.cells.filter((cell) => !isBlank(cell) && /[\p{L}\d#]/u.test(cell));
  const [first] = filled;
  if (first === undefined) return 'caption';
  if (MEASURE_LABEL.test(first) || filled.some((cell) => /^page:?$/i.test(cell))) return 'caption';
  const described = DESCRIBING_FIELDS.map((field) => cellOf(row, field)).filter(Boolean);
  const label = filled.find((cell) => MENTIONS_TOTAL.test(cell));
  const total = label === undefined ? null : kindOfTotal(row, label, described);
  if (total) return total;

  const vin = cellOf(row, 'vin');
  // A van called Master with a mistyped VIN is not the master's signature.
  const isDescribedVehicle = described.length > 1 && vin.length > 10 && resemblesVehicleNumber(vin);
  if (isDescribedVehicle && !filled.some((cell) => cell.includes(':'))) return 'cargo';
  if (LABEL.test(first)) {
    if (described.length === 0 || !hasFigure(row)) return 'caption';
    if (!described.includes(first)) return 'stray-text';
  }

  if (resemblesVehicleNumber(vin) && (first === vin || !isCaption(first))) return 'cargo';
  const lineNo = cellOf(row, 'lineNo');
  if (described.length === 0 && !isLineNumber(lineNo) && filled.every(readFigure)) return 'total-or-cargo';
  if (filled.length === 1) return kindOfLoneCell(first, described.length > 0 || vin !== '');
  if (hasFigure(row)) return 'cargo';
  // "2 Steel products" heads the items 2.1, 2.2 and so on.
  if (isLineNumber(lineNo)) return cellOf(next, 'lineNo').startsWith(`${lineNo}.`) ? 'stray-text' : 'cargo';

  if (isCaption(first) || filled.some((cell) => PAGE_NUMBER.test(cell))) {
    return described.includes(first) && !first.includes(':') ? 'stray-text' : 'caption';
  }
  const saysSomething = described.length > 0 || vin || cellOf(row, 'quantity') || cellOf(row, 'cargoType');
  // Words where the line number belongs are a signature block or the like.
  return saysSomething && !/^\D+$/.test(lineNo) ? 'cargo' : 'stray-text';
}

/** Nothing on the row numbers, identifies, classes or counts any cargo. */
export function isOnlyWords(row: TableRow): boolean {
  const isIdentified = isLineNumber(cellOf(row, 'lineNo')) || resemblesVehicleNumber(cellOf(row, 'vin'));
  return !isIdentified && !hasFigure(row) && !readCargoType(cellOf(row, 'cargoType'));
}

function hasFigure(row: TableRow): boolean {
  return Boolean(readFigure(cellOf(row, 'quantity')) ?? readFigure(cellOf(row, 'weight')));
}

function kindOfLoneCell(cell: string, inCargoColumn: boolean): RowKind {
  if (isCaption(cell) && (!inCargoColumn || /[:\d]/.test(cell))) return 'caption';
  // A row pasted in with another delimiter arrives as one cell.
  if (/^[^,;|]*([,;|])(?! ).*\1/.test(cell)) return 'cargo';
  return inCargoColumn || /\d \S+ .*\d/.test(cell.slice(0, 200)) ? 'stray-text' : 'caption';
}

/** Null when the word is only part of a cargo row, as in "Total station" or a shipper named Total. */
function kindOfTotal(row: TableRow, label: string, described: string[]): RowKind | null {
  const numbered = isLineNumber(cellOf(row, 'lineNo'));
  const inKeyColumn = KEY_FIELDS.some((field) => cellOf(row, field) === label);
  const namesGoods = described.some((cell) => !MENTIONS_TOTAL.test(cell) && !readFigure(cell));
  if (inKeyColumn) return namesGoods ? 'total-or-cargo' : 'total';
  if (namesGoods || resemblesVehicleNumber(cellOf(row, 'vin'))) return null;

  const onlyLabel = wordsOf(label).every((word) => TOTAL_LABEL_WORD.test(word) || readUnit(word));
  if (onlyLabel || (SURELY_TOTAL.test(label) && !numbered)) return numbered ? 'total-or-cargo' : 'total';
  if (numbered || readCargoType(cellOf(row, 'cargoType'))) return null;
  if (!described.some((cell) => MENTIONS_TOTAL.test(cell))) return 'total';
  if (!hasFigure(row)) return cellOf(row, 'quantity') ? null : 'total';
  if (cellOf(row, 'billOfLading')) return null;
  // Where cargo has a number or a type, a row with neither is a total even if its figure is wrong.
  return columnsOf(row.layout, 'lineNo', 'cargoType').length > 0 ? 'total' : 'total-or-cargo';
}
