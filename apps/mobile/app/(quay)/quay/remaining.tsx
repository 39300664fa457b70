import type { ReactNode } from 'react';
import { RemainingPage } from '@/pages/quay/RemainingPage';

export default function RemainingRoute(): ReactNode {
  return <RemainingPage />;
}
