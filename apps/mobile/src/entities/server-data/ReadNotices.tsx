import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/shared/api';
import { Banner, FailureNotice, Spinner, StatusBadge } from '@/shared/ui';

type Read = Pick<UseQueryResult, 'data' | 'error' | 'errorUpdateCount' | 'isStale'> & {
  refetch: () => Promise<unknown>;
};

/** Stands in for data that has not come: a spinner, or the failure with Retry. */
export function LoadingOrFailure({ read }: { read: Read }): ReactNode {
  // react-query forgets an error as each poll starts, which would swap notice and spinner for ever.
  const [lastError, setLastError] = useState(read.error);
  if (read.error && read.error !== lastError) setLastError(read.error);
  const failure = read.data === undefined && read.errorUpdateCount > 0 ? lastError : read.error;
  return failure ? <FailureNotice hint={failureText(failure)} onRetry={() => read.refetch()} /> : <Spinner />;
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
