import type { ReactNode } from 'react';
import { ManifestPage } from '@/pages/desk/ManifestPage';

export default function ManifestRoute(): ReactNode {
  return <ManifestPage />;
}
