import { useSelector } from 'react-redux';
import { ColumnPair } from '../../components/common/ColumnPair';
import { ClimateSummary } from '../../components/drive/ClimateSummary';
import { DriveHero } from '../../components/drive/DriveHero';
import { LastTripSection } from '../../components/drive/LastTripSection';
import { ReturnToTripButton } from '../../components/drive/LiveTripBar';
import { LocationCard } from '../../components/drive/LocationCard';
import { RestoredTripCard } from '../../components/drive/RestoredTripCard';
import { ShortcutCard } from '../../components/drive/ShortcutCard';
import { StartButton } from '../../components/drive/StartButton';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { BrandBar } from '../../components/layout/TopBar';
import { useNextTripConditions } from '../../hooks/useNextTripConditions';
import { getTripConditions } from '../../simulation/tripResult';
import { selectPauseReason } from '../../store/slices/liveTripSlice';
import { selectLocationAccess } from '../../store/slices/locationAccessSlice';

export function DriveScreen({ navigation }) {
  const nextConditions = useNextTripConditions();
  const activeTrip = useSelector(state => state.liveTrip.trip);
  const isRestored = useSelector(selectPauseReason) === 'restored';
  const access = useSelector(selectLocationAccess);
  const hasLocation = access === 'granted';
  const conditions = activeTrip
    ? getTripConditions(activeTrip)
    : nextConditions;

  const hero = (
    <DriveHero conditions={conditions}>
      {!activeTrip && hasLocation && <StartButton />}
      {activeTrip && !isRestored && (
        <ReturnToTripButton onPress={() => navigation.navigate('LiveTrip')} />
      )}
    </DriveHero>
  );

  return (
    <Screen
      hasHero
      hasTabBar
      topBar={
        <BrandBar>
          <PillButton
            label="Change vehicle"
            onPress={() => navigation.navigate('VehiclesTab')}
          />
        </BrandBar>
      }
    >
      <ScrollBody hero={hero}>
        {isRestored && <RestoredTripCard canResume={hasLocation} />}
        {!hasLocation && <LocationCard access={access} />}
        <ClimateSummary
          climate={conditions.climate}
          onPress={() =>
            navigation.navigate('SettingsTab', {
              screen: 'Settings',
              params: { scrollResetKey: Date.now() },
            })
          }
        />
        <ColumnPair>
          <ShortcutCard
            icon="play-circle-outline"
            title="Demo ride"
            subtitle="30 seconds"
            onPress={() => navigation.navigate('DemoRide')}
          />
          <ShortcutCard
            icon="road-variant"
            title="Sample commute"
            subtitle="City, highway, hill"
            onPress={() => navigation.navigate('SampleCommute')}
          />
        </ColumnPair>
        <LastTripSection />
      </ScrollBody>
    </Screen>
  );
}
