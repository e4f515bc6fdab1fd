import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { describeClimate } from '../../utils/conditionsText';
import { TopBar } from '../layout/TopBar';

/** Names the simulated vehicle and climate. `children` is a status tag. */
export function DashboardTopBar({ conditions, children, ...backProps }) {
  const formatter = useFormatter();
  return (
    <TopBar
      title={conditions.vehicle.name}
      titleVariant="button"
      subtitle={`Estimate · ${describeClimate(conditions.climate, formatter)}`}
      {...backProps}
    >
      <View style={styles.status}>{children}</View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  status: { marginLeft: 4, marginRight: 12 },
});
