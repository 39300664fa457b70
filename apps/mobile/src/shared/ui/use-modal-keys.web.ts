import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';

const DIALOGS = '[role="dialog"]';

/**
 * Escape dismisses the top dialog, and Tab stays inside it. Focus goes to the panel and never to a
 * button, so the Enter that ends a wedge scan presses nothing. Returns the ref for the panel.
 */
export function useModalKeys(onDismiss: () => void): RefObject<HTMLElement | null> {
  const panelRef = useRef<HTMLElement>(null);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    const panel = panelRef.current;
    if (!panel) return;
    const onTop = (): boolean => Array.from(document.querySelectorAll(DIALOGS)).at(-1) === panel;
    const keepFocus = (): void => {
      if (onTop() && !panel.contains(document.activeElement)) panel.focus();
    };
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape' && onTop()) dismiss();
    };
    const open = new AbortController();
    keepFocus();
    document.addEventListener('focusin', keepFocus, { signal: open.signal });
    document.addEventListener('keyup', onKey, { signal: open.signal });
    return () => open.abort();
  }, []);

  return panelRef;
}
