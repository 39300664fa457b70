import type { ReactNode } from 'react';
import { Guard, ScreenStack } from '@/widgets/app-root';

export default function ManagersLayout(): ReactNode {
  return (
    <Guard admits={['manager']}>
      <ScreenStack />
    </Guard>
  );
}
