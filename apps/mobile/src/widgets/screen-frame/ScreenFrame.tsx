import { space, stroke, widths } from '@port-tally/tokens';
import { type PropsWithChildren, type ReactNode, use, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DensityContext, styleHook } from '@/shared/theme';
import { ButtonPair, type ButtonPairProps, useGutter } from '@/shared/ui';
import { FrameHeader, type FrameHeaderProps } from './FrameHeader';

interface ScreenFrameProps extends FrameHeaderProps, ButtonPairProps, PropsWithChildren {
  /** Under the header, and never scrolled away. */
  banner?: ReactNode;
  /** False for a body that scrolls itself, such as a long list. It then has side padding only. */
  scroll?: boolean;
  /** The body returns to its top whenever this changes. */
  scrollKey?: string;
  /** Anything else for the pinned bar. It stands above the actions. */
  footer?: ReactNode;
}

export function ScreenFrame(props: ScreenFrameProps): ReactNode {
  const { banner, scroll = true, scrollKey, footer, action, secondAction, children, ...header } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const roomy = useWindowDimensions().width >= widths.sidebarFrom;
  const margin = roomy ? space[24] : gutter;
  const atDesk = use(DensityContext) === 'desk';
  const hasActions = Boolean(action ?? secondAction);
  const hasBar = hasActions || Boolean(footer);
  const column: ViewStyle = {
    width: '100%',
    maxWidth: (atDesk ? widths.deskContent : widths.quayColumn) + 2 * margin,
    alignSelf: 'center',
    paddingHorizontal: margin,
    gap: atDesk ? space[16] : space[12],
  };
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  return (
    // Android draws edge to edge, so there too the keyboard covers the window instead of resizing it.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={column}>
          <FrameHeader {...header} />
        </View>
      </View>
      {banner}
      <View role="main" style={[styles.fill, !hasBar && { paddingBottom: insets.bottom }]}>
        {scroll ? (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrolled, { paddingVertical: gutter }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
      </View>
      {hasBar && (
        <View style={[styles.bar, { paddingBottom: space[12] + insets.bottom }]}>
          <View style={column}>
            {footer}
            {hasActions && <ButtonPair action={action} secondAction={secondAction} />}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = styleHook(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  header: {
    backgroundColor: colours.card,
    borderBottomColor: colours.cardOutline,
    borderBottomWidth: stroke.card,
  },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  bar: {
    paddingTop: space[12],
    backgroundColor: colours.card,
    borderTopColor: colours.cardOutline,
    borderTopWidth: stroke.card,
  },
}));
