import type { ReactNode } from 'react';
import { VoyagesPage } from '@/pages/desk/VoyagesPage';

export default function VoyagesRoute(): ReactNode {
  return <VoyagesPage />;
}
