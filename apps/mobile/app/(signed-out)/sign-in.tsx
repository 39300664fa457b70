import type { ReactNode } from 'react';
import { SignInPage } from '@/pages/signed-out/SignInPage';

export default function SignInRoute(): ReactNode {
  return <SignInPage />;
}
