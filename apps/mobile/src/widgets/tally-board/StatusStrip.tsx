import type { QueueStatus } from '@port-tally/sync';
import { space, stroke, type Tone, widths } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShift } from '@/entities/shift';
import { powerFacts } from '@/features/power';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { scannerSource } from '@/shared/device/scanner';
import { formatCount } from '@/shared/lib/format';
import { styleHook } from '@/shared/theme';
import { Icon, type IconName, Row, Text, useGutter } from '@/shared/ui';

const LINK_LOOKS = {
  online: { icon: 'wifi', tone: 'done' },
  offline: { icon: 'cloud-offline', tone: 'waiting' },
  down: { icon: 'warning', tone: 'warning' },
} as const;

function linkOf({ connection }: QueueStatus): keyof typeof LINK_LOOKS {
  if (connection === 'online') return 'online';
  return connection === 'no-network' ? 'offline' : 'down';
}

export function queueTone({ unsynced, failed, refused }: QueueStatus): Tone | undefined {
  if (failed + refused > 0) return 'fault';
  return unsynced > 0 ? 'waiting' : undefined;
}

function Fact({
  icon,
  text,
  tone,
  spoken,
}: {
  icon: IconName;
  text: string;
  tone?: Tone;
  spoken?: string;
}): ReactNode {
  return (
    <Row gap={4} style={useStyles().fact}>
      <Icon name={icon} size={16} ink={tone ?? 'second'} />
      <Text step={tone ? 'label' : 'caption'} ink={tone ?? 'second'} aria-label={spoken}>
        {text}
      </Text>
    </Row>
  );
}

export function StatusStrip({ pinned }: { pinned?: boolean }): ReactNode {
  const { t } = useTranslation(['tally', 'queue']);
  const styles = useStyles();
  const paddingHorizontal = useGutter();
  const queue = useLiveOnScreen(handheld.queue.status);
  const power = powerFacts(useLiveOnScreen(handheld.power), useShift().site.timezone);
  const link = linkOf(queue);
  return (
    <View role="group" aria-label={t('status')} style={pinned && [styles.pinned, { paddingHorizontal }]}>
      <Row wrap gap={4} justify="space-between" style={styles.facts}>
        <Fact {...LINK_LOOKS[link]} text={t(`queue:link.${link}`)} />
        <Fact
          icon="time"
          tone={queueTone(queue)}
          text={t('queue:queued', { amount: formatCount(queue.unsynced) })}
        />
        <Fact icon={scannerSource === 'camera' ? 'camera' : 'barcode'} text={t(`source.${scannerSource}`)} />
        {power.map((fact) => (
          <Fact key={fact.icon} {...fact} />
        ))}
      </Row>
    </View>
  );
}

const useStyles = styleHook(({ colours }) => ({
  pinned: {
    alignItems: 'center',
    paddingVertical: space[8],
    backgroundColor: colours.inset,
    borderBottomColor: colours.cardOutline,
    borderBottomWidth: stroke.card,
  },
  facts: { width: '100%', maxWidth: widths.quayColumn },
  fact: { maxWidth: '100%' },
}));
