import type { ReactNode } from 'react';
import { QueuePage } from '@/pages/quay/QueuePage';

export default function QueueRoute(): ReactNode {
  return <QueuePage />;
}
