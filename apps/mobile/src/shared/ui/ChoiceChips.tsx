import { type ReactNode, use } from 'react';
import { ScrollView } from 'react-native';
import { DensityContext } from '../theme';
import { Chip } from './Chip';
import { FieldShell, type FieldWords } from './FieldShell';
import type { IconName } from './Icon';
import { Row } from './Layout';

interface GroupProps<Value> extends FieldWords {
  options: readonly { value: Value; label: string; icon?: IconName; disabled?: boolean }[];
  /** One line that scrolls sideways, where wrapping would push the content off a small screen. */
  oneLine?: boolean;
}

interface ChipGroupProps<Value> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => unknown;
}

function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactNode {
  const { options, oneLine, role, isChosen, onPress, ...words } = props;
  const gap = use(DensityContext) === 'desk' ? 8 : 12;
  const chips = (
    <Row wrap={!oneLine} gap={gap} role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={words.label}>
      {options.map(({ value, ...chip }) => (
        <Chip key={value} {...chip} role={role} chosen={isChosen(value)} onPress={() => onPress(value)} />
      ))}
    </Row>
  );
  return (
    <FieldShell {...words}>
      {oneLine ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldShell>
  );
}

export function ChoiceChips<Value extends string>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: Value | null | undefined; onChange: (value: Value) => unknown }): ReactNode {
  return <ChipGroup {...group} role="radio" isChosen={(option) => option === value} onPress={onChange} />;
}

export function MultiChoiceChips<Value extends string>({
  values,
  onChange,
  ...group
}: GroupProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => unknown }): ReactNode {
  const toggle = (option: Value): unknown =>
    onChange(values.includes(option) ? values.filter((value) => value !== option) : [...values, option]);
  return (
    <ChipGroup {...group} role="checkbox" isChosen={(option) => values.includes(option)} onPress={toggle} />
  );
}
