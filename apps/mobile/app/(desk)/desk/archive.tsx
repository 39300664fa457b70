import type { ReactNode } from 'react';
import { ArchivePage } from '@/pages/desk/ArchivePage';

export default function ArchiveRoute(): ReactNode {
  return <ArchivePage />;
}
