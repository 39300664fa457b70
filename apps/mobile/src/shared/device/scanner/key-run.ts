// Tells a keyboard-wedge scanner from a person, by when the keys were pressed and not by when they
// were handled, so a busy app judges the same as an idle one. KeyboardWedge.kt follows this file.

/** Most of a scanner's keys follow within this. A person would be typing 240 words a minute. */
export const KEY_GAP_MS = 50;
/** A longer silence ends a run of keys. A shorter one is a stutter in the scanner's radio link. */
export const PAUSE_MS = 400;
export const SHORTEST_CODE = 3;

export function endsLine(text: string): boolean {
  return /[\n\r\t]/.test(text.slice(-1));
}

interface KeyVerdict {
  /** The first key of a run: the moment to note what the focused field holds. */
  opensRun: boolean;
  /** The run so far is too quick for a person. */
  fast: boolean;
  /** Text now known to be a scanner's: its whole first line, then each key that follows. */
  scanned: string | null;
}

export function keyRunJudge(): (character: string, at: number) => KeyVerdict {
  let typed = '';
  let lastAt = 0;
  let fastGaps = 0;
  let scanning = false;

  return (character, at) => {
    const gap = at - lastAt;
    lastAt = at;
    const opensRun = gap > PAUSE_MS || typed === '';
    if (opensRun) [typed, fastGaps, scanning] = ['', 0, false];
    else if (gap <= KEY_GAP_MS) fastGaps += 1;
    if (scanning) return { opensRun, fast: true, scanned: character };

    const fast = fastGaps * 2 > typed.length;
    // The first line of a North American licence is a lone "@".
    const longEnough = typed.length >= SHORTEST_CODE || typed.endsWith('@');
    typed += character;
    if (!endsLine(character)) return { opensRun, fast, scanned: null };

    scanning = fast && longEnough;
    if (!scanning) typed = '';
    return { opensRun, fast: scanning, scanned: scanning ? typed : null };
  };
}
