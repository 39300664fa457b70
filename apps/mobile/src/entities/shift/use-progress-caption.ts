import { useTranslation } from 'react-i18next';
import { amountText } from '@/entities/scan';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { formatCount, joinFacts } from '@/shared/lib/format';

/** The voyage's count in one line, for a header: "12 of 3,000 cars". */
export function useProgressCaption(): string {
  const { t } = useTranslation('tally');
  const scanned = useLiveOnScreen(handheld.scanning.tally).progress.filter(
    ({ measure }) => measure !== 'tonnes',
  );
  return joinFacts(
    ...scanned.map(({ measure, tallied, expected }) =>
      t('talliedOf', { tallied: formatCount(tallied), amount: amountText(measure, expected) }),
    ),
  );
}
