import type { ReactNode } from 'react';
import { NotFoundPage } from '@/pages/faults/NotFoundPage';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundPage />;
}
