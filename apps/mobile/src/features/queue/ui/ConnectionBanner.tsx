import type { Live, QueueStatus } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { handheld, useLive } from '@/shared/api';
import { Banner } from '@/shared/ui';

const { status, retryAll } = handheld.queue;
const connectionOnly: Live<QueueStatus['connection']> = { ...status, get: () => status.get().connection };

/** Having no network is an ordinary day on deck, so that alone raises no banner. */
export function ConnectionBanner({ otherwise }: { otherwise: ReactNode }): ReactNode {
  const { t } = useTranslation(['queue', 'common']);
  const connection = useLive(connectionOnly);
  if (connection === 'online' || connection === 'no-network') return otherwise;
  const cause =
    connection === 'wrong-clock' || connection === 'untrusted-certificate' ? connection : 'unavailable';
  return (
    <Banner
      flush
      tone="warning"
      icon={cause === 'wrong-clock' ? 'time' : 'cloud-offline'}
      text={t(`banner.${cause}`)}
      action={{ label: t('common:retry'), onPress: retryAll }}
    />
  );
}
