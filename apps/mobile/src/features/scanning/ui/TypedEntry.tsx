import type { LineView } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCountedLine, LineMatches, LineSearchField } from '@/entities/scan';
import { handheld } from '@/shared/api';
import { Button } from '@/shared/ui';
import { type OnStored, tally } from '../model/tallying';
import { lineEndingIn } from '../model/typed-code';
import { useLineTally } from './use-line-tally';

interface TypedEntryProps {
  value: string;
  onChange: (text: string) => void;
  onStored: OnStored;
}

/** For a torn label, or cargo that has none. */
export function TypedEntry({ value: text, onChange, onStored }: TypedEntryProps): ReactNode {
  const { t } = useTranslation('scanning');
  const lineTally = useLineTally(onStored);
  const { scan, searchLines, tallyLine } = handheld.scanning;
  const tallyAsTyped = (): Promise<void> => tally(() => scan(text, 'typed'), onStored);
  const pick = (line: LineView): unknown =>
    isCountedLine(line) ? lineTally.pick(line) : tally(() => tallyLine(line.id), onStored);

  function submit(): void {
    const matches = searchLines(text);
    const line = lineEndingIn(text, matches);
    if (line) pick(line);
    else if (matches.length === 0 && text.trim()) void tallyAsTyped();
  }

  return (
    <>
      <LineSearchField value={text} onChange={onChange} onSubmit={submit} />
      <LineMatches text={text} onPick={pick} />
      {text.trim() !== '' && (
        <Button kind="outlined" icon="create-outline" label={t('tallyTyped')} onPress={tallyAsTyped} />
      )}
      {lineTally.dialog}
    </>
  );
}
