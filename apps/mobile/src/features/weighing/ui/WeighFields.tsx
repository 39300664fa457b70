import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CargoLinkField } from '@/entities/cargo-link';
import { formatKg } from '@/shared/lib/format';
import { Banner, Button, Text } from '@/shared/ui';
import type { WeighForm } from '../model/use-weigh-form';
import { restoreFirstPass } from '../model/weigh-draft';
import { ManualDialog } from './ManualDialog';
import { PlateField } from './PlateField';

export function WeighFields({ form }: { form: WeighForm }): ReactNode {
  const { t } = useTranslation('weighing');
  const { entries, load, registryTareKg, change } = form;
  const { first } = load;
  const [typing, setTyping] = useState(false);
  const linkedTooSoon =
    Boolean(entries.cargo.scanId ?? entries.cargo.manifestLineId) && !(load.gross && load.tare);

  return (
    <>
      <PlateField form={form} />
      {first && !first.used && (
        <Banner
          tone="warning"
          text={t(`waiting.displaced.${first.pass}`, { weight: formatKg(first.weighing.kg) })}
          detail={t('waiting.displacedHint')}
          action={{
            label: t('waiting.restore'),
            onPress: () => change(restoreFirstPass(entries, first.pass)),
          }}
        />
      )}
      <Button
        kind="outlined"
        icon="keypad-outline"
        label={t('manual.open')}
        onPress={() => setTyping(true)}
      />
      <CargoLinkField label={t('linkCargo')} value={entries.cargo} onChange={(cargo) => change({ cargo })} />
      {linkedTooSoon && (
        <Text step="caption" ink="second">
          {t('linkNeedsTicket')}
        </Text>
      )}
      {typing && (
        <ManualDialog
          weights={load}
          registryTareKg={registryTareKg}
          onChange={change}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
