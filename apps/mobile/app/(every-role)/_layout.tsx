import { roleSchema } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { Guard, ScreenStack } from '@/widgets/app-root';

export default function EveryRoleLayout(): ReactNode {
  return (
    <Guard admits={roleSchema.options}>
      <ScreenStack />
    </Guard>
  );
}
