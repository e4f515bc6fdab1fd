import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Row } from '../common/Row';

export function PageDots({ count, currentIndex }) {
  const { colors } = useTheme();
  const currentStyle = [styles.currentDot, { backgroundColor: colors.primary }];
  return (
    <Row
      gap={6}
      accessible
      role="img"
      aria-label={`Card ${currentIndex + 1} of ${count}`}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colors.surfaceVariant },
            index === currentIndex && currentStyle,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center', marginVertical: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  currentDot: { width: 22 },
});
