import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openScanDetail, ScanCard } from '@/entities/scan';
import { useShift, voyageCaption } from '@/entities/shift';
import { PositionButton, useTrigger } from '@/features/scanning';
import { handheld, toastFailure, useLiveOnScreen } from '@/shared/api';
import { scannerSource } from '@/shared/device/scanner';
import { useTheme, useThemeChoice } from '@/shared/theme';
import { Button, EmptyNotice, IconButton, Row } from '@/shared/ui';
import { CardList, QuayFrame } from '@/widgets/quay-frame';
import { StatusStrip, TallyBoard } from '@/widgets/tally-board';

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
  useTrigger();
  return (
    <QuayFrame
      title={voyage.vesselName}
      subtitle={voyageCaption(voyage)}
      right={<HeaderButtons />}
      banner={<StatusStrip />}
      scroll={false}
      footer={
        <Row wrap>
          <View style={styles.position}>
            <PositionButton />
          </View>
          <View style={styles.scan}>
            <Button icon="scan" label={t('scan')} onPress={() => router.navigate('/quay/scan')} />
          </View>
        </Row>
      }
    >
      <CardList
        above={<TallyBoard scanCount={scans.length} />}
        items={scans}
        card={(scan) => <ScanCard scan={scan} timeZone={site.timezone} onPress={openScanDetail} />}
        empty={
          <EmptyNotice icon="barcode-outline" title={t('noScans')} hint={t(`firstScan.${scannerSource}`)} />
        }
      />
    </QuayFrame>
  );
}

const styles = StyleSheet.create({ position: { flexGrow: 1, maxWidth: '100%' }, scan: { flexGrow: 3 } });
