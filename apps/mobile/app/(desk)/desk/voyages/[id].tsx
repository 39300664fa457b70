import type { ReactNode } from 'react';
import { VoyagePage } from '@/pages/desk/VoyagePage';

export default function VoyageRoute(): ReactNode {
  return <VoyagePage />;
}
