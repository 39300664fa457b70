import type { ReactNode } from 'react';
import { SiteAndShiftPage } from '@/pages/every-role/SiteAndShiftPage';

export default function SiteAndShiftRoute(): ReactNode {
  return <SiteAndShiftPage />;
}
