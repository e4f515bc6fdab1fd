import { Appearance } from 'react-native';
import { systemAppearance } from '../../src/services/systemAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the theme "%s" as the colour scheme "%s"', (theme, expected) => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation();
  systemAppearance.applyTheme(theme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
