import { type PinEntry, RequestFailure } from '@port-tally/sync';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTriggerRefused } from '@/entities/scan';
import { failureText, handheld } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { Banner, type ButtonProps, ChoiceChips, Column, Dialog, Spinner, Text } from '@/shared/ui';
import { PinPad } from './PinPad';

interface WitnessDialogProps {
  title: string;
  /** What the supervisor vouches for, with its values beneath. */
  subject: string;
  facts: string;
  onWitness: (entry: PinEntry) => Promise<unknown>;
  onClose: () => void;
  /** Offered only when no PIN can be checked now. */
  later?: ButtonProps | undefined;
}

function pinFailureText(error: Error): string {
  const code = error instanceof RequestFailure ? error.code : null;
  return code === 'wrong_pin' || code === 'pin_locked' ? i18n.t(`witnessing:${code}`) : failureText(error);
}

export function WitnessDialog({
  title,
  subject,
  facts,
  onWitness,
  onClose,
  later,
}: WitnessDialogProps): ReactNode {
  const { t } = useTranslation(['witnessing', 'common']);
  const [chosenId, choose] = useState<string>();
  const holders = useQuery({
    queryKey: ['pin-holders'],
    queryFn: handheld.weighbridge.pinHolders,
    gcTime: 0,
  });
  // Never repeated, since each try counts towards the lock, and never cached, since it holds the PIN.
  const check = useMutation({ mutationFn: (entry: PinEntry) => onWitness(entry), retry: false, gcTime: 0 });
  useTriggerRefused();

  const supervisors = holders.data ?? [];
  const supervisor =
    supervisors.length === 1 ? supervisors[0] : supervisors.find(({ id }) => id === chosenId);
  const nobodyToAsk = !holders.isPending && supervisors.length === 0;
  const uncheckable = check.error instanceof RequestFailure && check.error.code !== 'wrong_pin';

  return (
    <Dialog
      closeButton
      title={title}
      onDismiss={() => check.isPending || onClose()}
      action={nobodyToAsk || uncheckable ? later : undefined}
    >
      <Column gap={0}>
        <Text step="strong">{subject}</Text>
        <Text step="caption" ink="second" numberOfLines={3}>
          {facts}
        </Text>
      </Column>
      {holders.isPending && <Spinner />}
      {nobodyToAsk && (
        <Banner
          tone="warning"
          text={t(holders.isError ? 'noServer' : 'noSupervisor')}
          detail={t(holders.isError ? 'noServerHint' : 'noSupervisorHint')}
          action={{ label: t('common:retry'), onPress: () => holders.refetch() }}
        />
      )}
      {supervisors.length > 1 && (
        <ChoiceChips
          label={t('supervisor')}
          hideLabel={Boolean(supervisor)}
          oneLine={Boolean(supervisor)}
          options={supervisors.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
            disabled: check.isPending,
          }))}
          value={chosenId}
          onChange={(id) => {
            choose(id);
            check.reset();
          }}
        />
      )}
      {supervisor && (
        <PinPad
          key={supervisor.id}
          label={t('pinOf', { name: supervisor.displayName })}
          error={check.error ? pinFailureText(check.error) : undefined}
          busy={check.isPending}
          onSubmit={(pin) => check.mutate({ supervisorId: supervisor.id, pin })}
        />
      )}
    </Dialog>
  );
}
