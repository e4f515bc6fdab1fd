import { StyleSheet, View } from 'react-native';
import { Entrance } from './Entrance';
import { IconTile } from './Icon';
import { Typography } from './Typography';

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ icon, artwork, title, message, children }) {
  return (
    <Entrance style={styles.container}>
      <View style={styles.artwork}>{artwork ?? <IconTile name={icon} />}</View>
      <Typography role="heading" variant="barTitle" align="center">
        {title}
      </Typography>
      <Typography
        color="onSurfaceVariant"
        align="center"
        style={styles.message}
      >
        {message}
      </Typography>
      {children}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 16,
  },
  artwork: { alignItems: 'center', marginBottom: 8 },
  message: { marginBottom: 8 },
});
