const NEEDS_CLEANING = /[^ -~]|^[ '=]| $| {2}/;
const INVISIBLE = /\p{Cf}/gu;
const SPACING = /[\s\p{Cc}]+/gu;
// The two ways to stop a spreadsheet from treating text as a number: ="…" and a leading apostrophe.
const TEXT_WRAPPER = /^="(.*)"$|^'([^']*)'?$/;
const NOTHING = /^(?:[-–—]*|n[/.]?a\.?)$/i;

/** One line of plain text, without padding, invisible characters or spreadsheet wrappers. */
export function cleanCell(cell: string): string {
  if (!NEEDS_CLEANING.test(cell)) return cell;
  return cell
    .replace(INVISIBLE, '')
    .replace(SPACING, ' ')
    .trim()
    .replace(TEXT_WRAPPER, '$1$2')
    .trim()
    .normalize();
}

/** Empty, a dash or N/A. */
export function isBlank(cell: string): boolean {
  return NOTHING.test(cell);
}

/** Lower-case words without accents or punctuation, with every spelling of "number" as `no`. */
export function wordsOf(text: string): string[] {
  return text
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/#|№|\bn[°º]/gi, ' no ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]|\(s\)/gu, '')
    .replace(/\b([a-z])[./](?=[a-z]\b)/g, '$1')
    .replace(/\b(m|metric|long|short)[ ./]+(?=ton)/g, '$1')
    .split(/[^\p{L}\d]+/u)
    .filter(Boolean)
    .map((word) => (/^(?:nos|nr|nbr|num|numbers?|nummer)$/.test(word) ? 'no' : word));
}

export function isLineNumber(cell: string): boolean {
  return /^(?:[A-Z]{1,2}[-.]?)?\d{1,6}(?:[./-]\d{1,3}){0,3}[A-Z.)]?$/i.test(cell);
}
