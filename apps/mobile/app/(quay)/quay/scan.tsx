import type { ReactNode } from 'react';
import { ScanPage } from '@/pages/quay/ScanPage';

export default function ScanRoute(): ReactNode {
  return <ScanPage />;
}
