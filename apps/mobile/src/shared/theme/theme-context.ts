import { type Density, targets, type Theme, themes } from '@port-tally/tokens';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext<Theme>(themes.day);
export const DensityContext = createContext<Density>('quay');

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useTargets(): (typeof targets)[Density] {
  return targets[use(DensityContext)];
}

/** Makes a hook whose style sheet is built once per theme and shared by every instance. */
export function styleHook<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet,
): () => Sheet {
  const sheets = new Map<Theme, Sheet>();
  const sheetFor = (theme: Theme): Sheet => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
