import type { ConfirmPrompt, ScanPrompt } from '@port-tally/sync';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineCard, parseQuantity, QuantityField, ScanCode } from '@/entities/scan';
import { failureText, handheld } from '@/shared/api';
import { formatWhen } from '@/shared/lib/format';
import { Banner, Button, ConfirmDialog, Dialog, FactRows, Text } from '@/shared/ui';
import type { Question, Step } from '../model/scan-loop';
import { resemblesVin } from '../model/typed-code';
import { CheckDigitWarning } from './ScanVerdict';

const { scanning, drivers } = handheld;

interface Asking<Prompt> extends PropsWithChildren {
  prompt: Prompt;
  timeZone: string;
  onAnswer: (step: Step) => Promise<void>;
  onCancel: () => void;
}
type Kind<Name> = Extract<ScanPrompt, { kind: Name }>;

function answers({
  prompt,
  onAnswer,
  onCancel,
}: Asking<ConfirmPrompt>): Record<'onConfirm' | 'onCancel', () => unknown> {
  return { onConfirm: () => onAnswer(() => scanning.confirm(prompt)), onCancel };
}

function Duplicate(asking: Asking<Kind<'duplicate'>>): ReactNode {
  const { t } = useTranslation('scanning');
  const { pending, earlier, countsAgain } = asking.prompt;
  const position = scanning.position.get();
  return (
    <ConfirmDialog
      {...answers(asking)}
      tone="warning"
      title={t('prompt.duplicate', { time: formatWhen(earlier.capturedAt, asking.timeZone) })}
      confirmLabel={t(countsAgain ? 'prompt.anotherLift' : 'prompt.rescan')}
    >
      <ScanCode scan={pending} />
      {earlier.holdPosition !== position && (
        <FactRows
          rows={[
            { label: t('prompt.earlierPosition'), value: earlier.holdPosition || t('position.unset') },
            { label: t('prompt.newPosition'), value: position || t('position.unset') },
          ]}
        />
      )}
      <Text>{t(countsAgain ? 'prompt.countsAgain' : 'prompt.neverTwice')}</Text>
      {asking.children}
    </ConfirmDialog>
  );
}

function Unmanifested(asking: Asking<Kind<'unmanifested'>>): ReactNode {
  const { t } = useTranslation('scanning');
  const { pending, checkDigitOk } = asking.prompt;
  const isVin = pending.codeType === 'vin';
  return (
    <ConfirmDialog
      {...answers(asking)}
      tone="warning"
      title={t('prompt.unmanifested')}
      confirmLabel={t('prompt.record')}
    >
      <ScanCode scan={pending} />
      <Text>{t('prompt.unmanifestedHint')}</Text>
      {!checkDigitOk && <CheckDigitWarning />}
      {!isVin && resemblesVin(pending.value) && (
        <Banner tone="fault" text={t('prompt.notVin')} detail={t('prompt.notVinHint')} />
      )}
      {!isVin && (
        <Button
          kind="outlined"
          icon="person"
          label={t('prompt.isDriver')}
          onPress={() => asking.onAnswer(() => drivers.fromBadge(pending))}
        />
      )}
      {asking.children}
    </ConfirmDialog>
  );
}

function Hold(asking: Asking<Kind<'hold'>>): ReactNode {
  const { t } = useTranslation('scanning');
  const { pending, hold } = asking.prompt;
  const { onConfirm, onCancel } = answers(asking);
  return (
    <Dialog
      tone="fault"
      title={t('prompt.hold')}
      onDismiss={onCancel}
      secondAction={{ label: t('prompt.recordAnyway'), onPress: onConfirm }}
      action={{ label: t('prompt.leaveIt'), onPress: onCancel }}
    >
      <ScanCode scan={pending} />
      {Boolean(hold.note) && <Banner tone="fault" icon="hand-left" text={hold.note} />}
      <Text>{t('prompt.holdHint')}</Text>
      {asking.children}
    </Dialog>
  );
}

function ChooseLine({
  prompt: { pending, lines },
  onAnswer,
  onCancel,
  children,
}: Asking<Kind<'choose-line'>>): ReactNode {
  const { t } = useTranslation(['scanning', 'common']);
  const [typed, setTyped] = useState(String(pending.quantity));
  const quantity = parseQuantity(typed);
  return (
    <Dialog
      title={t('prompt.chooseLine')}
      onDismiss={onCancel}
      secondAction={{ label: t('common:cancel'), onPress: onCancel }}
    >
      <QuantityField value={typed} onChange={setTyped} />
      {lines.map((line) => (
        <LineCard
          key={line.id}
          line={line}
          onPress={() => quantity && onAnswer(() => scanning.chooseLine(pending, line.id, quantity))}
        />
      ))}
      {children}
    </Dialog>
  );
}

type CargoPrompt = Exclude<Question['prompt'], { kind: 'driver-name' | 'unreadable-licence' }>;

export function CargoQuestion({ prompt, ...asking }: Asking<CargoPrompt>): ReactNode {
  const { t } = useTranslation(['scanning', 'common']);
  switch (prompt.kind) {
    case 'duplicate':
      return <Duplicate {...asking} prompt={prompt} />;
    case 'unmanifested':
      return <Unmanifested {...asking} prompt={prompt} />;
    case 'hold':
      return <Hold {...asking} prompt={prompt} />;
    case 'choose-line':
      return <ChooseLine key={prompt.pending.id} {...asking} prompt={prompt} />;
    case 'failed':
      return (
        <ConfirmDialog
          tone="fault"
          title={t('prompt.failed')}
          message={failureText(prompt.failure)}
          confirmLabel={t('common:retry')}
          onConfirm={() => asking.onAnswer(prompt.step)}
          onCancel={asking.onCancel}
        >
          {asking.children}
        </ConfirmDialog>
      );
  }
}
