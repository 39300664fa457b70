import { readAamvaLicence } from './aamva-licence';
import { UNREADABLE_LICENCE, type CodeReading } from './code-reading';
import { isOtherIdentityDocument, readBritishLicence, readSouthAfricanLicence } from './identity-documents';
import { trimPayload } from './trim';
import { hasValidCheckDigit, isVin } from './vin';

const AIM_PREFIX = /^\][A-Za-z]\d/;
// Code 39 labels may transmit their start and stop stars, and often put I (for import) before the VIN.
const VIN_LABEL = /^(\*?)[Ii]?([A-Za-z\d]{17})\1$/;
// eslint-disable-next-line no-control-regex -- GS and RS divide the fields of an ISO 15434 label.
const FIELD_SEPARATOR = /[,;|\t\r\n\x1D\x1E]/;
const LICENCE_DISC = { prefix: '%MVL', vinField: 12 };

/**
 * Says what a scanner or camera payload is, or null for an empty one. A VIN is never repaired, cut out of a
 * longer string or looked for inside a URL, since each of those can tally the wrong vehicle.
 */
export function readCode(raw: string): CodeReading | null {
  // This card is binary, so it is read before trimming can eat its bytes.
  const card = readSouthAfricanLicence(raw.replace(AIM_PREFIX, ''));
  if (card) return card;

  const text = trimPayload(trimPayload(raw).replace(AIM_PREFIX, ''));
  if (text === '') return null;
  return readAamvaLicence(text) ?? readPlainText(text) ?? { codeType: 'qr', value: text };
}

function readPlainText(text: string): CodeReading | null {
  if (text.startsWith(LICENCE_DISC.prefix)) return soleVin([text.split('%')[LICENCE_DISC.vinField] ?? '']);
  if (isOtherIdentityDocument(text)) return UNREADABLE_LICENCE;
  return soleVin([text]) ?? readBritishLicence(text) ?? soleVin(text.split(FIELD_SEPARATOR).map(trimPayload));
}

/** A label that names two vehicles names neither. */
function soleVin(fields: string[]): CodeReading | null {
  const vins = fields.map((field) => VIN_LABEL.exec(field)?.[2]?.toUpperCase() ?? '').filter(isVin);
  const [vin] = vins;
  if (vin === undefined || vins.some((other) => other !== vin)) return null;
  return { codeType: 'vin', value: vin, checkDigitOk: hasValidCheckDigit(vin) };
}
