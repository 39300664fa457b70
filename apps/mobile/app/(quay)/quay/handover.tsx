import type { ReactNode } from 'react';
import { HandoverPage } from '@/pages/quay/HandoverPage';

export default function HandoverRoute(): ReactNode {
  return <HandoverPage />;
}
