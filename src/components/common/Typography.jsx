import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT_FAMILIES } from '../../config/theme';

// Text that is large already grows less with the system's text size.
const MAX_FONT_SCALES = {
  display: 1,
  hero: 1.1,
  headline: 1.2,
  title: 1.3,
  figure: 1.5,
  barTitle: 1.6,
  section: 1.75,
};

/** `color` names a theme colour. */
export function Typography({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

export function Caption(props) {
  return <Typography variant="caption" color="onSurfaceVariant" {...props} />;
}

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

const styles = StyleSheet.create({
  display: {
    fontFamily: bold,
    fontSize: 60,
    lineHeight: 66,
    letterSpacing: -1.5,
  },
  hero: { fontFamily: bold, fontSize: 46, lineHeight: 52, letterSpacing: -1.2 },
  headline: {
    fontFamily: bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  figure: {
    fontFamily: bold,
    fontSize: 21,
    lineHeight: 26,
    letterSpacing: -0.4,
  },
  barTitle: {
    fontFamily: bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  section: {
    fontFamily: bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  lead: { fontFamily: medium, fontSize: 18, letterSpacing: 0 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  unit: { fontFamily: medium, fontSize: 13, letterSpacing: 0 },
  label: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  axis: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
});
