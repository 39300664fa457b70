import { stroke } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../theme';

interface ProgressBarProps {
  /** Spoken only: put the figures in words beside the bar. */
  label: string;
  value: number;
  total: number;
}

/** The first car shows a sliver, and the last one missing leaves a gap. */
function drawnPercent(value: number, total: number): number {
  if (value <= 0 || total <= 0) return 0;
  return value >= total ? 100 : Math.min(98, Math.max(2, (100 * value) / total));
}

export function ProgressBar({ label, value, total }: ProgressBarProps): ReactNode {
  const { colours } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(total)}
      aria-valuenow={Math.round(Math.min(value, total))}
      style={styles.bar}
    >
      <Svg width="100%" height={stroke.bar}>
        <Rect width="100%" height={stroke.bar} fill={colours.barTrack} />
        <Rect width={`${drawnPercent(value, total)}%`} height={stroke.bar} fill={colours.bar} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', borderRadius: stroke.bar / 2, overflow: 'hidden' },
});
