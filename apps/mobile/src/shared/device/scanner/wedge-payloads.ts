import { readCode } from '@port-tally/domain';
import { endsLine, KEY_GAP_MS, PAUSE_MS, SHORTEST_CODE } from './key-run';

/** How long after Enter another line of the same label may begin. */
const NEXT_LINE_MS = 80;
/** A stalled app may run a due timer before the keys that queued meanwhile. This lets them in. */
const CATCH_UP_MS = 20;

/**
 * Joins what a wedge scanner types into payloads. Enter ends a scan, but also each line of a
 * licence, and a line taken alone would be stored as cargo with the holder's address in it.
 */
export function wedgePayloads(onPayload: (text: string) => void): (text: string, at: number) => void {
  let payload = '';
  let lastAt = 0;
  let patience = 0;
  /** The keys so far follow a VIN with no pause: they are more lines of a label that has had its beep. */
  let belowVin = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function finish(): void {
    const text = endsLine(payload) ? payload.slice(0, -1) : payload;
    // With no line end at all, it is a person's typing hard on the heels of a scan.
    const scanned = /[\n\r\t]/.test(payload.trimStart()) && text.trim().length >= SHORTEST_CODE;
    payload = '';
    if (scanned && !(belowVin && readCode(text)?.codeType === 'qr')) onPayload(text);
  }

  return (text, at) => {
    clearTimeout(timer);
    if (at - lastAt > patience) finish();
    if (payload === '') belowVin = patience === 0 && at - lastAt <= KEY_GAP_MS;
    lastAt = at;
    // The second half of a CR LF suffix.
    if (payload === '' && text.length === 1 && endsLine(text)) return;
    payload += text;
    patience = patienceAfter(payload);
    if (patience === 0) finish();
    else timer = setTimeout(() => (timer = setTimeout(finish, CATCH_UP_MS)), patience);
  };
}

function patienceAfter(payload: string): number {
  const oneWholeLine = /^[^\n\r\t]+[\n\r\t]+$/.test(payload);
  if (!oneWholeLine || payload.trimEnd().endsWith('@')) return PAUSE_MS;
  const codeType = readCode(payload)?.codeType;
  // A VIN is complete in itself, and its beep must not wait.
  if (codeType === 'vin') return 0;
  return codeType === 'licence' ? PAUSE_MS : NEXT_LINE_MS;
}
