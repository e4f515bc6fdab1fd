import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { CommuteLengthCard } from '../../components/drive/CommuteLengthCard';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { ComparisonList } from '../../components/trips/ComparisonList';
import commuteScript from '../../data/sampleCommute.json';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatter } from '../../hooks/useFormatter';
import { useNextTripConditions } from '../../hooks/useNextTripConditions';
import { useVehicleSelection } from '../../hooks/useVehicleSelection';
import { buildSampleCommute } from '../../simulation/sampleCommute';
import { describeConditions } from '../../utils/conditionsText';

/** The commute with its highway driven once. */
const BASE_LENGTH_KM = 17;
const MAX_LENGTH_KM = 200;
// The replay waits for a pause in the drag, so that it never delays the slider.
const REPLAY_DELAY_MILLIS = 80;

export function SampleCommuteScreen() {
  const formatter = useFormatter();
  const { climate, batteryStartPct } = useNextTripConditions();
  const pricePerKwh = useSelector(state => state.settings.pricePerKwh);
  const currency = useSelector(state => state.settings.currency);
  const selectVehicle = useVehicleSelection();

  // Lengths are whole kilometres or miles, as the user sees them.
  const unit = formatter.units.distance;
  const minLength = Math.ceil(unit.convertFromBase(BASE_LENGTH_KM));
  const maxLength = Math.floor(unit.convertFromBase(MAX_LENGTH_KM));
  const [length, setLength] = useState(minLength);
  const distanceM = useDebouncedValue(
    unit.convertToBase(length) * 1000,
    REPLAY_DELAY_MILLIS,
  );
  const commute = useMemo(
    () => buildSampleCommute(commuteScript, distanceM),
    [distanceM],
  );

  return (
    <Screen
      topBar={
        <TopBar
          title="Sample commute"
          subtitle={`Estimates at ${describeConditions({ climate, batteryStartPct }, formatter)}`}
        />
      }
    >
      <ComparisonList
        steps={commute.steps}
        climate={climate}
        batteryStartPct={batteryStartPct}
        pricePerKwh={pricePerKwh}
        currency={currency}
        hint="Not saved to History. Tap to select."
        onSelect={selectVehicle}
      >
        <CommuteLengthCard
          commute={commute}
          length={length}
          minLength={minLength}
          maxLength={maxLength}
          onChange={setLength}
        />
      </ComparisonList>
    </Screen>
  );
}
