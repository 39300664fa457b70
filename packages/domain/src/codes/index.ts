export type { CodeReading } from './code-reading';
export { readCode } from './read-code';
export { hasValidCheckDigit, isFrameNumber, isVin, vinCheckDigit, withCheckDigit } from './vin';
