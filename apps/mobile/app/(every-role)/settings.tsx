import type { ReactNode } from 'react';
import { SettingsPage } from '@/pages/every-role/SettingsPage';

export default function SettingsRoute(): ReactNode {
  return <SettingsPage />;
}
