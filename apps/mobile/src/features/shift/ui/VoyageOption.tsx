import type { VoyagePlan } from '@port-tally/domain';
import { radius, space, stroke } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { expectedCargo, voyageCaption } from '@/entities/voyage';
import { useTheme } from '@/shared/theme';
import { Card, Column, Icon, Row, Text, Touchable } from '@/shared/ui';

interface VoyageOptionProps {
  voyage: VoyagePlan;
  chosen: boolean;
  /** Left out, the voyage is only shown. */
  onChoose: (() => void) | undefined;
}

export function VoyageOption({ voyage, chosen, onChoose }: VoyageOptionProps): ReactNode {
  const { control } = useTheme().colours;
  const cargo = expectedCargo(voyage);
  const words = (
    <Column grow gap={0}>
      <Text step="heading">{voyage.vesselName}</Text>
      <Text ink="second">{voyageCaption(voyage)}</Text>
      {Boolean(cargo) && <Text step="strong">{cargo}</Text>}
    </Column>
  );
  if (!onChoose) {
    return (
      <Card>
        <Row>
          <Icon name="boat-outline" size={28} ink="second" />
          {words}
        </Row>
      </Card>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      swatch={chosen ? control.current : control.outlined}
      onPress={onChoose}
      style={styles.option}
    >
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        ink={chosen ? 'accent' : 'second'}
      />
      {words}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    padding: space[12],
    borderRadius: radius.card,
    borderWidth: stroke.control,
  },
});
