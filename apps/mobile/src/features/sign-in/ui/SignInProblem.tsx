import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { handheld, useLive } from '@/shared/api';
import { Banner } from '@/shared/ui';
import { endingText, signInProblem } from '../model/sign-in-problem';

export function SignInProblem({ failure }: { failure: unknown }): ReactNode {
  const { t } = useTranslation('signIn');
  const session = useLive(handheld.session.state);
  if (failure) return <Banner flush tone="fault" {...signInProblem(failure)} />;
  if (session.status !== 'signed-out' || !session.endedBy) return null;
  return <Banner flush tone="warning" text={endingText(session.endedBy)} detail={t('workKept')} />;
}
