import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Typography } from './Typography';

/** `tone` is 'primary', 'success', 'warning' or 'error'. */
export function Tag({ label, tone = 'primary', hasDot = false }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Container`] }]}>
      {hasDot && (
        <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      )}
      <Typography
        variant="label"
        color={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

/** Tags side by side at their natural width. */
export function TagRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    borderRadius: 8,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  dot: { width: 7, height: 7, borderRadius: 4 },
  label: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
});
