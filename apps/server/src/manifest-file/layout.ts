import { isBlank } from './cells';
import { meaningsOf, type Field, type Meaning } from './headings';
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
  const [top = [], bottom = []] = [rows[at], rows[at + 1]];
  if (!couldBeHeadings(top)) return null;

  const below = (height: number): string[][] => rows.slice(at + height, at + height + SAMPLE_ROWS);
  const single = layoutOf(top, below(1), 1);
  const joined = couldBeHeadings(bottom) ? joinHeadings(top, bottom, single !== null) : null;
  return (joined && layoutOf(joined, below(2), 2)) ?? single;
}

function couldBeHeadings(cells: string[]): boolean {
  return !cells.some((cell) => /^[\d.,]+$|\d{4}$/.test(cell)) && cells.some(Boolean);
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

    const heading = [`${group} ${lower}`, lower].find((reading) => meaningsOf(reading).length > 0);
    if (heading || readUnit(lower) || /^(?:[cm]?m|no\.?)$/i.test(lower)) understood += 1;
    return heading ?? (topIsHeader ? upper : lower);
  });
  return understood * 2 > bottom.filter(Boolean).length ? headings : null;
}

function layoutOf(headings: string[], below: string[][], height: Layout['height']): Layout | null {
  const cellsUnder = (index: number): string[] => below.map((cells) => cells[index] ?? '');
  const found = headings.flatMap((heading, index) => {
    const meaning = meaningsOf(heading).find(({ provenBy }) => !provenBy || cellsUnder(index).some(provenBy));
    return meaning ? { ...meaning, index, heading } : [];
  });

  const layout: Layout = { columns: {}, width: headings.length, height };
  for (const column of found.sort((a, b) => a.rank - b.rank))
    (layout.columns[column.field] ??= []).push(column);

  const has = (...fields: Field[]): boolean => columnsOf(layout, ...fields).length > 0;
  // "Chassis numbers" alone may be a title, so it needs a number straight below it.
  const namesVehicles = columnsOf(layout, 'vin').some(
    ({ index }) => found.length > 1 || resemblesVehicleNumber(cellsUnder(index).find(Boolean) ?? ''),
  );
  const namesGoods = has(...DESCRIBING_FIELDS, 'cargoType') && has('quantity', 'weight');
  return namesVehicles || namesGoods ? layout : null;
}
