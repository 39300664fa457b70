import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { formatCount } from '@/shared/lib/format';
import { Button } from '@/shared/ui';
import { type OnStored, showDetail, tally, toastStored } from '../model/tallying';

/** One tap for the next sling of the same cargo. With `scanId`, it shows only while that scan is the last lift. */
export function RepeatLiftButton({ scanId }: { scanId?: string }): ReactNode {
  const { t } = useTranslation('scanning');
  const lift = useLiveOnScreen(handheld.scanning.lastLift);
  if (!lift || (scanId && scanId !== lift.id)) return null;
  const onStored: OnStored = (scan) => {
    toastStored(scan);
    if (scanId) showDetail(scan);
  };
  return (
    <Button
      icon="repeat"
      label={t('repeatLift', { quantity: formatCount(lift.quantity) })}
      onPress={() => tally(handheld.scanning.repeatLastLift, onStored)}
    />
  );
}
