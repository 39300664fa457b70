import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelReader } from '@/entities/camera';
import { openScanDetail, QuantityField, ScanCard } from '@/entities/scan';
import { useProgressCaption, useShift } from '@/entities/shift';
import { DriverChips } from '@/features/drivers';
import { PositionBar, TriggerPane, TypedEntry, useRepeatLift, useScanStation } from '@/features/scanning';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { IconButton, SwitchRow } from '@/shared/ui';
import { QuayFrame } from '@/widgets/quay-frame';

const newest = handheld.scanning.latest(1);

function LastScan({ withDrivers }: { withDrivers: boolean }): ReactNode {
  const { timezone } = useShift().site;
  const [scan] = useLiveOnScreen(newest);
  if (!scan) return null;
  return (
    <>
      <ScanCard scan={scan} timeZone={timezone} onPress={openScanDetail} />
      {/* The camera is busy here, and reads a new driver's licence like any other label. */}
      {withDrivers && <DriverChips scan={scan} mayAdd={false} />}
    </>
  );
}

export function ScanPage(): ReactNode {
  const { t } = useTranslation(['scanning', 'tally']);
  const hasPieces = useShift().voyage.expectedPieces > 0;
  const { typed, quantity, cameraWanted, keepOpen, onScan, onStored } = useScanStation();
  const repeatLift = useRepeatLift();
  // Matches need all the room that the keyboard leaves.
  const aiming = typed.value === '';
  return (
    <QuayFrame
      title={t('title')}
      subtitle={useProgressCaption()}
      backTo="/quay"
      right={
        <IconButton
          icon="list"
          label={t('tally:remaining.title')}
          onPress={() => router.navigate('/quay/remaining')}
        />
      }
      footer={aiming && <PositionBar action={repeatLift} />}
    >
      <TypedEntry {...typed} onStored={onStored} />
      {aiming && (
        <>
          {cameraWanted.value ? (
            <LabelReader onScan={onScan} />
          ) : (
            <TriggerPane onUseCamera={() => cameraWanted.onChange(true)} />
          )}
          {hasPieces && <QuantityField label={t('quantity.next')} {...quantity} />}
          <LastScan withDrivers={keepOpen.value} />
          {cameraWanted.value && <SwitchRow label={t('keepOpen')} hint={t('keepOpenHint')} {...keepOpen} />}
        </>
      )}
    </QuayFrame>
  );
}
