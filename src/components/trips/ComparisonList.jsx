import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useAsyncComputation } from '../../hooks/useAsyncTask';
import { useFormatter } from '../../hooks/useFormatter';
import {
  createVehicleReplayer,
  sortByConsumption,
} from '../../simulation/comparison';
import {
  selectAllVehicles,
  selectSelectedVehicle,
} from '../../store/slices/customVehiclesSlice';
import { FlexColumn, Row } from '../common/Row';
import { Skeleton } from '../common/Skeleton';
import { Caption } from '../common/Typography';
import { ListBody } from '../layout/ScreenBody';
import { ComparisonRow } from './ComparisonRow';

const NO_RESULTS = [];

/** Ranks every vehicle on `steps`, which may still be loading. `children` scroll above the rows. */
export function ComparisonList({
  steps,
  climate,
  batteryStartPct,
  pricePerKwh,
  currency,
  hint,
  onSelect,
  children,
}) {
  const { units } = useFormatter();
  const vehicles = useSelector(selectAllVehicles);
  const selectedVehicle = useSelector(selectSelectedVehicle);

  const compareInSlices = useCallback(
    async ({ slicer }) => {
      if (!steps) {
        return NO_RESULTS;
      }
      const replayVehicle = createVehicleReplayer(steps, {
        climate,
        batteryStartPct,
        pricePerKwh,
      });
      return sortByConsumption(
        await slicer.mapItems(vehicles, vehicle => ({
          ...replayVehicle(vehicle),
          vehicle,
        })),
      );
    },
    [steps, vehicles, climate, batteryStartPct, pricePerKwh],
  );
  const { value: results = NO_RESULTS } = useAsyncComputation(compareInSlices);
  const maxEnergyWh = Math.max(
    1,
    ...results.map(result => Math.abs(result.energyWh)),
  );

  const renderRow = useCallback(
    (result, index) => (
      <ComparisonRow
        rank={index + 1}
        result={result}
        barPct={(Math.abs(result.energyWh) / maxEnergyWh) * 100}
        currency={currency}
        isSelected={result.vehicleId === selectedVehicle.id}
        onSelect={onSelect}
      />
    ),
    [currency, maxEnergyWh, onSelect, selectedVehicle],
  );

  return (
    <ListBody data={results} renderRow={renderRow}>
      {children}
      <Row>
        <FlexColumn>
          <Caption>{hint}</Caption>
        </FlexColumn>
        <Caption>{units.consumption.label}</Caption>
      </Row>
      {results === NO_RESULTS && (
        <Skeleton label="Comparing vehicles" height={88} count={6} />
      )}
    </ListBody>
  );
}
