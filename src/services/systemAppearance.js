import { Appearance } from 'react-native';

export const systemAppearance = {
  /** Makes the keyboard and system bars follow `theme`: 'light', 'dark' or 'system'. */
  applyTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
