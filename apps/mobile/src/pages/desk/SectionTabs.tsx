import { radius, space, stroke } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook, useTheme } from '@/shared/theme';
import { Row, StatusBadge, Text, Touchable, useWidth } from '@/shared/ui';

const ROOMY = 600;
const MOST_ACROSS = 4;

interface SectionTabsProps {
  label: string;
  tabs: { name: string; label: string; waiting: number }[];
  current: string;
  onChange: (name: string) => void;
}

/** Underlined, so that they are not taken for the filter chips beneath them. */
export function SectionTabs({ label, tabs, current, onChange }: SectionTabsProps): ReactNode {
  const { page, rule } = useTheme().colours;
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  // Too many for a phone's one row make two, since a tab scrolled out of sight is never found.
  const share = width < ROOMY && [styles.sharing, tabs.length > MOST_ACROSS && styles.third];
  return (
    <Row wrap gap={0} role="tablist" aria-label={label} onLayout={onLayout} style={styles.strip}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.name}
          role="tab"
          aria-selected={tab.name === current}
          swatch={{ fill: page, outline: page, pressed: rule }}
          onPress={() => onChange(tab.name)}
          style={[styles.tab, share]}
        >
          <Text step="strong" ink={tab.name === current ? 'accent' : 'second'}>
            {tab.label}
          </Text>
          {tab.waiting > 0 && <StatusBadge tone="waiting" label={String(tab.waiting)} />}
          {tab.name === current && <View style={styles.underline} />}
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = styleHook(({ colours }) => ({
  strip: { borderBottomColor: colours.cardOutline, borderBottomWidth: stroke.card },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[4],
    minHeight: space[48],
    paddingHorizontal: space[16],
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  sharing: { flexGrow: 1, paddingHorizontal: 0 },
  third: { flexBasis: '30%' },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: space[4],
    backgroundColor: colours.accentText,
  },
}));
