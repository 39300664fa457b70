import { radius, space, stroke, type Tone, widths } from '@port-tally/tokens';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DensityContext, styleHook } from '../theme';
import { IconButton } from './Button';
import { ButtonPair, type ButtonPairProps } from './ButtonPair';
import { Icon, TONE_ICONS } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useGutter } from './use-gutter';
import { useModalKeys } from './use-modal-keys';

interface DialogWords extends PropsWithChildren {
  /** True unless given, for a dialog that is mounted only while it is needed. */
  visible?: boolean;
  title: string;
  message?: string | undefined;
  tone?: Tone | undefined;
  /** Pinned above the buttons, so that a failed save is seen under a long form. */
  footer?: ReactNode;
}

interface DialogProps extends DialogWords, ButtonPairProps {
  /** Called for the back key and Escape. A tap outside does nothing: sleeves brush screens. */
  onDismiss: () => void;
  /** Twice the usual width, for a photo or a table. */
  wide?: boolean;
  /** For a dialog whose two buttons are both decisions. */
  closeButton?: boolean;
}

function Panel(props: DialogProps): ReactNode {
  const { title, message, tone, onDismiss, wide, closeButton, footer, action, secondAction, children } =
    props;
  const { t } = useTranslation();
  const styles = useStyles();
  const padding = useGutter();
  const panelRef = useModalKeys(onDismiss);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <SafeAreaView style={styles.place}>
        <View
          ref={panelRef}
          role="dialog"
          aria-modal
          aria-label={title}
          aria-live="polite"
          tabIndex={0}
          style={[styles.panel, wide && styles.wide]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.body, { padding }]}>
            <Row gap={8} align={closeButton ? 'center' : 'flex-start'}>
              {tone && <Icon name={TONE_ICONS[tone]} size={26} ink={tone} />}
              <Text step="title" role="heading" aria-level={2} grow>
                {title}
              </Text>
              {closeButton && <IconButton icon="close" label={t('close')} onPress={onDismiss} />}
            </Row>
            {Boolean(message) && <Text ink="second">{message}</Text>}
            {children}
          </ScrollView>
          {(action ?? secondAction) && (
            <View style={[styles.actions, { padding }]}>
              {footer}
              <ButtonPair action={action} secondAction={secondAction} />
            </View>
          )}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** Drawn in the screen's own window, not a native modal, so a wedge scanner is still heard behind it. */
export function Dialog({ visible = true, ...panel }: DialogProps): ReactNode {
  const density = use(DensityContext);
  if (!visible) return null;
  return (
    <Portal>
      <DensityContext value={density}>
        <Panel {...panel} />
      </DensityContext>
    </Portal>
  );
}

/** Dialogs are drawn at the nearest host, and their content sees only the providers above it. */
export const DialogHost = Portal.Host;

interface ConfirmDialogProps extends DialogWords {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  onCancel: () => void;
  danger?: boolean;
  busy?: boolean;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { confirmLabel, cancelLabel, onConfirm, onCancel, danger, busy, ...words } = props;
  const { t } = useTranslation();
  return (
    <Dialog
      {...words}
      onDismiss={onCancel}
      secondAction={{ label: cancelLabel ?? t('cancel'), onPress: onCancel }}
      action={{ label: confirmLabel, onPress: onConfirm, kind: danger ? 'danger' : 'main', busy }}
    />
  );
}

const useStyles = styleHook(({ colours }) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  place: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space[8] },
  panel: {
    width: '100%',
    maxWidth: widths.dialog,
    flexShrink: 1,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colours.card,
    borderColor: colours.cardOutline,
    borderRadius: radius.card,
    borderWidth: stroke.card,
  },
  wide: { maxWidth: 2 * widths.dialog },
  body: { gap: space[12] },
  actions: { gap: space[12], borderTopColor: colours.rule, borderTopWidth: stroke.card },
}));
