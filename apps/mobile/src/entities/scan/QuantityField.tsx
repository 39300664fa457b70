import { quantitySchema } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepperField, type StepperFieldProps } from './StepperField';

export function parseQuantity(text: string): number | undefined {
  return /^\d+$/.test(text.trim()) ? quantitySchema.safeParse(Number(text)).data : undefined;
}

export function QuantityField(
  props: Pick<StepperFieldProps, 'value' | 'onChange'> & { label?: string },
): ReactNode {
  const { t } = useTranslation('scanning');
  const error = parseQuantity(props.value) ? undefined : t('quantity.invalid');
  return <StepperField label={t('quantity.label')} inputMode="numeric" error={error} {...props} />;
}
