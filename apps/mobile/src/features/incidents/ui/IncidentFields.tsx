import { LIMITS } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CargoLinkField } from '@/entities/cargo-link';
import { QuantityField } from '@/entities/scan';
import { FormField } from '@/shared/ui';
import type { IncidentForm } from '../model/use-incident-form';
import { CategoryChoice } from './CategoryChoice';
import { PhotoTile } from './PhotoTile';

export function IncidentFields({ form }: { form: IncidentForm }): ReactNode {
  const { t } = useTranslation('incidents');
  const { control } = form;
  const category = useController({ control, name: 'category' }).field;
  const quantity = useController({ control, name: 'quantity' }).field;
  const cargo = useController({ control, name: 'cargo' });

  return (
    <>
      <CategoryChoice value={category.value} onChange={category.onChange} />
      <CargoLinkField
        label={t('cargo.prompt')}
        value={cargo.field.value}
        onChange={cargo.field.onChange}
        error={cargo.fieldState.error && t('cargo.missing')}
      />
      <PhotoTile form={form} />
      <FormField multiline control={control} name="note" label={t('note')} maxLength={LIMITS.noteLength} />
      <QuantityField value={quantity.value} onChange={quantity.onChange} />
    </>
  );
}
