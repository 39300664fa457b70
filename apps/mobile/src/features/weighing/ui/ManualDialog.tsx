import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, passKindSchema, weightKgSchema } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatCount, formatKg } from '@/shared/lib/format';
import { Button, ConfirmDialog, FormField } from '@/shared/ui';
import type { Weights } from '../model/weigh-draft';

// Digits only: "30.000" is thirty tonnes to one clerk and thirty kilograms to another.
const typedKg = z
  .string()
  .trim()
  .regex(/^\d*$/)
  .transform((digits) => (digits === '' ? null : Number(digits)))
  .pipe(weightKgSchema.min(1).nullable());
const resolver = zodResolver(z.object({ gross: typedKg, tare: typedKg }));

interface ManualDialogProps {
  weights: Weights;
  registryTareKg: number | null;
  onChange: (typed: Partial<Weights>) => void;
  onClose: () => void;
}

export function ManualDialog({ weights, registryTareKg, onChange, onClose }: ManualDialogProps): ReactNode {
  const { t } = useTranslation('weighing', { keyPrefix: 'manual' });
  const { control, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: { gross: String(weights.gross?.kg ?? ''), tare: String(weights.tare?.kg ?? '') },
  });

  const confirm = handleSubmit((typed) => {
    for (const pass of passKindSchema.options) {
      const kg = typed[pass];
      // A weight left as it was keeps its indicator frame.
      if (kg !== weights[pass]?.kg) onChange({ [pass]: kg === null ? null : { kg, rawFrame: null } });
    }
    onClose();
  });

  return (
    <ConfirmDialog
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {passKindSchema.options.map((pass) => (
        <FormField
          key={pass}
          control={control}
          name={pass}
          label={t(`field.${pass}`)}
          unit={t('unit')}
          keyboardType="number-pad"
          errorText={t('invalid', { most: formatCount(LIMITS.weightKg) })}
        />
      ))}
      {registryTareKg !== null && (
        <Button
          kind="outlined"
          label={t('useRegistry', { weight: formatKg(registryTareKg) })}
          onPress={() => setValue('tare', String(registryTareKg), { shouldValidate: true })}
        />
      )}
    </ConfirmDialog>
  );
}
