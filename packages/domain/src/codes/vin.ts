const VIN = /^(?!\d{17})[A-HJ-NPR-Z\d]{17}$/;
const FRAME_NUMBER = /^(?=\d{0,7}[A-Z])[A-Z\d]{2,8}-\d{4,8}$/;

const CHARACTERS = '0123456789ABCDEFGHJKLMNPRSTUVWXYZ';
const CHARACTER_VALUES = '012345678912345678123457923456789';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGIT_INDEX = 8;

/** 17 upper-case letters and digits without I, O or Q. Digits alone are some other label. */
export function isVin(text: string): boolean {
  return VIN.test(text);
}

/** A Japanese home-market chassis number in upper case: model code, hyphen, serial. */
export function isFrameNumber(text: string): boolean {
  return FRAME_NUMBER.test(text);
}

/** What position 9 of this VIN should hold, whatever it holds now. */
export function vinCheckDigit(vin: string): string {
  const sum = POSITION_WEIGHTS.reduce(
    (total, weight, index) =>
      total + weight * Number(CHARACTER_VALUES.charAt(CHARACTERS.indexOf(vin.charAt(index)))),
    0,
  );
  return '0123456789X'.charAt(sum % 11);
}

/** Compulsory in North America and China only, so a failure is a warning and never a block. */
export function hasValidCheckDigit(vin: string): boolean {
  return vin.charAt(CHECK_DIGIT_INDEX) === vinCheckDigit(vin);
}

export function withCheckDigit(vin: string): string {
  return vin.slice(0, CHECK_DIGIT_INDEX) + vinCheckDigit(vin) + vin.slice(CHECK_DIGIT_INDEX + 1);
}
