import type { ReactNode } from 'react';
import { PrivacyPage } from '@/pages/every-role/PrivacyPage';

export default function PrivacyRoute(): ReactNode {
  return <PrivacyPage />;
}
