export interface IndicatorReading {
  /** Unrounded. Null when the indicator flags over-range, under-range or an error. */
  kg: number | null;
  stable: boolean;
  mode: 'gross' | 'net' | 'unknown';
  inRange: boolean;
}

type Mode = IndicatorReading['mode'];

/** A weight as the indicator shows it. */
interface Display {
  figure: string;
  /** For formats that send the point's place apart from the figure. */
  decimals?: number;
  negative: boolean;
  unit: string;
  stable: boolean;
  mode: Mode;
}

const KG_PER_UNIT = new Map([
  ['kg', 1],
  ['lb', 0.45359237],
  ['t', 1000],
]);
const FIGURE = /^ *(?=\.?\d)(\d*)(?:\.(\d*))?$/;

/** Null for a malformed figure: most formats have no checksum, so digits are never salvaged. */
export function weightShown(display: Display): IndicatorReading | null {
  const parts = FIGURE.exec(display.figure);
  const kgPerUnit = KG_PER_UNIT.get(display.unit.toLowerCase());
  if (!parts || !kgPerUnit) return null;

  const [, whole = '', fraction = ''] = parts;
  // Dividing last keeps 30.02 t at exactly 30,020 kg.
  const size = (Number(whole + fraction) * kgPerUnit) / 10 ** (display.decimals ?? fraction.length);
  const kg = display.negative && size > 0 ? -size : size;
  return { kg, stable: display.stable, mode: display.mode, inRange: true };
}

export function noWeightShown(mode: Mode): IndicatorReading {
  return { kg: null, stable: false, mode, inRange: false };
}

export function modeOfLetter(letter: string): Mode {
  return letter.toUpperCase() === 'N' ? 'net' : 'gross';
}
