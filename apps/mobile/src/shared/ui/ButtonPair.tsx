import { space } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

export interface ButtonPairProps {
  action?: ButtonProps | undefined;
  secondAction?: ButtonProps | undefined;
}

/** An outlined button left of a wider filled one. They stack when their words do not fit side by side. */
export function ButtonPair({ action, secondAction }: ButtonPairProps): ReactNode {
  // The reason runs under both buttons, so that its length does not decide their widths.
  const reason = action?.disabledReason;
  return (
    <Column gap={4}>
      <View style={styles.pair}>
        {secondAction && (
          <View style={styles.second}>
            <Button kind="outlined" tall {...secondAction} />
          </View>
        )}
        {action && (
          <View style={styles.main}>
            <Button
              tall
              {...action}
              disabledReason={undefined}
              disabled={action.disabled || Boolean(reason)}
            />
          </View>
        )}
      </View>
      {Boolean(reason) && (
        <Text step="caption" ink="second" align="center">
          {reason}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space[12] },
  second: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 3, maxWidth: '100%' },
});
