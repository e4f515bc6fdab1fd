import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { CARD_PADDING, CARD_RADIUS } from '../../config/theme';

/** A tinted surface; a button when it has `onPress`. */
export function Card({ onPress, style, children, ...viewProps }) {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }, style];
  if (!onPress) {
    return (
      <View style={cardStyle} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => onPress()}
      style={cardStyle}
      {...viewProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: CARD_PADDING, gap: 12 },
});
