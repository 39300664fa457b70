import type { Unsubscribe } from '@port-tally/sync';
import { keyRunJudge } from './key-run';

type Field = HTMLInputElement | HTMLTextAreaElement;

function characterOf({ key, ctrlKey, altKey, metaKey, repeat }: KeyboardEvent): string | null {
  // Autofill sends key events that have no key.
  if (repeat || metaKey || !key) return null;
  if (key === 'Enter') return '\n';
  if (key === 'Tab') return '\t';
  if (key.length > 1) return null;
  // Scanners type a control character as Ctrl and a letter. Ctrl with Alt is AltGr.
  return ctrlKey && !altKey ? String.fromCharCode(key.charCodeAt(0) & 0x1f) : key;
}

function fieldOf({ target }: Event): Field | null {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement ? target : null;
}

function remember(field: Field): () => void {
  const { value, selectionStart, selectionEnd } = field;
  return () => {
    // React watches the element's own `value`, and would take a change made through it for its own.
    Reflect.set(Object.getPrototypeOf(field) as object, 'value', value, field);
    if (selectionStart !== null) field.setSelectionRange(selectionStart, selectionEnd);
    field.dispatchEvent(new Event('input', { bubbles: true }));
  };
}

function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

/** Hands over what a keyboard-wedge scanner types, and keeps it from the page. */
export function watchWedge(onText: (text: string, at: number) => void): Unsubscribe {
  const judge = keyRunJudge();
  const swallowed = new Set<string>();
  let restoreField: (() => void) | null = null;

  function onKeyDown(event: KeyboardEvent): void {
    const character = characterOf(event);
    if (character === null) return;
    const field = fieldOf(event);
    const { opensRun, fast, scanned } = judge(character, event.timeStamp);
    if (opensRun) restoreField = field && remember(field);
    // Until Enter proves a scan, a field keeps its keys. Elsewhere a space would press a button.
    if (scanned === null && !(fast && (!field || event.ctrlKey))) return;
    swallow(event);
    swallowed.add(event.code);
    if (scanned === null) return;
    restoreField?.();
    restoreField = null;
    onText(scanned, event.timeStamp);
  }

  function onKeyUp(event: KeyboardEvent): void {
    if (swallowed.delete(event.code)) swallow(event);
  }

  window.addEventListener('keydown', onKeyDown, true);
  window.addEventListener('keyup', onKeyUp, true);
  return () => {
    window.removeEventListener('keydown', onKeyDown, true);
    window.removeEventListener('keyup', onKeyUp, true);
  };
}
