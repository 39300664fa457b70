import { radius, space, stroke, type Tone } from '@port-tally/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { styleHook, useTheme } from '../theme';
import { Icon, type IconName, TONE_ICONS } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TimelineStepProps extends PropsWithChildren {
  title: string;
  /** Stands beside the title. */
  subject?: ReactNode;
  time: string;
  tone?: Tone;
  icon?: IconName;
  /** The last step draws no line onward. */
  last?: boolean;
}

/** One dot and its line. Steps stand with no gap, in a list of any kind. */
export function TimelineStep({
  title,
  subject,
  time,
  tone = 'neutral',
  icon,
  last,
  children,
}: TimelineStepProps): ReactNode {
  const styles = useStyles();
  const { fill, outline } = useTheme().colours.tone[tone];
  return (
    <Row align="stretch" role="listitem">
      <Column gap={0} align="center">
        <View style={[styles.dot, { backgroundColor: fill, borderColor: outline }]}>
          <Icon name={icon ?? TONE_ICONS[tone]} size={18} ink={tone} />
        </View>
        {!last && <View style={styles.line} />}
      </Column>
      <Column grow gap={4} style={!last && styles.spaced}>
        <View style={styles.head}>
          <View style={styles.what}>
            <Text step={subject ? 'body' : 'strong'}>{title}</Text>
            {subject}
          </View>
          <Text step="caption" ink="second">
            {time}
          </Text>
        </View>
        {children}
      </Column>
    </Row>
  );
}

const DOT = 36;

const useStyles = styleHook(({ colours }) => ({
  dot: {
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: stroke.control,
  },
  line: { flex: 1, width: stroke.control, backgroundColor: colours.cardOutline },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space[8],
    paddingTop: space[4],
  },
  what: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 176,
    columnGap: space[8],
  },
  spaced: { paddingBottom: space[16] },
}));
