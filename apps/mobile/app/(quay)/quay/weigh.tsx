import type { ReactNode } from 'react';
import { WeighPage } from '@/pages/quay/WeighPage';

export default function WeighRoute(): ReactNode {
  return <WeighPage />;
}
