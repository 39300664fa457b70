import type { Tone } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Card, StatusBadge, Text } from '@/shared/ui';
import type { Reception } from '../model/indicator-monitor';
import { useIndicator } from '../model/use-indicator';

const TONES: Record<Reception, Tone> = {
  connecting: 'waiting',
  'no-link': 'fault',
  'no-bytes': 'fault',
  'no-valid-frame': 'warning',
  reading: 'done',
};

function RawBytes(): ReactNode {
  const bytes = useIndicator('lastBytes');
  if (bytes.length === 0) return null;
  const withoutParity = String.fromCharCode(...bytes.map((byte) => byte & 0x7f));
  return (
    <>
      <Text step="caption" style={styles.bytes}>
        {withoutParity.replaceAll(' ', '_').replace(/[^!-~]/g, '·')}
      </Text>
      <Text step="caption" ink="second" style={styles.bytes}>
        {bytes.map((byte) => byte.toString(16).padStart(2, '0')).join(' ')}
      </Text>
    </>
  );
}

export function ReceptionCard(): ReactNode {
  const { t } = useTranslation(['weighing', 'device']);
  const reception = useIndicator('reception');
  const fault = useIndicator('fault') ?? 'unreachable';
  return (
    <Card
      title={t('pairing.rawBytes')}
      right={<StatusBadge tone={TONES[reception]} label={t(`reception.${reception}`)} />}
    >
      <Text>{reception === 'no-link' ? t(`device:link.${fault}`) : t(`receptionAdvice.${reception}`)}</Text>
      <RawBytes />
    </Card>
  );
}

const styles = StyleSheet.create({
  bytes: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
