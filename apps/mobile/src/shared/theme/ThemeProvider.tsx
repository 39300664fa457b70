import Ionicons from '@expo/vector-icons/Ionicons';
import { themes } from '@port-tally/tokens';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { i18n } from '../i18n';
import { toPaperTheme } from './paper-theme';
import { restoreThemeChoice, useThemeChoice } from './theme-choice';
import { ThemeContext } from './theme-context';

const paperThemes = { day: toPaperTheme(themes.day), night: toPaperTheme(themes.night) };

/** Gives the kit its colours and words. Mounted once, at the root. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [ready, setReady] = useState(false);
  const { choice } = useThemeChoice();
  const systemName = useColorScheme() === 'dark' ? 'night' : 'day';
  const theme = themes[choice === 'system' ? systemName : choice];

  useEffect(() => {
    // Neither an unreadable choice nor a missing icon font may keep a clerk from working.
    void Promise.allSettled([restoreThemeChoice(), Ionicons.loadFont()]).then(() => setReady(true));
  }, []);

  useEffect(() => {
    if (ready) void setBackgroundColorAsync(theme.colours.page);
  }, [ready, theme]);

  // Drawing before the choice is known would flash white at a night shift.
  if (!ready) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.name === 'night' ? 'light' : 'dark'} />
        <PaperProvider theme={paperThemes[theme.name]}>{children}</PaperProvider>
      </ThemeContext>
    </I18nextProvider>
  );
}

/** For what stands on charcoal or over the camera at any hour: its parts take the night colours. */
export function OnCharcoal({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={themes.night}>{children}</ThemeContext>;
}
