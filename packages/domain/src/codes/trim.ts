/** A loop, because a pattern anchored only at the end takes quadratic time on a long run of padding. */
export function trimEndWhile(text: string, isPadding: (character: string) => boolean): string {
  let end = text.length;
  while (end > 0 && isPadding(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

function isScannerPadding(character: string): boolean {
  return character <= ' ' || character === '\uFEFF';
}

/** Drops the spaces, control characters and byte-order marks that scanners put around a payload. */
export function trimPayload(text: string): string {
  let start = 0;
  while (start < text.length && isScannerPadding(text.charAt(start))) start += 1;
  return trimEndWhile(text.slice(start), isScannerPadding);
}
