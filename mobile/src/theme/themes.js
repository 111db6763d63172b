import {DARK_PALETTE, LIGHT_PALETTE} from '@otterlane/domain/palette';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

import {FONTS} from './tokens';

function createPaperTheme(colors, isDark) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({config: {fontFamily: FONTS.semiBold, fontWeight: 'normal'}}),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.border,
      error: colors.error,
      onError: colors.onPrimary,
    },
  };
}

function createNavigationTheme(colors, isDark) {
  const createFont = fontFamily => ({fontFamily, fontWeight: 'normal'});
  return {
    dark: isDark,
    colors: {...colors, notification: colors.error},
    fonts: {
      regular: createFont(FONTS.regular),
      medium: createFont(FONTS.semiBold),
      bold: createFont(FONTS.bold),
      heavy: createFont(FONTS.extraBold),
    },
  };
}

function createTheme(colors, isDark) {
  return {
    isDark,
    colors,
    paperTheme: createPaperTheme(colors, isDark),
    navigationTheme: createNavigationTheme(colors, isDark),
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, false);
export const DARK_THEME = createTheme(DARK_PALETTE, true);
