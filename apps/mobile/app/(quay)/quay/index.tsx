import type { ReactNode } from 'react';
import { TallyHomePage } from '@/pages/quay/TallyHomePage';

export default function TallyHomeRoute(): ReactNode {
  return <TallyHomePage />;
}
