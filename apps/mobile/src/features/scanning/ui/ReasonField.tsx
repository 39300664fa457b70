import { LIMITS } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { scanning } from '@/shared/i18n/en/scanning';
import { ChoiceChips, Field } from '@/shared/ui';

interface ReasonFieldProps {
  usual: readonly (keyof typeof scanning.correction.usual)[];
  value: string;
  onChange: (reason: string) => void;
}

/** The usual reasons are one tap, since typing means taking a glove off. */
export function ReasonField({ usual, value, onChange }: ReasonFieldProps): ReactNode {
  const { t } = useTranslation('scanning');
  const reasons: string[] = usual.map((name) => t(`correction.usual.${name}`));
  return (
    <>
      <ChoiceChips
        label={t('correction.reason')}
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
        value={value}
        onChange={onChange}
      />
      <Field
        label={t('correction.ownReason')}
        maxLength={LIMITS.noteLength}
        value={value}
        onChangeText={onChange}
      />
    </>
  );
}
