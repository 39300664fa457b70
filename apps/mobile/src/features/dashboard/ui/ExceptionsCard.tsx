import type { Dashboard } from '@port-tally/domain';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { joinFacts } from '@/shared/lib/format';
import { Button, Card, CargoCode, Column, Row, Rule, StatusBadge, Text, usePager } from '@/shared/ui';
import { type OpenException, openExceptions } from '../model/open-exceptions';
import { ResolveDialog } from './ResolveDialog';

const EXCEPTIONS_SHOWN = 4;

export function ExceptionsCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'exceptions' });
  const { mayChange, nameOf } = useDeskSites();
  // A copy, so that a ticket which arrives while the dialog is open is not resolved unseen.
  const [resolving, setResolving] = useState<OpenException | null>(null);
  const { shown, pager } = usePager(openExceptions(dashboard), EXCEPTIONS_SHOWN);

  return (
    <Card title={t('title')}>
      {shown.length === 0 && <StatusBadge tone="done" label={t('none')} />}
      {shown.map((exception) => {
        const { key, subject, siteId, findings, records } = exception;
        return (
          <Fragment key={key}>
            <Rule />
            <Row role="group" aria-label={subject}>
              <Column grow gap={0}>
                <CargoCode code={subject} />
                <Text step="caption" ink={records.scanIds ? 'fault' : 'warning'}>
                  {findings[0]?.why}
                </Text>
                <Text step="caption" ink="second">
                  {joinFacts(records.ticketIds && t('tickets', { count: findings.length }), nameOf(siteId))}
                </Text>
              </Column>
              {mayChange(siteId) && <Button label={t('resolve')} onPress={() => setResolving(exception)} />}
            </Row>
          </Fragment>
        );
      })}
      {pager}
      {resolving && <ResolveDialog exception={resolving} onClose={() => setResolving(null)} />}
    </Card>
  );
}
