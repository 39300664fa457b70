import type { LineView } from '@port-tally/sync';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { handheld } from '@/shared/api';
import { Field, IconButton, Text } from '@/shared/ui';
import { LineCard } from './LineCard';

const MOST_SHOWN = 8;

interface LineSearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
}

export function LineSearchField({ value, onChange, onSubmit }: LineSearchFieldProps): ReactNode {
  const { t } = useTranslation('tally');
  return (
    <Field
      hideLabel
      label={t('line.search')}
      placeholder={t('line.searchExample')}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoCapitalize="characters"
      autoComplete="off"
      returnKeyType="search"
      right={value !== '' && <IconButton icon="close" label={t('line.clear')} onPress={() => onChange('')} />}
    />
  );
}

export function LineMatches({
  text,
  onPick,
}: {
  text: string;
  onPick: (line: LineView) => unknown;
}): ReactNode {
  const { t } = useTranslation('tally');
  const sought = useDeferredValue(text.trim());
  const lines = useMemo(() => handheld.scanning.searchLines(sought), [sought]);
  if (sought === '') return null;
  return (
    <>
      {lines.slice(0, MOST_SHOWN).map((line) => (
        <LineCard key={line.id} line={line} onPress={onPick} />
      ))}
      {(lines.length === 0 || lines.length > MOST_SHOWN) && (
        <Text ink="second" align="center">
          {t(lines.length === 0 ? 'line.noMatch' : 'line.more')}
        </Text>
      )}
    </>
  );
}
