import { pinSchema } from '@port-tally/domain';
import { radius, stroke, targets } from '@port-tally/tokens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/shared/theme';
import { Button, Column, Field, IconButton, Row, Text, Touchable } from '@/shared/ui';

const PIN_LENGTH = 6;
const DIGIT_ROWS = ['123', '456', '789'];

/** The field shows a dot for each digit already typed, so any digit in it is new. */
function afterEdit(pin: string, shown: string): string {
  return pin.slice(0, shown.replace(/[^•]/g, '').length) + shown.replace(/\D/g, '');
}

interface PinPadProps {
  label: string;
  error: string | undefined;
  busy: boolean;
  onSubmit: (pin: string) => void;
}

/** Keys for gloves, in place of the system's keyboard. A handheld's own keypad types into the field. */
export function PinPad({ label, error, busy, onSubmit }: PinPadProps): ReactNode {
  const { t } = useTranslation('witnessing');
  const [pin, setPin] = useState('');
  const swatch = useTheme().colours.control.outlined;
  const complete = pinSchema.safeParse(pin).success;

  function submit(): void {
    if (!complete || busy) return;
    // Emptied as it is sent, so that a second press cannot spend a second try on the same digits.
    setPin('');
    onSubmit(pin);
  }

  const digitKey = (digit: string): ReactNode => (
    <Column key={digit} grow>
      <Touchable
        swatch={swatch}
        aria-label={digit}
        style={styles.key}
        onPress={() => setPin((typed) => (typed + digit).slice(0, PIN_LENGTH))}
      >
        <Text step="display">{digit}</Text>
      </Touchable>
    </Column>
  );

  return (
    <>
      <Field
        autoFocus
        label={label}
        error={pin === '' ? error : undefined}
        // Not a password field, whose value a browser would offer to save on the clerk's device.
        value={'•'.repeat(pin.length)}
        maxLength={PIN_LENGTH}
        keyboardType="number-pad"
        autoComplete="off"
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        onChangeText={(text) => setPin((typed) => afterEdit(typed, text))}
        onSubmitEditing={submit}
      />
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{digits.split('').map(digitKey)}</Row>
      ))}
      <Row>
        <IconButton
          grow
          repeatable
          icon="backspace-outline"
          label={t('erase')}
          onPress={() => setPin(pin.slice(0, -1))}
        />
        {digitKey('0')}
        <Button
          grow
          repeatable
          tall={false}
          label={t('confirm')}
          disabled={!complete}
          iconOnly={busy}
          busy={busy}
          onPress={submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: targets.quay.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: stroke.control,
  },
});
