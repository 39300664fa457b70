import { LIMITS } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { widths } from '@port-tally/tokens';
import { StyleSheet } from 'react-native';
import { SiteFilter, useDeskSites } from '@/entities/desk-site';
import { Column, FormField, Row } from '@/shared/ui';
import { useArchivedVoyages } from '../api/voyage-calls';
import { useArchiveForm } from '../model/use-archive-form';
import { ArchiveTotals } from './ArchiveTotals';
import { VoyageTable } from './VoyageTable';

export function Archive(): ReactNode {
  const { t } = useTranslation('voyage', { keyPrefix: 'archive' });
  const { control, dates, search } = useArchiveForm();
  const filter = { siteId: useDeskSites().siteId, ...dates };
  return (
    <VoyageTable
      list={useArchivedVoyages(filter, search)}
      status="closed"
      emptyHint={t('noneHint')}
      above={
        <>
          <SiteFilter />
          <Row align="flex-start" style={styles.fields}>
            {(['from', 'to'] as const).map((name) => (
              <Column key={name} grow>
                <FormField
                  control={control}
                  name={name}
                  label={t(name)}
                  placeholder={t('dateExample')}
                  keyboardType="numbers-and-punctuation"
                />
              </Column>
            ))}
          </Row>
          <ArchiveTotals filter={filter} />
          <Column style={styles.fields}>
            <FormField
              control={control}
              name="search"
              label={t('search')}
              placeholder={t('searchExample')}
              maxLength={LIMITS.nameLength}
            />
          </Column>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ fields: { maxWidth: widths.dialog } });
