import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';

interface AppTheme extends MD3Theme {
  appColors: Colors;
  navigation: NavigationTheme;
}

export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors);
export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useColors(): Colors {
  return useAppTheme().appColors;
}

function createTheme(
  paperTheme: MD3Theme,
  navigationTheme: NavigationTheme,
  colors: Colors,
): AppTheme {
  const { surface, background } = colors;
  return {
    ...paperTheme,
    appColors: colors,
    colors: {
      ...paperTheme.colors,
      // Paper draws text and outlines in `primary`, so it gets the readable accent colour.
      primary: colors.accent,
      onPrimary: surface,
      primaryContainer: colors.surfaceVariant,
      background,
      surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.textMuted,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: colors.transparent,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    navigation: {
      ...navigationTheme,
      colors: {
        ...navigationTheme.colors,
        primary: colors.accent,
        background,
        card: surface,
        text: colors.text,
      },
    },
  };
}
