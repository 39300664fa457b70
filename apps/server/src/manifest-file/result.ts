import type { CargoType } from '@port-tally/domain';

export interface ManifestFileLine {
  /** From 1, as a spreadsheet shows it. */
  row: number;
  lineNo: string;
  /** False when `lineNo` is only the position among cargo rows, which says nothing across revisions. */
  lineNoFromFile: boolean;
  cargoType: CargoType;
  vin: string | null;
  chassisNo: string | null;
  containerNo: string | null;
  mark: string | null;
  billOfLading: string | null;
  port: string | null;
  description: string;
  /** Tonnes for bulk, otherwise units or packages. */
  expectedQty: number;
}

export interface RowMessage {
  /** A fault of the whole file is given against row 1. */
  row: number;
  message: string;
  otherRow?: number;
}

export interface Findings {
  warnings: RowMessage[];
  errors: RowMessage[];
}

export interface ManifestFileResult extends Findings {
  outcome: 'imported' | 'refused';
  /** Empty when refused: an import is all or nothing. */
  lines: ManifestFileLine[];
}

/** What was read from a row, or why nothing could be. */
export type Read<T> = { value: T; warning?: string } | { error: string };

/** A cell's text for a message, cut to a readable length. */
export function quoted(text: string): string {
  return `"${text.length > 80 ? `${text.slice(0, 80)}…` : text}"`;
}

export function quotedRow(cells: string[]): string {
  return quoted(cells.filter(Boolean).join(' '));
}
