import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, resolutionSchema } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { ChangeFailure, useServerChange } from '@/entities/server-data';
import { formatWhen, joinFacts } from '@/shared/lib/format';
import { toast } from '@/shared/notifier';
import { Column, ConfirmDialog, FormField, Text, usePager } from '@/shared/ui';
import { resolveException } from '../api/dashboard-calls';
import type { OpenException } from '../model/open-exceptions';

const FINDINGS_SHOWN = 5;
const resolver = zodResolver(resolutionSchema.pick({ note: true }));

export function ResolveDialog({
  exception,
  onClose,
}: {
  exception: OpenException;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'exceptions' });
  const { subject, siteId, findings, records } = exception;
  const timeZone = useDeskSites().zoneOf(siteId);
  const { shown, pager } = usePager(findings, FINDINGS_SHOWN);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { note: '' } });
  const resolve = useServerChange(async (note: string) => {
    await resolveException({ ...records, note });
    toast(t('resolved', { subject }));
    onClose();
  });

  return (
    <ConfirmDialog
      title={t('resolveTitle', { subject })}
      confirmLabel={t('resolve')}
      busy={resolve.isPending}
      onConfirm={handleSubmit(({ note }) => resolve.mutate(note))}
      onCancel={onClose}
      footer={<ChangeFailure failure={resolve.error} />}
    >
      {shown.map(({ id, ticketNo, at, why }) => (
        <Column key={id} gap={0}>
          <Text step="label" ink="second">
            {joinFacts(ticketNo && t('ticket', { ticketNo }), formatWhen(at, timeZone))}
          </Text>
          <Text>{why}</Text>
        </Column>
      ))}
      {pager}
      <FormField
        multiline
        control={control}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        errorText={t('noteMissing')}
        maxLength={LIMITS.noteLength}
      />
    </ConfirmDialog>
  );
}
