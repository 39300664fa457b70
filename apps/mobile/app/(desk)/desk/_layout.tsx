import type { ReactNode } from 'react';
import { DeskLayout } from '@/pages/desk/DeskLayout';

export default function DeskRoutes(): ReactNode {
  return <DeskLayout />;
}
