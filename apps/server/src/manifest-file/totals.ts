import { readFigure, settleFigure, type Figure, type NumberStyle } from './figures';
import { columnsOf, type TableRow } from './layout';
import { amountsOf, isCount } from './quantity';
import type { ManifestFileLine } from './result';

const COUNT_IN_TEXT = /(?<![\w.,/-])\d{1,9}(?:[.,' ]\d{3}){0,2} ?\p{L}{2,12}/gu;
const LABEL_THEN_NUMBER = /(?:total|units|vehicles|cars|vins|pkgs|packages|pieces|qty)[ :=]{1,4}(\d.*)$/i;
const NOT_A_COUNT = /weight|gross|\bnet\b|kgs?\b|tonn|volume|cbm|value|lines/i;

/** Counts units and packages as lines are read, to check the totals that the file states. */
export class RunningCount {
  private pieces = 0;
  private groupStart = 0;
  private groupEnded = false;
  private hasBulk = false;
  /** The count at every point where a subtotal could have started. */
  private readonly starts = new Set([0]);

  constructor(private readonly style: NumberStyle) {}

  add(line: ManifestFileLine): void {
    if (this.groupEnded) this.starts.add((this.groupStart = this.pieces));
    this.groupEnded = false;
    if (line.cargoType === 'bulk') this.hasBulk = true;
    else this.pieces += line.expectedQty;
  }

  endGroup(): void {
    this.groupEnded = true;
  }

  /** Null when the row states no count, or one that the lines above it add up to. */
  mismatch(row: TableRow): string | null {
    const figure = this.statedIn(row);
    const read = figure && settleFigure(figure, this.style, Number.isInteger);
    if (!read || 'error' in read) return null;

    const coversAll = this.groupStart === 0 || row.cells.some((cell) => /grand/i.test(cell));
    const start = this.pieces - read.value;
    if (coversAll ? start === 0 : this.starts.has(start)) return null;
    const ofSection = coversAll ? '' : `, and those of the last section to ${this.pieces - this.groupStart}`;
    return `The stated total is ${read.value}, but the lines add up to ${this.pieces}${ofSection}.`;
  }

  private statedIn(row: TableRow): Figure | null {
    // Under a bare "Qty", a total may add tonnes to pieces.
    const inColumn = amountsOf(row, 'quantity').find(
      (amount) => isCount(amount) && (amount.unit || !this.hasBulk),
    );
    if (inColumn?.figure) return inColumn.figure;

    const measures = new Set(columnsOf(row.layout, 'weight', 'measure').map(({ index }) => index));
    const cells = row.cells.filter((cell, index) => cell && !measures.has(index));
    const figures = cells.flatMap((cell) => cell.match(COUNT_IN_TEXT) ?? []).map(readFigure);
    const withUnit = figures.find((figure) => figure?.unit?.kind === 'count');
    if (withUnit) return withUnit;

    const label = cells.slice(0, 2).join(' ');
    if (this.hasBulk || NOT_A_COUNT.test(label)) return null;
    const afterLabel = readFigure(LABEL_THEN_NUMBER.exec(label)?.[1] ?? '');
    return afterLabel?.unit ? null : afterLabel;
  }
}
