import { plateKey, plateSchema } from '@port-tally/domain';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { formatKg } from '@/shared/lib/format';
import { ChoiceChips, Column, Field, Text } from '@/shared/ui';
import type { WeighForm } from '../model/use-weigh-form';

/** The plate with its registry tare beside it, over the open weighings that match what is typed so far. */
export function PlateField({ form }: { form: WeighForm }): ReactNode {
  const { t } = useTranslation('weighing');
  const { entries, load, openWeighings, registryTareKg, plateRefusals, change } = form;
  const input = useRef<TextInput>(null);
  const typed = plateKey(entries.plate);
  const waiting = openWeighings.filter(({ truckPlate }) => plateKey(truckPlate).includes(typed));
  const unlisted = t(typed ? 'plate.unknown' : 'noWeight');

  useEffect(() => {
    if (plateRefusals > 0) input.current?.focus();
  }, [plateRefusals]);

  return (
    <>
      <Field
        ref={input}
        label={t('plate.label')}
        error={plateRefusals > 0 ? t('plate.missing') : undefined}
        value={entries.plate}
        maxLength={plateSchema.maxLength ?? undefined}
        autoCapitalize="characters"
        autoComplete="off"
        onChangeText={(plate) => change({ plate, swapped: false })}
        right={
          <Column gap={0} align="flex-end" role="group" aria-label={t('plate.registryTare')}>
            <Text step="caption" ink="second">
              {t('plate.registryTare')}
            </Text>
            <Text step="strong">{registryTareKg === null ? unlisted : formatKg(registryTareKg)}</Text>
          </Column>
        }
      />
      {waiting.length > 0 && (
        <ChoiceChips
          oneLine
          label={t('waiting.title', { count: waiting.length })}
          options={waiting.map(({ id, truckPlate }) => ({ value: id, label: truckPlate }))}
          value={load.first?.weighing.id}
          onChange={(pickedId) =>
            change({
              pickedId,
              swapped: false,
              plate: waiting.find(({ id }) => id === pickedId)?.truckPlate ?? '',
            })
          }
        />
      )}
    </>
  );
}
