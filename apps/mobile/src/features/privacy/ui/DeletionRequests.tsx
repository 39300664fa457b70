import { deletionRefusalSchema, type DeletionRequest } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { FormDialog, Register } from '@/entities/register';
import { declineRequest, useRequests } from '../api/privacy-calls';
import { ErasureDialog, PersonPicker } from './ErasureDialogs';
import { RequestOutcome, RequestSubject } from './RequestParts';

function DeclineForm({ request }: { request: DeletionRequest }): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'decline' });
  return (
    <FormDialog
      title={t('title')}
      schema={deletionRefusalSchema}
      initial={{ note: '' }}
      fields={() => [
        {
          name: 'note',
          label: t('reason'),
          hint: t('hint', { name: request.userName }),
          keyboard: { multiline: true },
        },
      ]}
      saveLabel={t('title')}
      save={({ note }) => declineRequest(request.id, note)}
      done={t('done')}
    />
  );
}

/** A user's request names them exactly. A driver is only a name, and has to be found. */
function GrantDialog({ request }: { request: DeletionRequest }): ReactNode {
  return request.kind === 'user' ? (
    <ErasureDialog name={request.subjectName} erasure={{ kind: 'user', id: request.userId }} />
  ) : (
    <PersonPicker request={request} />
  );
}

export function DeletionRequests(): ReactNode {
  const { t } = useTranslation('privacy');
  const timeZone = useDeskSites().zoneOf();
  return (
    <Register
      title={t('requests.title')}
      list={useRequests()}
      empty={{ icon: 'shield-checkmark-outline', title: t('requests.none'), hint: t('requests.noneHint') }}
      offers={[{ label: t('find.title'), kind: 'outlined', dialog: <PersonPicker /> }]}
      columns={[
        {
          title: t('requests.person'),
          width: 220,
          cell: (request) => <RequestSubject request={request} timeZone={timeZone} />,
        },
        { title: t('requests.note'), width: 180, cell: ({ note }) => note },
        {
          title: t('requests.status'),
          width: 210,
          cell: (request) => <RequestOutcome request={request} timeZone={timeZone} />,
        },
      ]}
      offersWidth={230}
      rowOffers={(request) =>
        request.status === 'waiting'
          ? [
              { label: t('decline.action'), dialog: <DeclineForm request={request} /> },
              { label: t('erase.confirm'), dialog: <GrantDialog request={request} /> },
            ]
          : []
      }
    />
  );
}
