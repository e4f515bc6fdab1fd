import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` names a theme colour. */
export function Icon({ name, size = 24, color = 'onSurface' }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

/** A tinted square holding the icon `name`, or `children`. */
export function IconTile({ name, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      {children ?? <Icon name={name} size={22} color="primary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
