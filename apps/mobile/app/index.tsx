import type { ReactNode } from 'react';
import { Guard } from '@/widgets/app-root';

/** Admits nobody, so each visitor is sent to their own home. */
export default function IndexRoute(): ReactNode {
  return <Guard admits={[]} />;
}
