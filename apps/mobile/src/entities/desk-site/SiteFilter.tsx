import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/shared/ui';
import { useDeskSites } from './DeskSites';

const ALL = 'all';

export function SiteFilter(): ReactNode {
  const { t } = useTranslation();
  const { sites, siteId, choose } = useDeskSites();
  if (sites.length < 2) return null;
  return (
    <ChoiceChips
      oneLine
      hideLabel
      label={t('site.label')}
      options={[
        { value: ALL, label: t('site.all') },
        ...sites.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={siteId ?? ALL}
      onChange={(value) => choose(value === ALL ? undefined : value)}
    />
  );
}
