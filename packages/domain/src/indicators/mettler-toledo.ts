import { CR, STX, type FrameFormat } from './framer';
import { noWeightShown, weightShown, type IndicatorReading } from './reading';

// Status bytes A, B and C, then the displayed weight and the tare.
const LAYOUT = /^[\s\S]{3}([ -~]{6})([ -~]{6})$/;
const DIGITS = /^ *\d+$/;

const ALWAYS_SET = 0x20;
const STATUS_A = { pointCode: 0x07 };
const STATUS_B = { net: 0x01, negative: 0x02, outOfRange: 0x04, motion: 0x08, kg: 0x10, notZeroed: 0x40 };
const STATUS_C = { unitCode: 0x07, expandedDisplay: 0x10 };
const UNIT_CODE = { kgOrLb: 0, tonnes: 2 };
const WHOLE_UNITS_CODE = 2;

function parse(body: string): IndicatorReading | null {
  const [, figure, tare] = LAYOUT.exec(body) ?? [];
  if (figure === undefined || tare === undefined) return null;

  const [a, b, c] = [body.charCodeAt(0), body.charCodeAt(1), body.charCodeAt(2)];
  const unit = unitOf(b, c);
  if (!unit || !(a & b & c & ALWAYS_SET) || c & STATUS_C.expandedDisplay) return null;

  const mode = b & STATUS_B.net ? 'net' : 'gross';
  if (b & (STATUS_B.outOfRange | STATUS_B.notZeroed)) return noWeightShown(mode);
  if (!DIGITS.test(figure) || !DIGITS.test(tare)) return null;

  return weightShown({
    figure,
    // The two lower codes mean fixed trailing zeros, which are already among the digits.
    decimals: Math.max(0, (a & STATUS_A.pointCode) - WHOLE_UNITS_CODE),
    negative: Boolean(b & STATUS_B.negative),
    unit,
    stable: !(b & STATUS_B.motion),
    mode,
  });
}

function unitOf(statusB: number, statusC: number): string | null {
  const code = statusC & STATUS_C.unitCode;
  if (code === UNIT_CODE.kgOrLb) return statusB & STATUS_B.kg ? 'kg' : 'lb';
  return code === UNIT_CODE.tonnes ? 't' : null;
}

export const TOLEDO_CONTINUOUS: FrameFormat = { start: STX, end: CR, parse };
export const TOLEDO_CONTINUOUS_CHECKSUM: FrameFormat = { ...TOLEDO_CONTINUOUS, checksum: true };
