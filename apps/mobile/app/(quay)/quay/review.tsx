import type { ReactNode } from 'react';
import { ReviewPage } from '@/pages/quay/ReviewPage';

export default function ReviewRoute(): ReactNode {
  return <ReviewPage />;
}
