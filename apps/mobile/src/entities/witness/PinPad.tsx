import { pinSchema } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, IconButton, Row } from '@/shared/ui';

const PIN_LENGTH = 6;
const DIGIT_ROWS = ['123', '456', '789'];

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
  const complete = pinSchema.safeParse(pin).success;

  function submit(): void {
    if (!complete || busy) return;
    // Emptied as it is sent, so that a second press cannot spend a second try on the same digits.
    setPin('');
    onSubmit(pin);
  }

  const digitKey = (digit: string): ReactNode => (
    <Button
      key={digit}
      grow
      repeatable
      kind="outlined"
      label={digit}
      onPress={() => setPin((typed) => (typed + digit).slice(0, PIN_LENGTH))}
    />
  );

  return (
    <>
      <Field
        autoFocus
        secureTextEntry
        label={label}
        error={pin === '' ? error : undefined}
        value={pin}
        maxLength={PIN_LENGTH}
        keyboardType="number-pad"
        autoComplete="off"
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        onChangeText={(text) => setPin(text.replace(/\D/g, ''))}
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
