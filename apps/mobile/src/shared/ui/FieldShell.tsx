import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldWords {
  label: string;
  /** Keeps the label for screen readers only, where the place makes it plain. */
  hideLabel?: boolean;
  hint?: string | undefined;
  error?: string | undefined;
}

export function FieldError({ text }: { text: string }): ReactNode {
  return (
    <Row gap={4} align="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={18} ink="fault" />
      <Text step="label" ink="fault">
        {text}
      </Text>
    </Row>
  );
}

/** The label above an input, and its error or hint beneath. */
export function FieldShell({
  label,
  hideLabel,
  hint,
  error,
  children,
}: PropsWithChildren<FieldWords>): ReactNode {
  return (
    <Column gap={4}>
      {!hideLabel && (
        <Text step="label" ink="second">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError text={error} /> : null}
      {!error && Boolean(hint) && (
        <Text step="caption" ink="second">
          {hint}
        </Text>
      )}
    </Column>
  );
}
