import { newDeletionRequestSchema, personSchema } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { choicesOf, FormDialog } from '@/entities/register';
import { LoadingOrFailure } from '@/entities/server-data';
import { useSignedIn } from '@/entities/session';
import { Card, PagedSection } from '@/shared/ui';
import { lodgeRequest, useOwnRequests } from '../api/privacy-calls';
import { RequestOutcome, RequestSubject } from './RequestParts';

export function RequestForm(): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'form' });
  return (
    <FormDialog
      title={t('title')}
      schema={newDeletionRequestSchema}
      initial={{ kind: 'user', driverName: '', note: '' }}
      fields={({ kind }) => [
        {
          name: 'kind',
          label: t('whose'),
          hint: kind === 'user' ? t('ownHint') : undefined,
          kind: 'choice',
          options: choicesOf(personSchema.shape.kind.options, (each) => t(each)),
        },
        kind === 'driver' && {
          name: 'driverName',
          label: t('driverName'),
          keyboard: { autoCapitalize: 'words' },
        },
        { name: 'note', label: t('note'), keyboard: { multiline: true } },
      ]}
      saveLabel={t('send')}
      save={lodgeRequest}
      done={t('sent')}
    />
  );
}

/** The requests that the signed-in user has lodged, with what came of each. */
export function OwnRequests(): ReactNode {
  const { t } = useTranslation('privacy');
  const timeZone = useSignedIn().sites[0]?.timezone ?? 'UTC';
  const read = useOwnRequests();
  if (!read.data) return <LoadingOrFailure read={read} />;
  return (
    <PagedSection title={t('own')} items={read.data.items}>
      {(request) => (
        <Card key={request.id} gap={8}>
          <RequestSubject request={request} timeZone={timeZone} />
          <RequestOutcome request={request} timeZone={timeZone} />
        </Card>
      )}
    </PagedSection>
  );
}
