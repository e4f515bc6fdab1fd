import { StyleSheet, View } from 'react-native';

/** Children side by side, centred vertically. */
export function Row({ gap = 12, style, ...viewProps }) {
  return <View style={[styles.row, { gap }, style]} {...viewProps} />;
}

/** Children pushed to both ends. They wrap when large text does not fit. */
export function SpacedRow({ style, ...viewProps }) {
  return <View style={[styles.row, styles.spaced, style]} {...viewProps} />;
}

/** Takes the remaining width of a Row. */
export function FlexColumn({ gap = 0, ...viewProps }) {
  return <View style={[styles.flexColumn, { gap }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spaced: { justifyContent: 'space-between', flexWrap: 'wrap', columnGap: 8 },
  flexColumn: { flex: 1 },
});
