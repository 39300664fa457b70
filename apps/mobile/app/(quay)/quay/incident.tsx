import type { ReactNode } from 'react';
import { IncidentPage } from '@/pages/quay/IncidentPage';

export default function IncidentRoute(): ReactNode {
  return <IncidentPage />;
}
