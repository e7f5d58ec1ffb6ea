import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Colors } from './colors';
import { FONTS } from './tokens';

export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      // Paper uses `primary` for text as well as fills, so it takes the text-safe accent.
      primary: colors.accent,
      onPrimary: colors.surface,
      primaryContainer: colors.heroBorder,
      onPrimaryContainer: colors.text,
      secondary: colors.accent,
      onSecondary: colors.surface,
      secondaryContainer: colors.heroBorder,
      onSecondaryContainer: colors.text,
      tertiary: colors.accent,
      onTertiary: colors.surface,
      tertiaryContainer: colors.heroBorder,
      onTertiaryContainer: colors.text,
      error: colors.expense,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.inset,
      onSurfaceDisabled: colors.muted,
      outline: colors.border,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.heroBorder,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors, isDark: boolean): Theme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.expense,
    },
  };
}
