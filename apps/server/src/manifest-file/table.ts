import { isVin } from '@port-tally/domain';
import { meaningsOf } from './headings';
import { headerAt, type Layout, type TableRow } from './layout';
import { quoted, type Findings, type ManifestFileLine } from './result';
import { isCaption, kindOf, type RowKind } from './row-kind';

/** What titles and section headings have said about the rows below them. */
type Section = Pick<ManifestFileLine, 'port' | 'billOfLading'>;

export interface Entry extends TableRow {
  kind: Exclude<RowKind, 'caption' | 'stray-text'>;
  /** A new object wherever a heading or header starts a new group of rows. */
  section: Section;
}

const NO_HEADER =
  'No header row was found. One row must name the columns: VIN or Chassis No for vehicles, or Description and Quantity for other cargo.';

/** Picks the cargo and total rows out of a sheet, each with the header and section that it stands under. */
export function readTable(rows: string[][], { errors, warnings }: Findings): Entry[] {
  const entries: Entry[] = [];
  const titles = new Set<string>();
  const vinsAboveHeader: number[] = [];
  let layout: Layout | null = null;
  let section: Section = { port: null, billOfLading: null };
  let headerEnd = 0;

  for (const [index, cells] of rows.entries()) {
    const row = index + 1;
    if (index < headerEnd || !cells.some(Boolean)) continue;

    const header = headerAt(rows, index);
    if (header) {
      // The upper row of two may really be a section heading.
      const isHeading = header.height === 2 && cells.filter(Boolean).length <= 2;
      section = sectionAfter(isHeading || cells.some((cell) => /: ./.test(cell)) ? cells : [], section);
      layout = header;
      headerEnd = index + header.height;
    } else if (!layout) {
      titles.add(cells.join(''));
      section = sectionAfter(cells, section);
      if (cells.some(isVin) && !cells.some(isCaption)) vinsAboveHeader.push(row);
    } else {
      const next = { row: row + 1, cells: rows[row] ?? [], layout };
      const kind = titles.has(cells.join('')) ? 'caption' : kindOf({ row, cells, layout }, next);
      if (kind === 'stray-text') {
        warnings.push({
          row,
          message: `${quoted(cells.join(' ').trim())} was skipped as a heading or a note.`,
        });
      }
      if (kind === 'caption' || kind === 'stray-text') section = sectionAfter(cells, section);
      else entries.push({ row, cells, layout, kind, section });
    }
  }

  if (!layout) errors.push({ row: 1, message: titles.size > 0 ? NO_HEADER : 'The file is empty.' });
  else
    for (const row of vinsAboveHeader)
      errors.push({ row, message: 'This vehicle stands above the header row.' });
  return entries;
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
