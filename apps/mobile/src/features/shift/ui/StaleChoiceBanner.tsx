import { RequestFailure } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/ui';
import type { ShiftChoice } from '../model/use-shift-choice';

/** Says so when the sites and voyages on offer are the device's own copy. */
export function StaleChoiceBanner({ site, refresh: { error, refetch } }: ShiftChoice): ReactNode {
  const { t } = useTranslation(['shift', 'queue', 'common']);
  if (!error || !site?.known) return null;
  const offline = error instanceof RequestFailure && error.kind === 'no-network';
  return (
    <Banner
      flush
      tone={offline ? 'waiting' : 'warning'}
      icon="cloud-offline"
      text={t(offline ? 'fromDevice' : 'queue:banner.unavailable')}
      action={{ label: t('common:retry'), onPress: refetch }}
    />
  );
}
