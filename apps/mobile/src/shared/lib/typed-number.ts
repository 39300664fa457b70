const SPACING = /[\s'’]/g;
const TRAILING_UNIT = /\p{L}+$/u;
const WHOLE = /^(\d+|[1-9]\d{0,2}([.,])\d{3}(\2\d{3})*)$/;
const DECIMAL_POINT = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;
const DECIMAL_COMMA = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/;

interface Wanted {
  /** Without it, "11.500" is eleven and a half thousand. */
  fractions?: boolean | undefined;
  /** May be typed after the figure. */
  unit?: string | undefined;
}

/**
 * Reads 11,500 and 11 500, 1,234.5 and 1.234,5. Where both readings fit, the app's own
 * English one wins. Blank is null, and what is no number is NaN, for a schema to refuse.
 */
export function readTypedNumber(typed: string, { fractions, unit }: Wanted = {}): number | null {
  if (typed.trim() === '') return null;
  const figure = typed
    .replace(SPACING, '')
    .replace(TRAILING_UNIT, (word) => (word.toLowerCase() === unit ? '' : word));
  if (figure === '') return NaN;
  if (!fractions && WHOLE.test(figure)) return Number(figure.replace(/\D/g, ''));
  if (DECIMAL_POINT.test(figure)) return Number(figure.replaceAll(',', ''));
  if (DECIMAL_COMMA.test(figure)) return Number(figure.replaceAll('.', '').replace(',', '.'));
  return NaN;
}
