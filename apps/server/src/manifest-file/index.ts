import { LineReader } from './cargo-line';
import { decideNumberStyle, type DecimalMark } from './figures';
import { markShownByCounts } from './quantity';
import { quotedRow, type Findings, type ManifestFileLine, type ManifestFileResult } from './result';
import { readSheet } from './sheet';
import { readTable, type Entry } from './table';
import { RunningCount } from './totals';

export type { ManifestFileLine, ManifestFileResult, RowMessage } from './result';

const NUMBER_FIELDS = ['quantity', 'weight', 'measure'] as const;
// A spreadsheet saves with semicolons where the comma is its decimal mark.
const MARK_BY_DELIMITER: Record<string, DecimalMark> = { ',': 'point', ';': 'comma' };

/** Reads a load list as an agent sent it. Any error refuses the whole file; see docs/manifests.md. */
export async function readManifestFile(bytes: Uint8Array): Promise<ManifestFileResult> {
  const findings: Findings = { warnings: [], errors: [] };
  const { warnings, errors } = findings;

  const { rows, delimiter } = await readSheet(bytes, findings);
  const lines = errors.length > 0 ? [] : readLines(readTable(rows, findings), delimiter, findings);
  if (lines.length + errors.length === 0) errors.push({ row: 1, message: 'The file has no cargo rows.' });

  for (const messages of [warnings, errors]) messages.sort((a, b) => a.row - b.row);
  if (errors.length > 0) return { outcome: 'refused', lines: [], warnings, errors };
  return { outcome: 'imported', lines, warnings, errors };
}

function readLines(entries: Entry[], delimiter: string, findings: Findings): ManifestFileLine[] {
  const cargo = entries.filter(({ kind }) => kind === 'cargo');
  const likelyMark = markShownByCounts(cargo) ?? MARK_BY_DELIMITER[delimiter] ?? null;
  const style = decideNumberStyle(numberCells(entries), likelyMark);
  const reader = new LineReader(style, findings);
  const count = new RunningCount(style);
  const lines: ManifestFileLine[] = [];

  for (const [index, entry] of entries.entries()) {
    const { kind, row, cells } = entry;
    const mismatch = kind === 'cargo' ? null : count.mismatch(entry);
    const isCargo = kind === 'cargo' || (kind === 'total-or-cargo' && mismatch !== null);
    if (!isCargo || entry.section !== entries[index - 1]?.section) count.endGroup();

    if (kind === 'total-or-cargo') {
      const verdict = isCargo
        ? 'was read as cargo: it is not the sum of the lines above'
        : 'was skipped as a total';
      findings.warnings.push({ row, message: `${quotedRow(cells)} ${verdict}.` });
    } else if (mismatch && findings.errors.length === 0) {
      // Refused rows are missing from the count, so after one a mismatch says nothing.
      findings.warnings.push({ row, message: mismatch });
    }

    const line = isCargo ? reader.read(entry) : null;
    if (line) {
      lines.push(line);
      count.add(line);
    }
  }
  return lines;
}

function* numberCells(entries: Entry[]): Generator<string> {
  for (const { cells, layout } of entries) {
    for (const field of NUMBER_FIELDS) {
      for (const { index } of layout.columns[field] ?? []) yield cells[index] ?? '';
    }
  }
}
