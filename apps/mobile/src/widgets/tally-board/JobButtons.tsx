import { radius, space, stroke, targets, widths } from '@port-tally/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSignedIn } from '@/entities/session';
import { useTheme } from '@/shared/theme';
import { Icon, Row, Text, Touchable } from '@/shared/ui';

const JOBS = [
  { name: 'weigh', icon: 'scale-outline' },
  { name: 'incident', icon: 'warning-outline' },
  { name: 'handover', icon: 'clipboard-outline' },
  { name: 'review', icon: 'shield-checkmark-outline' },
] as const;

export function JobButtons(): ReactNode {
  const { t } = useTranslation('tally');
  const swatch = useTheme().colours.control.outlined;
  const supervising = useSignedIn().user.role === 'supervisor';
  // Four fit across a small handheld only if each is as wide as its own word.
  const crowded = useWindowDimensions().width < widths.smallHandheld && supervising;
  return (
    <Row wrap align="stretch">
      {JOBS.filter(({ name }) => supervising || name !== 'review').map(({ name, icon }) => (
        <Touchable
          key={name}
          swatch={swatch}
          aria-label={t(`job.${name}`)}
          onPress={() => router.navigate(`/quay/${name}`)}
          style={[styles.job, crowded && styles.narrow]}
        >
          <Icon name={icon} />
          <Text step="label">{t(`job.${name}`)}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  job: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: targets.quay.main,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space[4],
    borderRadius: radius.control,
    borderWidth: stroke.control,
  },
  narrow: { minWidth: targets.quay.control },
});
