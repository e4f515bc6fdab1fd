import { MD3LightTheme } from 'react-native-paper';
import { darkTheme, lightTheme } from '../../src/config/theme';

const parseChannels = color =>
  color.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);

/** WCAG relative luminance of hex colours painted over each other, bottom first. */
function computeLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseChannels)
    .reduce((below, above) =>
      below.map(
        (channel, index) => channel + (above[index] - channel) * above[3],
      ),
    )
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// A text colour, then the layers behind it.
const TEXT_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', 'primary', 'success', 'error'].flatMap(
    text =>
      ['background', 'surface', 'surfaceVariant'].map(background => [
        text,
        [background],
      ]),
  ),
  ...['success', 'warning', 'error'].map(tone => [tone, [`${tone}Container`]]),
  ['primary', ['warningContainer']],
  ['onPrimary', ['primary']],
  ['onAccent', ['accent']],
  ['onDanger', ['danger']],
  ['inverseOnSurface', ['inverseSurface']],
  ['inversePrimary', ['inverseSurface']],
  ['onHeader', ['header', 'headerCircle', 'headerOutline']],
  ['onHeaderVariant', ['header', 'headerCircle', 'headerSurface']],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, fonts }) => {
  test.each(TEXT_PAIRS)(
    '%s on %j has a contrast of at least 4.5',
    (text, layers) => {
      const luminances = [[text], layers].map(
        names => computeLuminance(names.map(name => colors[name])) + 0.05,
      );
      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('defines every Paper colour', () => {
    expect(Object.keys(colors)).toEqual(
      expect.arrayContaining(Object.keys(MD3LightTheme.colors)),
    );
  });

  test('uses Inter without fontWeight in every Paper variant', () => {
    const otherFonts = Object.values(fonts).filter(
      font => font.fontWeight || !font.fontFamily.startsWith('Inter-'),
    );
    expect(otherFonts).toEqual([]);
  });
});
