import type { ShiftView } from '@port-tally/sync';
import { Redirect } from 'expo-router';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { handheld, useLive } from '@/shared/api';
import { useProvided } from '@/shared/lib/use-provided';
import { DialogHost } from '@/shared/ui';

const ShiftContext = createContext<ShiftView | null>(null);

/** Shows a screen only during a shift, and otherwise leads to Site & Shift. */
export function OnShift({ children }: PropsWithChildren): ReactNode {
  const current = useLive(handheld.shifts.current);
  if (!current) return <Redirect href="/shift" />;
  return (
    <ShiftContext key={current.shift.id} value={current}>
      <DialogHost>{children}</DialogHost>
    </ShiftContext>
  );
}

/** The shift being worked, with its site and voyage. */
export function useShift(): ShiftView {
  return useProvided(ShiftContext, 'OnShift');
}
