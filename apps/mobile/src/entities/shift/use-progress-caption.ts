import { progressText } from '@/entities/voyage';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { joinFacts } from '@/shared/lib/format';

/** The count of the voyage's scanned cargo in one line, for a header. */
export function useProgressCaption(): string {
  const { progress } = useLiveOnScreen(handheld.scanning.tally);
  return joinFacts(...progress.filter(({ measure }) => measure !== 'tonnes').map(progressText));
}
