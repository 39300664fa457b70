import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/entities/session';
import { failureText } from '@/shared/api';
import { Banner, ChoiceChips, Column, EmptyNotice, FailureNotice, Spinner, Text } from '@/shared/ui';
import type { ShiftChoice } from '../model/use-shift-choice';
import { VoyageOption } from './VoyageOption';

interface VoyageChoiceProps extends ShiftChoice {
  mayStart: boolean;
}

function OpenVoyages({ site, voyage, chooseVoyage, refresh, mayStart }: VoyageChoiceProps): ReactNode {
  const { t } = useTranslation('shift');
  const { user } = useSignedIn();
  if (!site?.known) {
    if (!refresh.error || refresh.isFetching) return <Spinner />;
    return (
      <FailureNotice
        title={t('unknownVoyages')}
        hint={failureText(refresh.error)}
        onRetry={refresh.refetch}
      />
    );
  }
  if (site.openVoyages.length === 0 && user.role === 'manager') {
    const action = { label: t('addVoyage'), onPress: () => router.navigate('/desk/admin') };
    return <EmptyNotice icon="boat-outline" title={t('noVoyagesYet')} action={action} />;
  }
  if (site.openVoyages.length === 0) {
    const action = { label: t('checkAgain'), icon: 'refresh', onPress: refresh.refetch } as const;
    return <EmptyNotice icon="boat-outline" title={t('noVoyages')} action={action} />;
  }
  return (
    <Column gap={4}>
      <Text step="label" ink="second">
        {t('voyages')}
      </Text>
      <Column role={mayStart ? 'radiogroup' : 'group'} aria-label={t('voyages')}>
        {site.openVoyages.map((each) => (
          <VoyageOption
            key={each.id}
            voyage={each}
            chosen={each === voyage}
            onChoose={mayStart ? () => chooseVoyage(each.id) : undefined}
          />
        ))}
      </Column>
    </Column>
  );
}

export function VoyageChoice(props: VoyageChoiceProps): ReactNode {
  const { sites, site, chooseSite } = props;
  const { t } = useTranslation(['shift', 'tally']);
  if (!site) return <EmptyNotice icon="business-outline" title={t('noSites')} />;
  return (
    <>
      <ChoiceChips
        label={t('site')}
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={site.id}
        onChange={chooseSite}
      />
      {!site.licenceActive && <Banner tone="fault" text={t('tally:refusal.licence-inactive')} />}
      <OpenVoyages {...props} />
    </>
  );
}
