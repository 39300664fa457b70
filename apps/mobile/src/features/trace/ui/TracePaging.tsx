import type { Trace } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/ui';
import { cutOffOf } from '../model/cut-off';

interface TracePagingProps {
  trace: Trace;
  before: string | undefined;
  onMove: (before: string | undefined) => void;
}

/** A shuttle truck has more movements than one trace holds. */
export function TracePaging({ trace, before, onMove }: TracePagingProps): ReactNode {
  const { t } = useTranslation('trace');
  return (
    <>
      {before !== undefined && (
        <Banner
          tone="waiting"
          text={t('laterHidden')}
          action={{ label: t('newest'), onPress: () => onMove(undefined) }}
        />
      )}
      {trace.truncated && (
        <Banner
          tone="waiting"
          text={t('earlierHidden')}
          action={{ label: t('earlier'), onPress: () => onMove(cutOffOf(trace)) }}
        />
      )}
    </>
  );
}
