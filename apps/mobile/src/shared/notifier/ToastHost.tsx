import { space, widths } from '@port-tally/tokens';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Banner } from '../ui';
import { type Message, notifier } from './notifier';

const SHOWN_MS = 4000;

const config: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<Message>) =>
    isVisible && (
      <View style={styles.toast}>
        <Banner tone={props.tone} text={props.text} />
      </View>
    ),
};

/** Shows the messages meant for the signed-in user. Taps pass through, so a toast never blocks work. */
export function ToastHost({ userId }: { userId: string | null }): ReactNode {
  const { top } = useSafeAreaInsets();
  useEffect(
    () =>
      notifier.subscribe((recipient, message) => {
        if (recipient === null || recipient === userId) Toast.show({ type: 'message', props: message });
      }),
    [userId],
  );
  return (
    <View style={styles.layer}>
      <Toast config={config} type="message" topOffset={top + space[8]} visibilityTime={SHOWN_MS} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: widths.dialog, paddingHorizontal: space[8], pointerEvents: 'none' },
});
