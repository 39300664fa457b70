import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepperField } from '@/entities/scan';
import { useShift } from '@/entities/shift';
import { ChoiceChips } from '@/shared/ui';
import { LONGEST_PART, type Position, readPosition } from '../model/position';

const PARTS = { deck: ['deck', 'lane'], hold: ['hold'] } as const;

/** Starts from `text`, or else from the way this voyage's cargo is usually stowed. */
export function usePositionDraft(text: string): [Position, (position: Position) => void] {
  const usualKind = useShift().voyage.expectedUnits > 0 ? 'deck' : 'hold';
  return useState(() => readPosition(text, usualKind));
}

interface PositionFieldsProps {
  value: Position;
  onChange: (position: Position) => void;
  /** Marks the deck or hold as missing. */
  refused?: boolean;
}

export function PositionFields({ value, onChange, refused }: PositionFieldsProps): ReactNode {
  const { t } = useTranslation('scanning');
  return (
    <>
      <ChoiceChips
        hideLabel
        label={t('position.kind')}
        options={(['deck', 'hold'] as const).map((kind) => ({
          value: kind,
          label: t(`position.by.${kind}`),
        }))}
        value={value.kind}
        onChange={(kind) => onChange({ ...value, kind })}
      />
      {PARTS[value.kind].map((part) => (
        <StepperField
          key={part}
          label={t(`position.${part}`)}
          error={refused && part === value.kind ? t('position.missing') : undefined}
          maxLength={LONGEST_PART}
          autoCapitalize="characters"
          value={value[part]}
          onChange={(text) => onChange({ ...value, [part]: text })}
        />
      ))}
    </>
  );
}
