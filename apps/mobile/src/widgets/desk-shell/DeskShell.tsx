import { widths } from '@port-tally/tokens';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DensityContext } from '@/shared/theme';
import { Sidebar } from './Sidebar';
import { TabStrip } from './TabStrip';

/** The manager's navigation. Screen frames inside it are wider, and their controls desk-sized. */
export function DeskShell({ userName, children }: PropsWithChildren<{ userName: string }>): ReactNode {
  const wide = useWindowDimensions().width >= widths.sidebarFrom;
  const insets = useSafeAreaInsets();
  // The navigation already keeps clear of its own edge, so the screen must not pad for it again.
  const screenInsets = useMemo(() => ({ ...insets, [wide ? 'left' : 'bottom']: 0 }), [insets, wide]);
  return (
    <DensityContext value="desk">
      <View style={[styles.fill, wide && styles.beside]}>
        {wide && <Sidebar userName={userName} />}
        <SafeAreaInsetsContext value={screenInsets}>
          <View style={styles.fill}>{children}</View>
        </SafeAreaInsetsContext>
        {!wide && <TabStrip userName={userName} />}
      </View>
    </DensityContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, beside: { flexDirection: 'row' } });
