import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { FlexColumn, Row, SpacedRow } from './Row';
import { Caption, Typography } from './Typography';

/** `leading` replaces the icon tile; `trailing` replaces the chevron of a pressable row. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  ...pressableProps
}) {
  const content = (
    <Row style={styles.row}>
      {icon ? <IconTile name={icon} /> : leading}
      <FlexColumn>
        <SpacedRow>
          <Typography variant="bodyStrong" style={styles.title}>
            {title}
          </Typography>
          {value && <Typography color="onSurfaceVariant">{value}</Typography>}
        </SpacedRow>
        {subtitle && <Caption>{subtitle}</Caption>}
      </FlexColumn>
      {trailing ??
        (onPress && <Icon name="chevron-right" color="onSurfaceVariant" />)}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      role="button"
      onPress={() => onPress()}
      {...pressableProps}
    >
      {content}
    </TouchableRipple>
  );
}

/** One card of rows, with dividers between them. */
export function RowGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** Gives other content the padding of a row. */
export function RowInset({ children }) {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: 12, paddingVertical: 11 },
  title: { flexShrink: 1 },
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { marginHorizontal: 12 },
  inset: { padding: 12, gap: 8 },
});
