import {createContext, useContext, useEffect} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {useServices} from '../services/ServicesContext';
import {usePreferencesStore} from '../stores/preferencesStore';
import {DARK_THEME, LIGHT_THEME} from './themes';

const ThemeContext = createContext(LIGHT_THEME);

export function AppThemeProvider({children}) {
  const {systemAppearance} = useServices();
  const appearance = usePreferencesStore(state => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  // The keyboard and the native pickers follow the system's setting unless it is overridden.
  useEffect(() => systemAppearance.applyAppearance(appearance), [systemAppearance, appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useAppTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `defineStyles(colors)` for the current theme. */
export function createStylesHook(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(defineStyles(DARK_THEME.colors));
  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
