import { CR, LF, STX, type FrameFormat } from './framer';
import { modeOfLetter, noWeightShown, weightShown, type IndicatorReading } from './reading';

// Sign (^ overload, ] under-range), weight, unit, mode, status (Z centre of zero, M motion, O out, I invalid).
const LAYOUT = /^([ ^\]-])([ -~]{7})([KL])([GN])([ ZMOI])$/;
const FIGURE_WIDTH = 7;

function parse(body: string): IndicatorReading | null {
  const fields = LAYOUT.exec(body);
  if (!fields) return null;

  const [, sign = '', figure = '', unitLetter, modeLetter = '', status = ''] = fields;
  const mode = modeOfLetter(modeLetter);
  if ('^]'.includes(sign) || 'OI'.includes(status)) return noWeightShown(mode);

  const unit = unitLetter === 'K' ? 'kg' : 'lb';
  return weightShown({ figure, negative: sign === '-', unit, stable: status !== 'M', mode });
}

export const RICE_LAKE_STREAM: FrameFormat = { start: STX, end: CR, parse };

/** A gross weight in whole kilograms as a `rice-lake-stream` frame, for the stand-in indicator. */
export function writeRiceLakeFrame({ kg, stable }: { kg: number; stable: boolean }): Uint8Array {
  const figure = String(Math.round(Math.abs(kg))).padStart(FIGURE_WIDTH);
  const body = `${kg < 0 ? '-' : ' '}${figure}KG${stable ? ' ' : 'M'}`;
  return Uint8Array.of(STX, ...Array.from(body, (character) => character.charCodeAt(0)), CR, LF);
}
