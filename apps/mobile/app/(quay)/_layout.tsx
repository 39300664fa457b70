import type { ReactNode } from 'react';
import { QUAY_ROLES } from '@/entities/session';
import { Guard } from '@/widgets/app-root';
import { QuayStack } from '@/widgets/quay-stack';

export default function QuayLayout(): ReactNode {
  return (
    <Guard admits={QUAY_ROLES}>
      <QuayStack />
    </Guard>
  );
}
