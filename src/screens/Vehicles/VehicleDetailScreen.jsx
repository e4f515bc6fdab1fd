import { useSelector } from 'react-redux';
import { Figure, FigureRow } from '../../components/common/Figure';
import { ListRow, RowGroup } from '../../components/common/ListRow';
import { DeletedItemScreen } from '../../components/layout/DeletedItemScreen';
import { HeaderCard } from '../../components/layout/HeaderSurface';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { TopBar } from '../../components/layout/TopBar';
import { DataSourceRow } from '../../components/vehicles/DataSourceRow';
import { RangeTableCard } from '../../components/vehicles/RangeTableCard';
import { UseVehicleButton } from '../../components/vehicles/UseVehicleButton';
import { VehicleHero } from '../../components/vehicles/VehicleHero';
import { BODY_TYPES } from '../../config/bodyTypes';
import { useFormatter } from '../../hooks/useFormatter';
import { CLIMATE_PRESETS } from '../../simulation/climateLoad';
import { selectVehicleById } from '../../store/slices/customVehiclesSlice';
import { getTypicalResult } from '../../trips/typicalRange';

function VehicleDetailHero({ vehicle }) {
  const formatter = useFormatter();
  const isCustom = vehicle.kind === 'custom';
  const origin = isCustom ? 'Custom' : `${vehicle.modelYear} · ${vehicle.trim}`;
  const consumption = formatter.formatConsumption(
    getTypicalResult(vehicle, CLIMATE_PRESETS.mild).whPerKm,
  );
  return (
    <VehicleHero
      vehicle={vehicle}
      caption={`${origin} · ${BODY_TYPES[vehicle.bodyType].label}`}
    >
      <HeaderCard>
        <FigureRow>
          <Figure
            label="Battery"
            quantity={formatter.formatCapacity(vehicle.usableBatteryKwh)}
          />
          <Figure
            label={isCustom ? 'Mass' : 'With driver'}
            quantity={formatter.formatMass(vehicle.massKg)}
          />
          <Figure label={consumption.unit} value={consumption.value} />
        </FigureRow>
      </HeaderCard>
    </VehicleHero>
  );
}

export function VehicleDetailScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const vehicle = useSelector(state => selectVehicleById(state, vehicleId));
  if (!vehicle) {
    return <DeletedItemScreen title="This vehicle was deleted" />;
  }

  return (
    <Screen
      hasHero
      topBar={<TopBar title="Vehicle" />}
      footer={
        <UseVehicleButton vehicle={vehicle} onSelected={navigation.goBack} />
      }
    >
      <ScrollBody hero={<VehicleDetailHero vehicle={vehicle} />}>
        <RangeTableCard vehicle={vehicle} />
        <RowGroup>
          {vehicle.kind === 'custom' ? (
            <ListRow
              icon="pencil-outline"
              title="Edit or delete"
              subtitle="Based on the figures you entered"
              onPress={() =>
                navigation.navigate('VehicleEditor', { vehicleId })
              }
            />
          ) : (
            <DataSourceRow dataSource={vehicle.dataSource} />
          )}
          <ListRow
            icon="content-copy"
            title="Copy as a custom vehicle"
            subtitle="Change the battery, mass or more"
            onPress={() =>
              navigation.navigate('VehicleEditor', { vehicleId, isCopy: true })
            }
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
