import { StatusBar } from 'expo-status-bar';
import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/theme/colors';

import { useRuntime } from './RuntimeContext';
import { useRequiredContext } from './useRequiredContext';

interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { services, settingsStore } = useRuntime();
  const themeSetting = useStore(settingsStore, (settings) => settings.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;
  const theme = useMemo<Theme>(() => ({ colorScheme, colors: THEME_COLORS[colorScheme] }), [colorScheme]);

  useEffect(() => {
    services.systemAppearance.applyTheme(themeSetting, theme.colors.background);
  }, [services, themeSetting, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
