import type { FailureCode } from '@port-tally/domain';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';
import { i18n } from '@/shared/i18n';
import { formatCount } from '@/shared/lib/format';
import { readTypedNumber } from '@/shared/lib/typed-number';

/** What a form holds: text as it was typed, choices and switches. */
export type Typed = Record<string, string | boolean | string[]>;

interface Choice {
  value: string;
  label: string;
}

type Keyboard = Pick<
  TextInputProps,
  'autoCapitalize' | 'autoComplete' | 'inputMode' | 'multiline' | 'secureTextEntry'
>;

export type FormFieldSpec<Name = string> = {
  name: Name;
  label: string;
  hint?: string | undefined;
  /** A failure code from the server that is about this field, and so is shown beside it. */
  refusedWith?: FailureCode;
} & (
  | {
      kind?: undefined;
      keyboard?: Keyboard;
      /** Says what the schema's pattern wants. */ wrongShape?: string;
    }
  | { kind: 'number'; unit?: string | undefined; fractions?: boolean; placeholder?: string }
  | { kind: 'choice' | 'choices'; options: Choice[] }
  | { kind: 'switch' }
);

export interface FormShape<Name extends string = string> {
  initial: Record<Name, Typed[string]>;
  /** The fields to show for what is typed so far. A value with no field is sent as it stands. */
  fields: (typed: Partial<Typed>) => (FormFieldSpec<NoInfer<Name>> | false)[];
  /** Values that follow from others, such as a field that no longer applies. */
  implied?: (typed: Partial<Typed>) => Record<string, unknown>;
}

export function choicesOf<Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Choice[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

export function withNumbersRead(typed: Typed, fields: FormFieldSpec[]): Record<string, unknown> {
  const read: Record<string, unknown> = { ...typed };
  for (const field of fields) {
    if (field.kind === 'number') read[field.name] = readTypedNumber(String(typed[field.name]), field);
  }
  return read;
}

const t = i18n.getFixedT(null, 'admin', 'problem');

/** A schema's complaint in plain words. One that the schema words itself never comes here. */
export function plainWords(issue: z.core.$ZodRawIssue, fields: FormFieldSpec[]): string {
  const field = fields.find(({ name }) => name === issue.path?.[0]);
  if (field?.kind === 'choice' || field?.kind === 'choices') return t(field.kind);
  if (issue.input === '' || issue.input === null) return t('missing');
  if (issue.code === 'invalid_type') return t(issue.expected === 'int' ? 'notWhole' : 'notNumber');
  if (issue.code === 'too_big') {
    const limit = formatCount(Number(issue.maximum));
    return t(issue.origin === 'string' ? 'tooLong' : 'tooLarge', { limit });
  }
  if (issue.code === 'too_small') {
    const limit = formatCount(Number(issue.minimum));
    if (issue.origin === 'string') return t('tooShort', { limit });
    return t(issue.inclusive ? 'tooSmall' : 'notAbove', { limit });
  }
  return (field && !field.kind && field.wrongShape) || t('wrongShape');
}
