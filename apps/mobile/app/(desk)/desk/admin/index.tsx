import type { ReactNode } from 'react';
import { AdminPage } from '@/pages/desk/AdminPage';

export default function AdminRoute(): ReactNode {
  return <AdminPage />;
}
