import type { ReactNode } from 'react';
import { Guard, ScreenStack } from '@/widgets/app-root';

export default function SignedOutLayout(): ReactNode {
  return (
    <Guard admits={['signed-out']} others="/shift">
      <ScreenStack />
    </Guard>
  );
}
