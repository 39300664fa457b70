import { radius, space, stroke, typeScale } from '@port-tally/tokens';
import { type ReactNode, type Ref, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeInput, StyleSheet, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { DensityContext, useTargets, useTheme } from '../theme';
import { IconButton } from './Button';
import { FieldShell, type FieldWords } from './FieldShell';
import { Column, Row } from './Layout';
import { noteOtherInput } from './tap-guard';

type Themed = 'style' | 'placeholderTextColor' | 'selectionColor' | 'cursorColor';

export interface FieldProps extends FieldWords, Omit<TextInputProps, Themed> {
  ref?: Ref<NativeInput>;
  /** Shown inside the field, after the value. */
  unit?: string;
  /** A control beside the field. */
  right?: ReactNode;
}

export function Field(props: FieldProps): ReactNode {
  const { label, hideLabel, hint, error, unit, right, secureTextEntry, onChangeText, ...input } = props;
  const { t } = useTranslation();
  const { name, colours } = useTheme();
  const height = useTargets().control;
  const { fontSize } = typeScale[use(DensityContext) === 'desk' ? 'body' : 'lead'];
  const [revealed, setRevealed] = useState(false);

  return (
    <FieldShell label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Row gap={8}>
        <Column grow>
          <TextInput
            autoCorrect={input.multiline === true}
            // Devices are shared, and a browser would write whatever is typed to its profile on disk.
            autoComplete="off"
            importantForAutofill="no"
            {...input}
            mode="outlined"
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? hint}
            error={Boolean(error)}
            secureTextEntry={secureTextEntry && !revealed}
            onChangeText={(text) => {
              noteOtherInput();
              onChangeText?.(text);
            }}
            right={unit ? <TextInput.Affix text={unit} /> : undefined}
            keyboardAppearance={name === 'night' ? 'dark' : 'light'}
            placeholderTextColor={colours.placeholder}
            outlineStyle={styles.outline}
            contentStyle={input.multiline && styles.note}
            style={[{ fontSize, backgroundColor: colours.card }, !input.multiline && { height }]}
          />
        </Column>
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'conceal' : 'reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {right}
      </Row>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control, borderWidth: stroke.control },
  note: { minHeight: 2 * space[48], paddingTop: space[12], paddingBottom: space[12] },
});
