import { useId, useState } from 'react';
import { admitTap, noteOtherInput } from './tap-guard';

export interface PressProps {
  /** Shown, or spoken for an icon-only control. */
  label: string;
  /** While a returned promise is pending, the control is busy and takes no press. */
  onPress: () => unknown;
  /** Turns off the repeat-tap guard, for keypads and steppers. */
  repeatable?: boolean;
  busy?: boolean;
}

export function usePress({ label, onPress, repeatable, busy }: PressProps): {
  press: () => void;
  working: boolean;
} {
  const id = useId();
  const [pending, setPending] = useState(false);
  const working = pending || busy === true;

  function press(): void {
    if (working) return;
    if (repeatable) noteOtherInput();
    // A control whose label changed offers another action, so the label is part of its identity.
    else if (!admitTap(id + label)) return;
    const outcome = onPress();
    if (outcome instanceof Promise && !repeatable) {
      setPending(true);
      void outcome.finally(() => setPending(false));
    }
  }

  return { press, working };
}
