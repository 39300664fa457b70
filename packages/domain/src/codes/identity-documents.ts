import { UNREADABLE_LICENCE, type LicenceReading } from './code-reading';

const SOUTH_AFRICAN_VERSION_MARKS = ['\x01\xE1\x02\x45', '\x01\x9B\x09\x45'];
const CARD_ID = { from: 6, length: 16 };

/**
 * A South African licence card is encrypted, and arrives as one character per byte. Nothing is decrypted:
 * the start of its first block tells one card from another.
 */
export function readSouthAfricanLicence(bytes: string): LicenceReading | null {
  if (!SOUTH_AFRICAN_VERSION_MARKS.some((mark) => bytes.startsWith(mark))) return null;

  const hex = Array.from(bytes.slice(CARD_ID.from, CARD_ID.from + CARD_ID.length), (byte) =>
    byte.charCodeAt(0).toString(16).padStart(2, '0'),
  );
  const intact = hex.length === CARD_ID.length && hex.every((pair) => pair.length === 2);
  return intact ? { codeType: 'licence', value: `ZA:${hex.join('').toUpperCase()}` } : UNREADABLE_LICENCE;
}

// Surname padded with 9, decade, month (plus 50 for women), day, year, initials, three check characters,
// then perhaps the issue number.
const BRITISH_DRIVER_NUMBER =
  /^((?![A-Z9]{0,3}9[A-Z])[A-Z][A-Z9]{4}\d(?:[05][1-9]|[16][0-2])(?:0[1-9]|[12]\d|3[01])\d[A-Z][A-Z9]\d[A-Z\d]{2})(?:\d\d)?$/i;

export function readBritishLicence(text: string): LicenceReading | null {
  const number = BRITISH_DRIVER_NUMBER.exec(text.replace(/ /g, ''))?.[1];
  return number ? { codeType: 'licence', value: number.toUpperCase() } : null;
}

// Surname|names|sex|nationality|13-digit identity number. Cargo labels use bars too, so all five must fit.
const SMART_ID_CARD = /^[^|\d]{1,80}\|[^|\d]{0,120}\|[MF]\|[A-Z ]{2,30}\|\d{13}(?:\||$)/i;
const HEADLESS_LICENCE_ELEMENTS = [/DAQ/, /^D(?:CS|AA|AB)/m, /^DBB\d\d/m];
const MACHINE_READABLE_ZONE = /^[ACIPV][A-Z\d<][A-Z][A-Z<]{2}(?:[A-Z\d<]{67}|[A-Z\d<]{83}|[A-Z\d<]{85})$/;

/**
 * Temporary licences, smart ID cards, passports and North American licences that lost their header.
 * Read as cargo labels, they would put a name and a birth date into the tally.
 */
export function isOtherIdentityDocument(text: string): boolean {
  return (
    text.startsWith('%TDL') ||
    SMART_ID_CARD.test(text) ||
    HEADLESS_LICENCE_ELEMENTS.every((element) => element.test(text)) ||
    (text.includes('<<') && MACHINE_READABLE_ZONE.test(text.replace(/\s/g, '')))
  );
}
