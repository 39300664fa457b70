import { cargoTypeSchema, lineInputSchema, type ManifestLine } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { choicesOf, FormDialog, type FormFieldSpec } from '@/entities/register';
import { random } from '@/shared/device/random';
import { saveLine } from '../api/manifest-calls';

type Code = 'lineNo' | 'vin' | 'chassisNo' | 'mark' | 'containerNo' | 'billOfLading';

export function LineForm({ voyageId, line }: { voyageId: string; line?: ManifestLine }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'manifest' });
  // Made here, so that saving again after a lost reply is still one line.
  const [id] = useState(() => line?.id ?? random.uuid());
  const code = (name: Code, hint?: string): FormFieldSpec<Code> => ({
    name,
    label: t(`field.${name}`),
    hint,
    keyboard: { autoCapitalize: 'characters' },
  });
  return (
    <FormDialog
      title={t(line ? 'edit' : 'add')}
      message={t('formMessage')}
      schema={lineInputSchema}
      initial={{
        voyageId,
        lineNo: line?.lineNo ?? '',
        cargoType: line?.cargoType ?? 'vehicle',
        vin: line?.vin ?? '',
        chassisNo: line?.chassisNo ?? '',
        description: line?.description ?? '',
        expectedQty: String(line?.expectedQty ?? 1),
        mark: line?.mark ?? '',
        containerNo: line?.containerNo ?? '',
        billOfLading: line?.billOfLading ?? '',
        port: line?.port ?? '',
      }}
      fields={({ cargoType }) => [
        {
          name: 'cargoType',
          label: t('field.cargoType'),
          kind: 'choice',
          options: choicesOf(cargoTypeSchema.options, (type) => t(`cargoType.${type}`)),
        },
        code('lineNo'),
        cargoType === 'vehicle' && code('vin'),
        cargoType === 'vehicle' && code('chassisNo', t('chassisHint')),
        { name: 'description', label: t('field.description') },
        {
          name: 'expectedQty',
          label: t('field.expectedQty'),
          kind: 'number',
          ...(cargoType === 'bulk' && { unit: 't', fractions: true }),
        },
        code('mark'),
        code('containerNo'),
        code('billOfLading'),
        { name: 'port', label: t('field.port'), keyboard: { autoCapitalize: 'words' } },
      ]}
      implied={({ cargoType }) => (cargoType === 'vehicle' ? {} : { vin: null, chassisNo: null })}
      save={(input) => saveLine(id, input)}
      done={t('saved')}
    />
  );
}
