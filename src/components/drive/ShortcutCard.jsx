import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Caption, Typography } from '../common/Typography';

export function ShortcutCard({ icon, title, subtitle, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile name={icon} />
      <View>
        <Typography variant="bodyStrong">{title}</Typography>
        <Caption>{subtitle}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 12 },
});
