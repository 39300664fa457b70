import { hasValidCheckDigit, isFrameNumber, isVin } from '@port-tally/domain';
import { quoted, type ManifestFileLine, type Read } from './result';

export type VehicleNumber = Pick<ManifestFileLine, 'vin' | 'chassisNo'>;

const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+E\+?|E\+)\d+$/;
const SPREADSHEET_ERROR = /^#(?:[A-Z/0]+[!?]?|#+)$/;
const PLACEHOLDER = /^(?:t\.?b\.?[acdn]\.?|unknown|pending)$/i;

function compact(cell: string): string {
  return cell
    .normalize('NFKC')
    .replaceAll(' ', '')
    .replace(/[‐-―−ー]/g, '-')
    .toUpperCase();
}

export function isVehicleNumber(cell: string): boolean {
  if (isVin(cell)) return true;
  const text = compact(cell);
  // With its spaces gone, a heading such as "USED CARS AND TRUCKS" would pass for a VIN.
  return (isVin(text) && (!cell.includes(' ') || /\d{5}$/.test(text))) || isFrameNumber(text);
}

/** True also for a mistyped or mangled number, which must be reported rather than skipped as a heading. */
export function resemblesVehicleNumber(cell: string): boolean {
  if (cell.length > 30) return false;
  if (cell.includes(' ')) return /^\w{10,16}\d{5}$/.test(compact(cell)) || isVehicleNumber(cell);
  return (
    /^\d{6,}$|^(?=.*[A-Z])(?:\D*\d){3}/i.test(cell) || SPREADSHEET_ERROR.test(cell) || PLACEHOLDER.test(cell)
  );
}

export function readVehicleNumber(cell: string): Read<VehicleNumber> {
  const text = isVin(cell) ? cell : compact(cell);
  if (isVin(text)) {
    const warning = hasValidCheckDigit(text) ? undefined : `VIN ${text} fails the check digit.`;
    return { value: { vin: text, chassisNo: null }, warning };
  }
  if (isFrameNumber(text)) {
    return { value: { vin: null, chassisNo: text }, warning: `${text} is a frame number, not a VIN.` };
  }
  return { error: `The VIN ${quoted(cell)} ${faultOf(text)}.` };
}

function faultOf(text: string): string {
  if (SCIENTIFIC_NOTATION.test(text)) {
    return 'was turned into scientific notation by a spreadsheet, and its digits are lost. Format the column as text and type it again';
  }
  if (SPREADSHEET_ERROR.test(text)) return 'is a spreadsheet error, not a chassis number';

  const stray = /[^A-Z\d]/u.exec(text)?.[0];
  if (stray) return `contains ${quoted(stray)}, but a VIN has only letters and digits`;
  if (text.length !== 17) return `has ${text.length} characters, not 17`;
  const letter = /[IOQ]/.exec(text)?.[0];
  return letter ? `contains the letter ${letter}, but a VIN never has I, O or Q` : 'has digits only';
}
