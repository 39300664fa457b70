import { LIMITS } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { Field } from '@/shared/ui';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <Field
      label={label}
      inputMode="search"
      autoCapitalize="none"
      autoComplete="off"
      maxLength={LIMITS.nameLength}
      value={value}
      onChangeText={onChange}
    />
  );
}
