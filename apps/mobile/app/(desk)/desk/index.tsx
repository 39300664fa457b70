import type { ReactNode } from 'react';
import { DashboardPage } from '@/pages/desk/DashboardPage';

export default function DashboardRoute(): ReactNode {
  return <DashboardPage />;
}
