import { quoted, type Read } from './result';
import { readUnit, type Unit } from './units';

export type DecimalMark = 'point' | 'comma';

/** A number cell read both ways. A reading is null where that decimal mark makes no sense of it. */
export interface Figure extends Record<DecimalMark, number | null> {
  text: string;
  unit: Unit | null;
}

/** How a whole file writes its numbers. */
export interface NumberStyle {
  /** Null when no figure in the file settles it. */
  mark: DecimalMark | null;
  mixed: boolean;
  /** What weaker signs point to. A figure read by it is reported. */
  likely: DecimalMark | null;
}

const WHOLE = /^\d{1,15}$/;
const NUMBER_AND_UNIT = /^\+?([.,]?\d[\d.,'’ ]{0,30})([\p{L}(].{0,20})?$/u;
const WITH_POINT = /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.(\d*))?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/;

function valueOf(digits: string, notation: RegExp): number | null {
  const [, whole, fraction = ''] = notation.exec(digits) ?? [];
  return whole === undefined ? null : Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

/** Null unless the cell is a number, with or without a known unit after it. */
export function readFigure(text: string): Figure | null {
  if (WHOLE.test(text)) return { text, unit: null, point: Number(text), comma: Number(text) };
  const [, digits, suffix = ''] = NUMBER_AND_UNIT.exec(text) ?? [];
  const unit = readUnit(suffix);
  if (digits === undefined || (suffix && !unit && !/^nos?\.?$/i.test(suffix))) return null;

  const point = valueOf(digits.trim(), WITH_POINT);
  const comma = valueOf(digits.trim(), WITH_COMMA);
  return point === null && comma === null ? null : { text, unit, point, comma };
}

/** Figures that can be read only one way, such as 812,5 or 2,400,000, decide for those like 1,200. */
export function decideNumberStyle(cells: Iterable<string>, likely: DecimalMark | null): NumberStyle {
  const votes = { point: 0, comma: 0 };
  let first: DecimalMark | null = null;
  for (const cell of cells) {
    const figure = /[.,]/.test(cell) ? readFigure(cell) : null;
    if (!figure || (figure.point !== null && figure.comma !== null)) continue;
    const mark = figure.point === null ? 'comma' : 'point';
    votes[mark] += 1;
    first ??= mark;
  }
  const commoner = votes.point > votes.comma ? 'point' : 'comma';
  const mixed = votes.point > 0 && votes.comma > 0;
  return { mark: votes.point === votes.comma ? first : commoner, mixed, likely: mixed ? null : likely };
}

/** Where the file leaves the decimal mark open, the one `possible` reading is taken, else the likely one. */
export function settleFigure(
  figure: Figure,
  style: NumberStyle,
  possible: (value: number) => boolean = () => true,
): Read<number> {
  const { point, comma, text } = figure;
  if (point !== null && point === comma) return { value: point };

  const readings = [point, comma].filter((value) => value !== null);
  if (style.mark && (!style.mixed || readings.length === 1)) {
    const value = figure[style.mark];
    if (value !== null) return { value };
    return {
      error: `The number ${quoted(text)} does not fit the decimal ${style.mark} used elsewhere in the file.`,
    };
  }

  const [first = null, rival] = readings.filter(possible);
  const value = rival === undefined ? first : style.likely && figure[style.likely];
  if (value !== null) {
    return {
      value,
      warning: `${quoted(text)} was read as ${value}: the file does not settle its decimal mark.`,
    };
  }
  const cause = style.mixed
    ? 'the file uses both decimal marks'
    : 'nothing in the file shows its decimal mark';
  return {
    error: `The number ${quoted(text)} is ambiguous, because ${cause}. Write it as ${readings.join(' or as ')}.`,
  };
}
