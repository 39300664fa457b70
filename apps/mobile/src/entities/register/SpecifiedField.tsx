import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readTypedNumber } from '@/shared/lib/typed-number';
import { ChoiceChips, FormField, MultiChoiceChips, SwitchRow } from '@/shared/ui';
import type { FormFieldSpec, Typed } from './form-fields';

/** "12.500" and "12,500" mean opposite things in different countries. */
const READS_TWO_WAYS = /^\s*\d{1,3}[.,]\d{3}\D*$/;

interface SpecifiedFieldProps<Parsed> {
  spec: FormFieldSpec;
  control: Control<Typed, unknown, Parsed>;
  onEnter: (() => void) | undefined;
}

export function SpecifiedField<Parsed>({ spec, control, onEnter }: SpecifiedFieldProps<Parsed>): ReactNode {
  const { t } = useTranslation('admin');
  const { name, label, hint } = spec;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const typedIn = { control, name, label, hint, autoComplete: 'off', onSubmitEditing: onEnter } as const;
  const chosen = { label, hint, onChange, error: error?.message };

  switch (spec.kind) {
    case undefined:
      return <FormField {...typedIn} {...spec.keyboard} />;
    case 'number': {
      const unsure = spec.fractions && READS_TWO_WAYS.test(String(value));
      return (
        <FormField
          {...typedIn}
          hint={unsure ? t('form.readAs', { figure: String(readTypedNumber(String(value), spec)) }) : hint}
          inputMode={spec.fractions ? 'decimal' : 'numeric'}
          placeholder={spec.placeholder}
          unit={spec.unit}
        />
      );
    }
    case 'choice':
      return <ChoiceChips {...chosen} options={spec.options} value={String(value)} />;
    case 'choices':
      return (
        <MultiChoiceChips {...chosen} options={spec.options} values={Array.isArray(value) ? value : []} />
      );
    case 'switch':
      return <SwitchRow label={label} hint={hint} value={value === true} onChange={onChange} />;
  }
}
