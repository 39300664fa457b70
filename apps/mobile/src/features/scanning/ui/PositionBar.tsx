import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps, Row } from '@/shared/ui';
import { PositionButton } from './PositionButton';

/** Pins the position beside a screen's main action, since a stale one spoils every scan after it. */
export function PositionBar({ action }: { action: ButtonProps | null }): ReactNode {
  return (
    <Row>
      <View style={styles.position}>
        <PositionButton />
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  position: { flexGrow: 1, flexShrink: 1, minWidth: 112 },
  action: { flexGrow: 3, flexShrink: 1, minWidth: 120 },
});
