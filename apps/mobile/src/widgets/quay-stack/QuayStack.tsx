import type { ReactElement, ReactNode } from 'react';
import { OnShift } from '@/entities/shift';
import { ScreenStack } from '@/widgets/app-root';
import { ScanQuestions } from './ScanQuestions';

/** These are also read between shifts. */
const OFF_SHIFT = ['quay/handover', 'quay/queue'];

function needingShift({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return OFF_SHIFT.includes(route.name) ? children : <OnShift>{children}</OnShift>;
}

export function QuayStack(): ReactNode {
  return (
    <>
      <ScreenStack screenLayout={needingShift} />
      <ScanQuestions />
    </>
  );
}
