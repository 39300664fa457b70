import { isVin } from '@port-tally/domain';
import { meaningsOf } from './headings';
import { cellOf, columnsOf, headerAt, type Layout, type TableRow } from './layout';
import { MAX_TITLE_ROWS } from './limits';
import { quotedRow, type Findings, type ManifestFileLine } from './result';
import { isCaption, isOnlyWords, kindOf, type RowKind } from './row-kind';
import { isVehicleNumber } from './vehicle-number';

/** What titles and section headings have said about the rows below them. */
type Section = Pick<ManifestFileLine, 'port' | 'billOfLading'>;

export interface Entry extends TableRow {
  kind: Exclude<RowKind, 'caption' | 'stray-text'>;
  /** A new object wherever a heading or header starts a new group of rows. */
  section: Section;
}

const NO_HEADER = `No header row was found in the first ${MAX_TITLE_ROWS} rows. One row must name the columns: VIN or Chassis No for vehicles, or Description and Quantity for other cargo.`;

const IDENTIFYING_FIELDS = ['vin', 'description', 'mark', 'containerNo'] as const;
const SUMMARY = /^(?:\w+ )?(?:summary|recap|recapitulation)(?: (?:by|per|of) [\w /]+)?:?$/i;
const TITLE_TOTAL =
  /^(?:(?:grand )?total|no\.? of|number of)\b.{0,20}\b(?:units|vehicles|cars|pkgs|packages)\b/i;

/** Picks the cargo and total rows out of a sheet, each with the header and section that it stands under. */
export function readTable(rows: string[][], findings: Findings): Entry[] {
  const start = rows.slice(0, MAX_TITLE_ROWS + 1).findIndex((_, index) => headerAt(rows, index));
  const layout = headerAt(rows, start);
  if (!layout) {
    const isEmpty = !rows.some((cells) => cells.some(Boolean));
    findings.errors.push({ row: 1, message: isEmpty ? 'The file is empty.' : NO_HEADER });
    return [];
  }

  const table = new Table(layout, findings);
  for (const [index, cells] of rows.slice(0, start).entries()) table.takeTitle(index + 1, cells);
  for (let index = start; index < rows.length;) {
    const cells = rows[index] ?? [];
    const header = headerAt(rows, index);
    if (header) table.takeHeader(index + 1, header, cells);
    else if (cells.some(Boolean)) table.takeRow(index + 1, cells, rows[index + 1] ?? []);
    index += header?.height ?? 1;
  }
  return table.finish();
}

class Table {
  private readonly entries: Entry[] = [];
  private readonly titleTotals: Entry[] = [];
  /** Printed lists repeat their titles on every page. */
  private readonly titles = new Set<string>();
  private section: Section = { port: null, billOfLading: null };
  /** A summary counts the same cargo again, by make or by port. */
  private inSummary = false;

  constructor(
    private layout: Layout,
    private readonly findings: Findings,
  ) {}

  takeTitle(row: number, cells: string[]): void {
    this.titles.add(cells.join(''));
    this.section = sectionAfter(cells, this.section);
    if (cells.some(isVin) && !cells.some(isCaption)) {
      this.findings.errors.push({ row, message: 'This vehicle stands above the header row.' });
    }
    const total = totalInTitle(cells);
    if (total) {
      // A title does not stand in the table's columns.
      const layout = { ...this.layout, columns: {} };
      this.titleTotals.push({ row, cells: [total], layout, kind: 'total', section: this.section });
    }
  }

  takeHeader(row: number, header: Layout, topRow: string[]): void {
    // The upper row of two may really be a title or a section heading.
    const isShort = header.height === 2 && topRow.filter(Boolean).length <= 2;
    const isHeading = isShort || (header.height === 2 && topRow.some((cell) => cell.includes(':')));
    if (isHeading && this.entries.length === 0) this.takeTitle(row, topRow);
    this.section = sectionAfter(isHeading ? topRow : [], this.section);

    const identifies = (layout: Layout): boolean => columnsOf(layout, ...IDENTIFYING_FIELDS).length > 0;
    const isPoorer = Object.keys(header.columns).length < Object.keys(this.layout.columns).length;
    const sumsUp = this.inSummary || (identifies(this.layout) && !identifies(header));
    this.inSummary = this.entries.length > 0 && isPoorer && sumsUp;
    if (!this.inSummary) this.layout = header;
  }

  takeRow(row: number, cells: string[], nextCells: string[]): void {
    const { layout, section } = this;
    const kind = this.kindOf({ row, cells, layout }, nextCells);
    if (kind === 'stray-text') {
      const role = this.inSummary ? 'part of a summary' : 'a heading or a note';
      this.findings.warnings.push({ row, message: `${quotedRow(cells)} was skipped as ${role}.` });
    }
    if (kind === 'caption' || kind === 'stray-text') this.section = sectionAfter(cells, section);
    else this.entries.push({ row, cells, layout, kind, section });
  }

  /** Words below the closing total are a footer. A total in the titles is checked last, against every line. */
  finish(): Entry[] {
    const last = this.entries.findLastIndex((entry) => entry.kind !== 'cargo' || !isOnlyWords(entry));
    const closing = this.entries[last];
    // A subtotal, or a new heading, may have faulty cargo below it.
    const isClosed = closing?.kind === 'total' && !/sub/i.test(closing.cells.join(''));
    if (isClosed && closing.section === this.entries.at(-1)?.section) {
      for (const { row, cells } of this.entries.splice(last + 1)) {
        this.findings.warnings.push({ row, message: `${quotedRow(cells)} was skipped as a footer.` });
      }
    }
    return [...this.entries, ...this.titleTotals];
  }

  private kindOf(row: TableRow, nextCells: string[]): RowKind {
    if (isVehicleNumber(cellOf(row, 'vin'))) return 'cargo';
    const text = row.cells.join('');
    if (this.titles.has(text)) return 'caption';
    if (this.entries.length > 0 && SUMMARY.test(text) && row.cells.includes(text)) {
      this.inSummary = true;
      return 'caption';
    }
    return this.inSummary ? 'stray-text' : kindOf(row, { ...row, cells: nextCells });
  }
}

function totalInTitle(cells: string[]): string | undefined {
  return cells
    .filter(Boolean)
    .map((cell, index, filled) => (/\d/.test(cell) ? cell : `${cell} ${filled[index + 1] ?? ''}`))
    .find((text) => TITLE_TOTAL.test(text));
}

/** Reads labels such as "POD: Mombasa", whose value may also be in the next filled cell. */
function sectionAfter(cells: string[], before: Section): Section {
  const section = { ...before };
  const filled = cells.filter(Boolean);
  for (const [index, cell] of filled.entries()) {
    const [label = '', inSameCell] = cell.split(/ ?: ?| [-–] |(?<=^POD) /i, 2);
    const field = meaningsOf(label)[0]?.field;
    const value = inSameCell || filled[index + 1];
    if ((field === 'port' || field === 'billOfLading') && value && !value.endsWith(':'))
      section[field] = value;
  }
  return section;
}
