import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter';
import { CLIMATE_PRESETS } from '../../simulation/climateLoad';
import { selectSelectedVehicle } from '../../store/slices/customVehiclesSlice';
import { getTypicalResult } from '../../trips/typicalRange';
import { Icon } from '../common/Icon';
import { ListRow, RowGroup } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { VehicleThumbnail } from './VehicleArtwork';

const nameCollator = new Intl.Collator('en');

const VehicleRow = memo(function VehicleListRow({ vehicle }) {
  const navigation = useNavigation();
  const { formatCapacity, formatRange } = useFormatter();
  const isSelected = useSelector(
    state => selectSelectedVehicle(state).id === vehicle.id,
  );
  const { fullRangeKm } = getTypicalResult(vehicle, CLIMATE_PRESETS.mild);
  const subtitle = `${formatCapacity(vehicle.usableBatteryKwh).text} · about ${formatRange(fullRangeKm).text}`;

  return (
    <ListRow
      aria-label={`${vehicle.name}, ${subtitle}${isSelected ? ', selected' : ''}`}
      leading={<VehicleThumbnail bodyType={vehicle.bodyType} />}
      title={vehicle.name}
      subtitle={subtitle}
      trailing={
        isSelected ? <Icon name="check-circle" color="primary" /> : null
      }
      onPress={() =>
        navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })
      }
    />
  );
});

/** A titled group of vehicles in name order. */
export function VehicleGroup({ title, vehicles }) {
  const sortedVehicles = [...vehicles].sort((a, b) =>
    nameCollator.compare(a.name, b.name),
  );
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {sortedVehicles.map(vehicle => (
          <VehicleRow key={vehicle.id} vehicle={vehicle} />
        ))}
      </RowGroup>
    </>
  );
}
