import type { Voyage } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteFilter, useDeskSites } from '@/entities/desk-site';
import { ChoiceChips } from '@/shared/ui';
import { useVoyages } from '../api/voyage-calls';
import { VoyageTable } from './VoyageTable';

const STATUSES = ['open', 'planned', 'closed'] as const;

export function VoyageList(): ReactNode {
  const { t } = useTranslation('voyage');
  const [status, setStatus] = useState<Voyage['status']>('open');
  const list = useVoyages({ siteId: useDeskSites().siteId, status });
  const options = STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));
  return (
    <VoyageTable
      list={list}
      status={status}
      emptyHint={t('list.noneHint')}
      above={
        <>
          <SiteFilter />
          <ChoiceChips
            oneLine
            hideLabel
            label={t('list.status')}
            options={options}
            value={status}
            onChange={setStatus}
          />
        </>
      }
    />
  );
}
