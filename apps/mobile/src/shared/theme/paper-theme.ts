import type { Theme } from '@port-tally/tokens';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export function toPaperTheme({ name, colours }: Theme): MD3Theme {
  const base = name === 'night' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colours.control.main.outline,
      onPrimary: colours.control.main.text,
      background: colours.page,
      onBackground: colours.text,
      surface: colours.card,
      onSurface: colours.text,
      surfaceVariant: colours.inset,
      onSurfaceVariant: colours.secondText,
      surfaceDisabled: colours.control.disabled.fill,
      onSurfaceDisabled: colours.control.disabled.text,
      outline: colours.control.outlined.outline,
      outlineVariant: colours.rule,
      error: colours.tone.fault.outline,
      backdrop: colours.scrim,
    },
  };
}
