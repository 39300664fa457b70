import { readCargoType } from './cargo-type';
import { isBlank } from './cells';
import { isUsualHeading, meaningsOf, type Field, type Meaning } from './headings';
import { readUnit } from './units';
import { resemblesVehicleNumber } from './vehicle-number';

export interface Column extends Meaning {
  index: number;
  heading: string;
}

/** The columns that a header names. Each field's columns are in the order they are read. */
export interface Layout {
  columns: Partial<Record<Field, Column[]>>;
  /** Cells in the header row, empty ones included. */
  width: number;
  /** Rows that the header takes up. */
  height: 1 | 2;
}

/** A row under a header. */
export interface TableRow {
  row: number;
  cells: string[];
  layout: Layout;
}

export const DESCRIBING_FIELDS: Field[] = ['description', 'make', 'model', 'mark', 'containerNo'];
const SAMPLE_ROWS = 30;
// A number, a serial such as a VIN, or a spreadsheet error.
const DATA_CELL = /^[\d.,]+$|\S\d{4}$|^#(?:N\/A|[A-Z]+[!?])$/;

export function columnsOf(layout: Layout, ...fields: Field[]): Column[] {
  return fields.flatMap((field) => layout.columns[field] ?? []);
}

/** The first of the field's cells that says something, or the empty string. */
export function cellOf({ cells, layout }: TableRow, field: Field): string {
  for (const { index } of layout.columns[field] ?? []) {
    const cell = cells[index];
    if (cell && !isBlank(cell)) return cell;
  }
  return '';
}

/** The header of one or two rows that starts at `rows[at]`, if there is one. */
export function headerAt(rows: string[][], at: number): Layout | null {
  if (!couldBeHeadings(rows[at] ?? [])) return null;
  const { single, double } = candidatesAt(rows, at);
  if (single) return double ?? single;
  // A title straight above a two-row header must not pair up with its upper row.
  return double && !candidatesAt(rows, at + 1).double ? double : null;
}

function candidatesAt(rows: string[][], at: number): Record<'single' | 'double', Layout | null> {
  const [top = [], bottom = []] = [rows[at], rows[at + 1]];
  const below = (height: number): string[][] => rows.slice(at + height, at + height + SAMPLE_ROWS);
  const single = layoutOf(top, below(1), 1);
  const joined = couldBeHeadings(bottom) ? joinHeadings(top, bottom, single !== null) : null;
  return { single, double: joined && layoutOf(joined, below(2), 2) };
}

function couldBeHeadings(cells: string[]): boolean {
  return !cells.some((cell) => DATA_CELL.test(cell)) && cells.some(Boolean);
}

/** Null unless most of the lower row is headings or units, so that a cargo row is never swallowed. */
function joinHeadings(top: string[], bottom: string[], topIsHeader: boolean): string[] | null {
  let group = '';
  let understood = 0;
  const headings = Array.from({ length: Math.max(top.length, bottom.length) }, (_, index) => {
    const [upper = '', lower = ''] = [top[index], bottom[index]];
    // A merged cell is saved as its text followed by empty cells.
    group = upper || group;
    if (!lower) return upper;

    const stacked = isUsualHeading(`${group} ${lower}`);
    // "Vehicle" and "Bundles" are headings, but are more often what a cargo row says.
    const standsAlone = isUsualHeading(lower) && !readCargoType(lower) && readUnit(lower)?.kind !== 'count';
    if (stacked || standsAlone) understood += 1;
    if (stacked) return `${group} ${lower}`.trim();
    return isUsualHeading(lower) || !topIsHeader ? lower : upper;
  });
  return understood * 2 > bottom.filter(Boolean).length ? headings : null;
}

function layoutOf(headings: string[], below: string[][], height: Layout['height']): Layout | null {
  const cellsUnder = (index: number): string[] =>
    below.map((cells) => cells[index] ?? '').filter((cell) => !isBlank(cell));
  const meanings = headings.map(meaningsOf);
  const isDescribed = meanings.some(([best]) => best?.field === 'description' || best?.field === 'model');
  const found = headings.flatMap((heading, index) => {
    const meaning = meanings[index]?.find(
      (each, _, all) => !each.provenBy || isBorneOut(each, isDescribed ? [] : all, cellsUnder(index)),
    );
    return meaning ? { ...meaning, index, heading } : [];
  });

  const layout: Layout = { columns: {}, width: headings.length, height };
  for (const column of found.sort((a, b) => a.rank - b.rank)) {
    (layout.columns[column.field] ??= []).push(column);
  }

  // "Chassis numbers" alone may be a title, so it needs a number straight below it.
  const namesVehicles = columnsOf(layout, 'vin').some(
    ({ index }) => found.length > 1 || resemblesVehicleNumber(cellsUnder(index)[0] ?? ''),
  );
  const goodsColumns = [DESCRIBING_FIELDS, ['cargoType'], ['quantity', 'weight']] satisfies Field[][];
  const namesGoods = goodsColumns.filter((fields) => columnsOf(layout, ...fields).length > 0).length >= 2;
  return namesVehicles || namesGoods ? layout : null;
}

/** A column may be empty at first, as "Pkgs" is beside vehicles. Only a VIN column needs positive proof. */
function isBorneOut({ field, provenBy }: Meaning, rivals: Meaning[], cells: string[]): boolean {
  if (cells.length === 0) return field !== 'vin';
  const proofs = cells.filter((cell) => provenBy?.(cell)).length;
  // One row of "Trucks" among the goods under "Cargo" does not make it the column of cargo types.
  const needsMost = field === 'cargoType' && rivals.some((rival) => rival.field === 'description');
  return needsMost ? proofs * 2 > cells.length : proofs > 0;
}
