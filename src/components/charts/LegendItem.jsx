import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Row } from '../common/Row';
import { Caption } from '../common/Typography';

export function LegendSwatch({ color }) {
  const { colors } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: colors[color] }]} />;
}

export function LegendItem({ color, label }) {
  return (
    <Row gap={6}>
      <LegendSwatch color={color} />
      <Caption>{label}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
