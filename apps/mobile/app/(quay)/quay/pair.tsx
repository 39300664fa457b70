import type { ReactNode } from 'react';
import { PairingPage } from '@/pages/quay/PairingPage';

export default function PairingRoute(): ReactNode {
  return <PairingPage />;
}
