import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { openScanDetail, ScanCard } from '@/entities/scan';
import { useShift } from '@/entities/shift';
import { voyageCaption } from '@/entities/voyage';
import { PositionBar, useTrigger } from '@/features/scanning';
import { handheld, toastFailure, useLiveOnScreen } from '@/shared/api';
import { scannerSource } from '@/shared/device/scanner';
import { useTheme, useThemeChoice } from '@/shared/theme';
import { Card, Column, EmptyNotice, IconButton } from '@/shared/ui';
import { CardList, QuayFrame } from '@/widgets/quay-frame';
import { StatusStrip, TallyBoard } from '@/widgets/tally-board';

/** On a shorter screen the status strip scrolls away, to leave room for the scans. */
const PINNED_STRIP_FROM = 640;

function HeaderButtons(): ReactNode {
  const { t } = useTranslation('settings');
  const { choose } = useThemeChoice();
  const other = useTheme().name === 'day' ? 'night' : 'day';
  return (
    <>
      <IconButton
        icon={other === 'night' ? 'moon-outline' : 'sunny-outline'}
        label={t(`theme.switchTo.${other}`)}
        onPress={() => void choose(other).catch(toastFailure)}
      />
      <IconButton icon="settings-outline" label={t('title')} onPress={() => router.navigate('/settings')} />
    </>
  );
}

export function TallyHomePage(): ReactNode {
  const { t } = useTranslation('tally');
  const { voyage, site } = useShift();
  const scans = useLiveOnScreen(handheld.scanning.scans);
  const roomy = useWindowDimensions().height >= PINNED_STRIP_FROM;
  useTrigger();
  return (
    <QuayFrame
      title={voyage.vesselName}
      subtitle={voyageCaption(voyage)}
      right={<HeaderButtons />}
      banner={roomy && <StatusStrip pinned />}
      scroll={false}
      footer={
        <PositionBar
          action={{ label: t('scan'), icon: 'scan', onPress: () => router.navigate('/quay/scan') }}
        />
      }
    >
      <CardList
        above={
          <Column>
            {!roomy && <StatusStrip />}
            <TallyBoard scanCount={scans.length} />
          </Column>
        }
        items={scans}
        card={(scan) => <ScanCard scan={scan} timeZone={site.timezone} onPress={openScanDetail} />}
        empty={
          <Card>
            <EmptyNotice icon="barcode-outline" title={t('noScans')} hint={t(`firstScan.${scannerSource}`)} />
          </Card>
        }
      />
    </QuayFrame>
  );
}
