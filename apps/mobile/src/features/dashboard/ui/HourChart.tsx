import { space, typeScale } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MD3LightTheme } from 'react-native-paper';
import { VictoryAxis, VictoryBar, VictoryChart } from 'victory-native';
import { formatCount } from '@/shared/lib/format';
import { useTheme } from '@/shared/theme';

export interface HourBar {
  hour: string;
  total: number;
}

const HEIGHT = 220;
const LABEL_WIDTH = 72;
const PADDING = { top: space[12], right: space[12], bottom: space[32], left: space[48] };
const { fontFamily } = MD3LightTheme.fonts.default;

export function HourChart({ bars, width }: { bars: HourBar[]; width: number }): ReactNode {
  const { colours } = useTheme();
  const tickLabels = {
    fill: colours.secondText,
    fontSize: typeScale.caption.fontSize,
    fontFamily,
    padding: space[8],
  };
  // Bars are placed by number, because an hour's name comes twice on the night the clocks go back.
  const data = bars.map(({ total }, place) => ({ x: place + 1, y: total }));
  const labelEvery = Math.ceil((bars.length * LABEL_WIDTH) / width);
  return (
    <View style={styles.still}>
      <VictoryChart width={width} height={HEIGHT} padding={PADDING} domain={{ x: [0.4, bars.length + 0.6] }}>
        <VictoryAxis
          tickValues={data.map(({ x }) => x).filter((x) => (bars.length - x) % labelEvery === 0)}
          tickFormat={(x: number) => bars[x - 1]?.hour ?? ''}
          style={{ axis: { stroke: colours.cardOutline }, tickLabels }}
        />
        <VictoryAxis
          dependentAxis
          tickCount={4}
          tickFormat={(total: number) => (Number.isInteger(total) ? formatCount(total) : '')}
          style={{ axis: { stroke: 'none' }, grid: { stroke: colours.rule }, tickLabels }}
        />
        <VictoryBar
          data={data}
          barWidth={width / bars.length / 2}
          cornerRadius={{ top: space[4] }}
          style={{ data: { fill: colours.bar } }}
        />
      </VictoryChart>
    </View>
  );
}

// The chart would otherwise take the touches that should scroll the screen.
const styles = StyleSheet.create({ still: { pointerEvents: 'none', overflow: 'hidden' } });
