import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DriverDialog } from '@/features/drivers';
import { CargoQuestion, type Question, scanLoop, type Step } from '@/features/scanning';
import { handheld, useLive } from '@/shared/api';
import { StatusBadge } from '@/shared/ui';

function Asked({
  question,
  more,
  timeZone,
}: {
  question: Question;
  more: number;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation('scanning');
  const { prompt } = question;
  const answer = (step: Step): Promise<void> => scanLoop.answer(question, step);
  const shared = {
    onCancel: () => scanLoop.dismiss(question),
    children: more > 0 && <StatusBadge tone="waiting" label={t('prompt.more', { count: more })} />,
  };
  if (prompt.kind !== 'driver-name' && prompt.kind !== 'unreadable-licence') {
    // With no key, the next question keeps these buttons, whose guard stops a bounce from answering it too.
    return <CargoQuestion {...shared} prompt={prompt} timeZone={timeZone} onAnswer={answer} />;
  }
  return (
    <DriverDialog
      key={question.id}
      {...shared}
      occasion={prompt.kind}
      licenceIdHash={prompt.kind === 'driver-name' ? prompt.licenceIdHash : undefined}
      onDriver={(driver) => answer(() => Promise.resolve({ kind: 'driver-stored', driver }))}
    />
  );
}

/** Stands above the screens, so that a question outlasts the scans that follow it. */
export function ScanQuestions(): ReactNode {
  const current = useLive(handheld.shifts.current);
  const [question, ...rest] = useLive(scanLoop.questions);
  const shiftId = current?.shift.id;
  useEffect(() => scanLoop.dismissAll, [shiftId]);
  return (
    current && question && <Asked question={question} more={rest.length} timeZone={current.site.timezone} />
  );
}
