import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, IconButton, Row } from '@/shared/ui';

export interface StepperFieldProps extends Omit<ComponentProps<typeof Field>, 'value' | 'onChange'> {
  value: string;
  onChange: (text: string) => void;
}

/** A number that can be typed, or moved by one without taking a glove off. */
export function StepperField({ value, onChange, ...field }: StepperFieldProps): ReactNode {
  const { t } = useTranslation('scanning');
  const step = (by: number): void => onChange(String(Math.max(1, (parseInt(value, 10) || 0) + by)));
  const { label } = field;
  return (
    <Field
      {...field}
      value={value}
      onChangeText={onChange}
      selectTextOnFocus
      right={
        <Row>
          <IconButton
            repeatable
            icon="remove"
            label={t('stepper.less', { label })}
            onPress={() => step(-1)}
          />
          <IconButton repeatable icon="add" label={t('stepper.more', { label })} onPress={() => step(1)} />
        </Row>
      }
    />
  );
}
