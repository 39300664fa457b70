import { createContext, type ReactNode, useMemo, useState } from 'react';
import { useProvided } from '@/shared/lib/use-provided';

interface Slot {
  /** Takes the place of the dialog that is there. */
  show: (dialog: ReactNode) => void;
  close: () => void;
}

const SlotContext = createContext<Slot | null>(null);

/** Holds one dialog at a time. It keeps the record it was opened on, however the list moves meanwhile. */
export function useDialogSlot(): Slot & { dialog: ReactNode } {
  const [shown, show] = useState<ReactNode>(null);
  const slot = useMemo(
    // A slow save that ends after its dialog was left must not close the next one.
    (): Slot => ({ show, close: () => show((now) => (now === shown ? null : now)) }),
    [shown],
  );
  return { ...slot, dialog: <SlotContext value={slot}>{shown}</SlotContext> };
}

export function useOwnDialog(): Slot {
  return useProvided(SlotContext, 'useDialogSlot');
}
