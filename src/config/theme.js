import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { mapValues } from '../utils/collections';
import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from './palette';

export const SCREEN_PADDING = 20;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 16;
export const MIN_TOUCH_SIZE = 48;

// One family for each weight: with `fontWeight`, Android looks for another file.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const paperFonts = mapValues(
  MD3LightTheme.fonts,
  ({ fontWeight, ...font }) => ({
    ...font,
    letterSpacing: 0,
    fontFamily:
      fontWeight === '400' ? FONT_FAMILIES.regular : FONT_FAMILIES.semiBold,
  }),
);

function createTheme(baseTheme, colors, inverseColors) {
  const { surface, surfaceVariant, onSurface, primary, onPrimary } = colors;
  return {
    ...baseTheme,
    fonts: paperFonts,
    colors: {
      ...BRAND_COLORS,
      ...colors,
      onBackground: onSurface,
      primaryContainer: surfaceVariant,
      onPrimaryContainer: onSurface,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: surfaceVariant,
      onSecondaryContainer: onSurface,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: surfaceVariant,
      onTertiaryContainer: onSurface,
      onError: colors.background,
      onErrorContainer: colors.error,
      surfaceDisabled: surfaceVariant,
      onSurfaceDisabled: colors.outline,
      inverseSurface: inverseColors.surfaceVariant,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
      scrim: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
export const darkTheme = createTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);

/** The theme of content that lies on the navy header. Dialogs use its `screenTheme`. */
export function createHeaderTheme(theme) {
  const { colors } = theme;
  return {
    ...theme,
    screenTheme: theme,
    colors: {
      ...colors,
      surface: colors.headerSurface,
      surfaceVariant: colors.headerOutline,
      outlineVariant: colors.headerOutline,
      onSurface: colors.onHeader,
      onSurfaceVariant: colors.onHeaderVariant,
      primary: colors.onHeader,
      chartLine: colors.accent,
    },
  };
}

export function createNavigationTheme({ dark, colors }) {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular },
      medium: { fontFamily: FONT_FAMILIES.medium },
      bold: { fontFamily: FONT_FAMILIES.semiBold },
      heavy: { fontFamily: FONT_FAMILIES.bold },
    },
  };
}
