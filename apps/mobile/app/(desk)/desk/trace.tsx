import type { ReactNode } from 'react';
import { TracePage } from '@/pages/desk/TracePage';

export default function TraceRoute(): ReactNode {
  return <TracePage />;
}
