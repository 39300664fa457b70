import { useTranslation } from 'react-i18next';
import { scanLabel } from '@/entities/scan';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { formatCount } from '@/shared/lib/format';
import { toast } from '@/shared/notifier';
import type { ButtonProps } from '@/shared/ui';
import { type OnStored, showDetail, tally } from './tallying';

/** One tap for the next sling of the same cargo. On a scan's detail, only while that scan is the last lift. */
export function useRepeatLift(shownScanId?: string): ButtonProps | null {
  const { t } = useTranslation('scanning');
  const lift = useLiveOnScreen(handheld.scanning.lastLift);
  if (!lift || (shownScanId && shownScanId !== lift.id)) return null;

  const quantity = formatCount(lift.quantity);
  const onStored: OnStored = (scan) => {
    // The new lift looks just like the last, so nothing else shows that the tap counted.
    toast(t('talliedLift', { quantity, cargo: scanLabel(scan) }));
    if (shownScanId) showDetail(scan);
  };
  return {
    label: t('repeatLift', { quantity }),
    onPress: () => tally(handheld.scanning.repeatLastLift, onStored),
  };
}
