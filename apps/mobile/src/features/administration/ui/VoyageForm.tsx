import { directionSchema, type StoredVoyage, voyageInputSchema } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { choicesOf, FormDialog } from '@/entities/register';
import { useSignedIn } from '@/entities/session';
import { showManifest } from '@/entities/voyage';
import { random } from '@/shared/device/random';
import { saveVoyage } from '../api/admin-calls';
import { loneSite, siteChoices } from '../model/site-choices';

export function VoyageForm({ voyage }: { voyage?: StoredVoyage }): ReactNode {
  const { t } = useTranslation(['admin', 'voyage']);
  const { sites } = useSignedIn();
  const desk = useDeskSites();
  const filteredSite = sites.find((site) => site.id === desk.siteId);
  // Made here, so that saving again after a lost reply is still one voyage.
  const [id] = useState(() => voyage?.id ?? random.uuid());
  const total = { kind: 'number', placeholder: t('voyages.fromManifest') } as const;
  return (
    <FormDialog
      title={t(voyage ? 'voyages.edit' : 'voyages.add')}
      schema={voyageInputSchema}
      initial={{
        siteId: voyage?.siteId ?? filteredSite?.id ?? loneSite(sites)[0] ?? '',
        vesselName: voyage?.vesselName ?? '',
        voyageNo: voyage?.voyageNo ?? '',
        direction: voyage?.direction ?? 'load',
        expectedUnits: String(voyage?.typedTotals.expectedUnits ?? ''),
        expectedPieces: String(voyage?.typedTotals.expectedPieces ?? ''),
        expectedTonnes: String(voyage?.typedTotals.expectedTonnes ?? ''),
      }}
      fields={() => [
        !voyage &&
          desk.sites.length > 1 && {
            name: 'siteId',
            label: t('site'),
            kind: 'choice',
            options: siteChoices(sites),
          },
        { name: 'vesselName', label: t('voyages.vessel'), keyboard: { autoCapitalize: 'words' } },
        { name: 'voyageNo', label: t('voyages.number'), keyboard: { autoCapitalize: 'characters' } },
        {
          name: 'direction',
          label: t('voyages.direction'),
          kind: 'choice',
          options: choicesOf(directionSchema.options, (direction) => t(`voyage:direction.${direction}`)),
        },
        { ...total, name: 'expectedUnits', label: t('voyages.expectedUnits'), hint: t('voyages.totalsHint') },
        { ...total, name: 'expectedPieces', label: t('voyages.expectedPieces') },
        { ...total, name: 'expectedTonnes', label: t('voyages.expectedTonnes'), unit: 't', fractions: true },
      ]}
      save={(input) => saveVoyage(id, input)}
      done={t('voyages.saved')}
      onSaved={voyage ? undefined : () => showManifest(id)}
    />
  );
}
