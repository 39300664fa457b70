import { CR, ETX, type FrameFormat } from './framer';
import { modeOfLetter, noWeightShown, weightShown, type IndicatorReading } from './reading';

// Models differ in letter case and in the spaces after the weight, so only sign and weight have fixed widths.
const SB400_LAYOUT = /^([ -])([ -~]{6}[!-~]??) *(KG|LB|T) *([GN])(?: *(MO|BZ|CZ|OC|EE) *| {2,})$/;
const SB200_LAYOUT = /^([ +-])([ -~]{7})(?: *([MOE])| ) *(KG|LB|T) *([GN]) *$/;

function parseSb400(body: string): IndicatorReading | null {
  const fields = SB400_LAYOUT.exec(body.toUpperCase());
  if (!fields) return null;

  const [, sign, figure = '', unit = '', modeLetter = '', status] = fields;
  const mode = modeOfLetter(modeLetter);
  if (status === 'OC' || status === 'EE') return noWeightShown(mode);
  if (figure.length !== (figure.includes('.') ? 7 : 6)) return null;

  // BZ (below zero) takes the place of the motion flag, so it says nothing of stability.
  const stable = !status || status === 'CZ';
  return weightShown({ figure, negative: sign === '-', unit, stable, mode });
}

function parseSb200(body: string): IndicatorReading | null {
  const fields = SB200_LAYOUT.exec(body.toUpperCase());
  if (!fields) return null;

  const [, sign, figure = '', status, unit = '', modeLetter = ''] = fields;
  const mode = modeOfLetter(modeLetter);
  if (status === 'O' || status === 'E') return noWeightShown(mode);
  if (!figure.includes('.')) return null;

  return weightShown({ figure, negative: sign === '-', unit, stable: status !== 'M', mode });
}

export const CARDINAL_SB400: FrameFormat = { start: null, end: CR, parse: parseSb400 };
export const CARDINAL_SB200: FrameFormat = { start: CR, end: ETX, parse: parseSb200 };
