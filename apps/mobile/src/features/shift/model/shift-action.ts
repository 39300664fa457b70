import { router } from 'expo-router';
import { handheld, toastFailure } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import type { ButtonProps } from '@/shared/ui';
import type { ShiftChoice } from './use-shift-choice';

function thenTally(opening: Promise<void>): Promise<void> {
  return opening.then(() => router.dismissTo('/quay'), toastFailure);
}

/** A clerk's way onto the quay: back into their open shift, or into a new one. */
export function shiftAction({ openShift, site, voyage }: ShiftChoice): ButtonProps {
  if (openShift) {
    const resume = async (): Promise<void> => {
      if (!handheld.shifts.current.get()) await handheld.shifts.resume(openShift.shift.id);
    };
    return { label: i18n.t('shift:resume'), icon: 'play', onPress: () => thenTally(resume()) };
  }
  return {
    label: i18n.t('shift:start'),
    icon: 'play',
    onPress: () => voyage && thenTally(handheld.shifts.start(voyage.id)),
    disabled: !voyage || !site?.licenceActive,
    disabledReason: !voyage && site?.openVoyages.length ? i18n.t('shift:chooseVoyage') : undefined,
  };
}
