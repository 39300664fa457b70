export { THEME_CHOICES, useThemeChoice } from './theme-choice';
export { DensityContext, styleHook, useTargets, useTheme } from './theme-context';
export { OnCharcoal, ThemeProvider } from './ThemeProvider';
