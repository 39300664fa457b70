import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/shared/api';
import { Banner, FailureNotice, Spinner, StatusBadge } from '@/shared/ui';

type Read = Pick<UseQueryResult, 'data' | 'error' | 'isStale'> & { refetch: () => Promise<unknown> };

/** Stands in for data that has not come: a spinner, or the failure with Retry. */
export function Unread({ read }: { read: Read }): ReactNode {
  return read.error ? (
    <FailureNotice hint={failureText(read.error)} onRetry={() => read.refetch()} />
  ) : (
    <Spinner />
  );
}

/** Also turns stale while a request hangs, long before that request fails. */
export function LiveBadge({ read }: { read: Read }): ReactNode {
  const { t } = useTranslation();
  if (read.data === undefined) return null;
  return read.error || read.isStale ? (
    <StatusBadge tone="warning" label={t('server.stale')} />
  ) : (
    <StatusBadge tone="done" icon="radio-outline" label={t('server.live')} />
  );
}

export function ChangeFailure({ failure }: { failure: Error | null }): ReactNode {
  return failure && <Banner tone="fault" text={failureText(failure)} />;
}
