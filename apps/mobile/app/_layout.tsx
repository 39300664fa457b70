import type { ReactNode } from 'react';
import { AppRoot } from '@/widgets/app-root';

export { CrashPage as ErrorBoundary } from '@/pages/faults/CrashPage';

export default function RootLayout(): ReactNode {
  return <AppRoot />;
}
