import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { MessageCard } from '../../components/common/MessageCard';
import { SearchField } from '../../components/common/SearchField';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { TitleBar } from '../../components/layout/TopBar';
import { VehicleGroup } from '../../components/vehicles/VehicleGroup';
import { BODY_TYPES } from '../../config/bodyTypes';
import { selectAllVehicles } from '../../store/slices/customVehiclesSlice';
import { matchesQuery } from '../../utils/textSearch';

function getSearchText({ name, trim = '', bodyType }) {
  return `${name} ${trim} ${BODY_TYPES[bodyType].label}`;
}

export function VehiclesScreen({ navigation }) {
  const vehicles = useSelector(selectAllVehicles);
  const [query, setQuery] = useState('');
  const matches = vehicles.filter(vehicle =>
    matchesQuery(getSearchText(vehicle), query),
  );
  const customVehicles = matches.filter(vehicle => vehicle.kind === 'custom');
  const referenceVehicles = matches.filter(
    vehicle => vehicle.kind === 'reference',
  );
  const openEditor = () => navigation.navigate('VehicleEditor');

  return (
    <Screen
      hasTabBar
      topBar={
        <TitleBar title="Vehicles">
          <ActionButton
            isCompact
            icon="plus"
            label="New custom"
            onPress={openEditor}
          />
        </TitleBar>
      }
    >
      <ScrollBody keyboardDismissMode="on-drag">
        <SearchField
          label={`Search ${vehicles.length} vehicles`}
          value={query}
          onChange={setQuery}
        />
        {query === '' && customVehicles.length === 0 && (
          <>
            <SectionTitle title="Your vehicles" />
            <MessageCard
              icon="car-cog"
              title="No custom vehicles yet"
              message="Tap New custom to model any car, SUV, van or truck."
            />
          </>
        )}
        <VehicleGroup title="Your vehicles" vehicles={customVehicles} />
        {Object.entries(BODY_TYPES).map(([bodyType, { groupTitle }]) => (
          <VehicleGroup
            key={bodyType}
            title={groupTitle}
            vehicles={referenceVehicles.filter(
              vehicle => vehicle.bodyType === bodyType,
            )}
          />
        ))}
        {matches.length === 0 && (
          <EmptyState
            icon="magnify"
            title="No vehicle matches"
            message="Check the spelling, or add it with its own battery and mass."
          >
            <ActionButton
              variant="tonal"
              label="Add it as a custom vehicle"
              onPress={openEditor}
            />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
