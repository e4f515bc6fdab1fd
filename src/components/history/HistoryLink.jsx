import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Typography } from '../common/Typography';

export function HistoryLink({ icon, label, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={6}>
        <Icon name={icon} size={22} color="primary" />
        <Typography variant="bodyStrong" style={styles.label}>
          {label}
        </Typography>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, alignItems: 'center' },
  label: { fontSize: 14 },
});
