import chardet from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { cleanCell } from './cells';
import { headerAt } from './layout';
import {
  MAX_CELL_LENGTH,
  MAX_MANIFEST_BYTES,
  MAX_MANIFEST_COLUMNS,
  MAX_MANIFEST_ROWS,
  MAX_TITLE_ROWS,
} from './limits';
import type { Findings, RowMessage } from './result';

// Named one by one, because short signatures also fit text: UTF-16 passes for MPEG, and "BMW" for a bitmap.
const NOT_CSV = new Set(
  'xlsx xlsm xltx ods numbers cfb pdf docx odt rtf xml zip gz 7z rar png jpg tif'.split(' '),
);
const DELIMITERS = [',', ';', '\t', '|'];
// Excel obeys this line and does not show it, so it is not counted as a row.
const SEP_LINE = /^"?sep=([^\n"])"?[,;\t ]*\n/i;
const HEADER_SEARCH = { characters: 64 * 1024, rows: MAX_TITLE_ROWS + 10 };

interface Sheet {
  /** Cleaned cells, row by row as a spreadsheet shows them. */
  rows: string[][];
  delimiter: string;
}

/** Not to be used if it adds errors. */
export async function readSheet(bytes: Uint8Array, findings: Findings): Promise<Sheet> {
  const refuse = (message: string): Sheet => {
    findings.errors.push({ row: 1, message });
    return { rows: [], delimiter: '' };
  };
  if (bytes.length > MAX_MANIFEST_BYTES) {
    return refuse(`The file is larger than ${MAX_MANIFEST_BYTES / 2 ** 20} MB, the limit for a manifest.`);
  }
  const type = (await fileTypeFromBuffer(bytes))?.ext;
  if (type && NOT_CSV.has(type)) {
    const name = type === 'cfb' ? 'XLS' : type.toUpperCase();
    return refuse(`The file is in ${name} format. Open the list in a spreadsheet and save it as CSV.`);
  }
  const encoding = chardet.detect(bytes);
  if (!encoding || !iconv.encodingExists(encoding))
    return refuse('The file is not text. Save the list as CSV.');

  const file = iconv.decode(bytes, encoding).replace(/\r+\n?/g, unifyLineEnd);
  const text = file.replace(SEP_LINE, '').trimEnd();
  const delimiter = SEP_LINE.exec(file)?.[1] ?? delimiterOf(text);
  return { rows: splitIntoCells(text, delimiter, findings), delimiter };
}

function unifyLineEnd(ending: string): string {
  return ending.endsWith('\n') ? '\n' : '\n'.repeat(ending.length);
}

function splitIntoCells(text: string, delimiter: string, { errors, warnings }: Findings): string[][] {
  const parsed = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: MAX_MANIFEST_ROWS + 1 });

  // Past a stray quote the rows are no longer those of the file, so only the first is reported.
  const [strayQuote] = parsed.errors;
  if (strayQuote) {
    const message = 'A quotation mark opens a cell and is not closed at its end. Close it or remove it.';
    errors.push({ row: (strayQuote.row ?? 0) + 1, message });
    return [];
  }
  const excess = firstExcess(parsed.data);
  if (excess) {
    errors.push(excess);
    return [];
  }
  return parsed.data.map((cells, index) => {
    if (
      cells.some((cell) => cell.includes('\n') && cell.split(delimiter).length >= Math.max(cells.length, 2))
    ) {
      const message = 'A quoted cell spans lines that look like rows. Check for a stray quotation mark.';
      warnings.push({ row: index + 1, message });
    }
    return cleanRow(cells);
  });
}

function cleanRow(cells: string[]): string[] {
  return cells.slice(0, MAX_MANIFEST_COLUMNS).map(cleanCell);
}

function firstExcess(rows: string[][]): RowMessage | null {
  if (rows.length > MAX_MANIFEST_ROWS) {
    return { row: rows.length, message: `The file has more than ${MAX_MANIFEST_ROWS} rows, the limit.` };
  }
  for (const [index, cells] of rows.entries()) {
    if (cells.findLastIndex(Boolean) >= MAX_MANIFEST_COLUMNS) {
      return { row: index + 1, message: `The row has more than ${MAX_MANIFEST_COLUMNS} columns, the limit.` };
    }
    if (cells.some((cell) => cell.length > MAX_CELL_LENGTH)) {
      return { row: index + 1, message: `A cell has more than ${MAX_CELL_LENGTH} characters, the limit.` };
    }
  }
  return null;
}

/** The delimiter that reveals the fullest header. Counting delimiters fails on titles and decimal commas. */
function delimiterOf(text: string): string {
  const start = text.slice(0, HEADER_SEARCH.characters);
  let best = { delimiter: ',', fields: 0 };
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, newline: '\n', preview: HEADER_SEARCH.rows } as const;
    const rows = Papa.parse<string[]>(start, options).data.map(cleanRow);
    const fields = Math.max(...rows.map((_, at) => Object.keys(headerAt(rows, at)?.columns ?? {}).length));
    if (fields > best.fields) best = { delimiter, fields };
  }
  return best.delimiter;
}
