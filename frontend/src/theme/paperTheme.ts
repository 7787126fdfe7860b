import { configureFonts, DefaultTheme } from 'react-native-paper';

import { colors } from './tokens';
import { fontFamilies } from './typography';

export const paperTheme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.primary,
    secondary: colors.textPrimary,
    secondaryContainer: colors.surfaceMuted,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.surfaceMuted,
    onSurface: colors.textPrimary,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.textPrimary,
    inversePrimary: colors.highlightSoft,
    outline: colors.outlineStrong,
    outlineVariant: colors.outline,
    error: colors.error,
    errorContainer: colors.errorContainer,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
