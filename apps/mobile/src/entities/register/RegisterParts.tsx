import { LIMITS } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { Column, Field, Text } from '@/shared/ui';

export function NameCell({ name, facts }: { name: string; facts: string }): ReactNode {
  return (
    <Column gap={0}>
      <Text step="strong">{name}</Text>
      {facts !== '' && (
        <Text step="caption" ink="second">
          {facts}
        </Text>
      )}
    </Column>
  );
}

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
