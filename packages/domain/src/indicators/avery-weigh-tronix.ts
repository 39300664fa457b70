import { CR, LF, type FrameFormat } from './framer';
import { modeOfLetter, noWeightShown, weightShown, type IndicatorReading } from './reading';

// Status (blank or Z when all is well), range, mode, motion, a reserved byte, weight, unit.
const LAYOUT = /^([ ZOUETIe])\d([GN])([ M])[\s\S]([ -~]{10})(kg |lb |t {2})$/;
const NO_WEIGHT = '-'.repeat(10);
const MINUS = /^ *-(?=[\d.])/;

function parse(body: string): IndicatorReading | null {
  const fields = LAYOUT.exec(body);
  if (!fields) return null;

  const [, status = '', modeLetter = '', motion, weight = '', unit = ''] = fields;
  const mode = modeOfLetter(modeLetter);
  if (!' Z'.includes(status) || weight === NO_WEIGHT) return noWeightShown(mode);

  const figure = weight.replace(MINUS, '');
  return weightShown({
    figure,
    negative: figure !== weight,
    unit: unit.trim(),
    stable: motion !== 'M',
    mode,
  });
}

export const AVERY_SMA: FrameFormat = { start: LF, end: CR, parse };
