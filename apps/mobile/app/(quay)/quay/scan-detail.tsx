import type { ReactNode } from 'react';
import { ScanDetailPage } from '@/pages/quay/ScanDetailPage';

export default function ScanDetailRoute(): ReactNode {
  return <ScanDetailPage />;
}
