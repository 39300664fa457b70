import { UNREADABLE_LICENCE, type LicenceReading } from './code-reading';
import { trimEndWhile } from './trim';

// Marker, issuer, version digits, subfile designators, subfile type. Real cards get offsets and lengths
// wrong, or write them as binary, so designators are skipped and never followed.
const HEADER = /^[\s\S]{0,8}?(?:ANSI |AAMVA)(\d{6})\d*(?:[A-Z]{2}[^A-Z\r\n]{1,8}){0,99}(?:DL|ID)?/;
const LICENCE_NUMBER = /^[A-Za-z\d *-]{1,25}$/;

/** Reads the PDF417 of a North American licence. Only number, issuer and name leave this function. */
export function readAamvaLicence(text: string): LicenceReading | null {
  const header = HEADER.exec(text);
  if (!header) return null;

  const elements = readElements(text.slice(header[0].length));
  const number = elements.get('DAQ') ?? '';
  if (!LICENCE_NUMBER.test(number)) return UNREADABLE_LICENCE;

  const name = holderName(elements);
  return { codeType: 'licence', value: number.toUpperCase(), issuer: header[1], ...(name ? { name } : {}) };
}

function readElements(body: string): Map<string, string> {
  const elements = new Map<string, string>();
  for (const element of body.split(/[\r\n]/)) {
    const code = element.slice(0, 3);
    if (elements.has(code)) continue;
    elements.set(code, trimEndWhile(element.slice(3), (last) => last === ' ' || last === ',').trim());
  }
  return elements;
}

function holderName(elements: Map<string, string>): string {
  const family = elements.get('DCS') || elements.get('DAB');
  if (family) return `${elements.get('DAC') || firstWord(elements.get('DCT'))} ${family}`.trim();

  const [familyOrWhole = '', given] = (elements.get('DAA') ?? '').split(',');
  return `${firstWord(given)} ${familyOrWhole}`.trim();
}

function firstWord(names = ''): string {
  return names.trim().split(/[ ,]/, 1).join('');
}
