import type { ScanDetail } from '@port-tally/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgressCaption } from '@/entities/shift';
import { DriverChips } from '@/features/drivers';
import { ScanPhotos, usePhotoTaking } from '@/features/photos';
import {
  CheckDigitWarning,
  CorrectionButtons,
  CorrectionHistory,
  PositionButton,
  ScanFacts,
  ScanVerdict,
  useRepeatLift,
  useTrigger,
} from '@/features/scanning';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { Button, EmptyNotice } from '@/shared/ui';
import { QuayFrame } from '@/widgets/quay-frame';
import { goBack } from '@/widgets/screen-frame';

function KnownScan({ scan }: { scan: ScanDetail }): ReactNode {
  const { t } = useTranslation(['scanning', 'common']);
  const taking = usePhotoTaking(scan);
  const repeatLift = useRepeatLift(scan.id);
  const logIncident = (): void =>
    router.navigate({ pathname: '/quay/incident', params: { scanId: scan.id } });
  return (
    <QuayFrame
      title={t('detail.title')}
      subtitle={useProgressCaption()}
      backTo="/quay"
      scrollKey={scan.id}
      secondAction={taking.action}
      // Each driver and photo was stored as it was given, in case the next trigger pull came first.
      action={{ label: t('common:save'), onPress: () => goBack('/quay') }}
    >
      <ScanVerdict scan={scan} />
      {repeatLift && <Button icon="repeat" {...repeatLift} />}
      <DriverChips scan={scan} />
      {!scan.checkDigitOk && <CheckDigitWarning />}
      <ScanPhotos scan={scan} taking={taking} />
      <PositionButton scan={scan} />
      <Button kind="outlined" icon="warning-outline" label={t('detail.incident')} onPress={logIncident} />
      <CorrectionButtons key={scan.id} scan={scan} />
      <CorrectionHistory scan={scan} />
      <ScanFacts scan={scan} />
    </QuayFrame>
  );
}

export function ScanDetailPage(): ReactNode {
  const { t } = useTranslation('scanning');
  const { scanId = '' } = useLocalSearchParams<{ scanId?: string }>();
  const scan = useLiveOnScreen(useMemo(() => handheld.scanning.detail(scanId), [scanId]));
  useTrigger();
  if (scan) return <KnownScan scan={scan} />;
  return (
    <QuayFrame title={t('detail.title')} backTo="/quay">
      <EmptyNotice icon="help-circle-outline" title={t('detail.unknown')} />
    </QuayFrame>
  );
}
