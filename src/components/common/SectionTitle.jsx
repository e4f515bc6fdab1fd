import { StyleSheet, View } from 'react-native';
import { Caption, Typography } from './Typography';

export function CardTitle({ title, subtitle, style }) {
  return (
    <View style={style}>
      <Typography role="heading" variant="section">
        {title}
      </Typography>
      {subtitle && <Caption>{subtitle}</Caption>}
    </View>
  );
}

/** A title between cards, with extra space above it. */
export function SectionTitle(props) {
  return <CardTitle style={styles.section} {...props} />;
}

const styles = StyleSheet.create({ section: { marginTop: 8 } });
