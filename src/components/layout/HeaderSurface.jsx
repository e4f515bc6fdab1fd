import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { createHeaderTheme } from '../../config/theme';
import { Card } from '../common/Card';

/** The navy ground with its translucent circles. Content on it takes the header theme. */
export function HeaderSurface({
  hasTopCircle = false,
  hasBottomCircle = false,
  topInset = 0,
  style,
  children,
}) {
  const theme = useTheme();
  const headerTheme = useMemo(() => createHeaderTheme(theme), [theme]);
  const circleStyle = [
    styles.circle,
    { backgroundColor: theme.colors.headerCircle },
  ];
  return (
    <View
      style={[styles.surface, { backgroundColor: theme.colors.header }, style]}
    >
      <View style={styles.decoration}>
        {hasTopCircle && (
          <View
            style={[circleStyle, styles.topCircle, { marginTop: topInset }]}
          />
        )}
        {hasBottomCircle && <View style={[circleStyle, styles.bottomCircle]} />}
      </View>
      <ThemeProvider theme={headerTheme}>{children}</ThemeProvider>
    </View>
  );
}

/** The translucent, outlined card of figures on a HeaderSurface. */
export function HeaderCard({ children }) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: colors.headerOutline }]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  decoration: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: { position: 'absolute', width: 200, height: 200, borderRadius: 100 },
  topCircle: { top: -140, right: -44 },
  bottomCircle: { bottom: -125, left: -90 },
  card: { borderWidth: 1, borderRadius: 20, paddingVertical: 14 },
});
