import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { MessageCard } from '../../components/common/MessageCard';
import { SearchField } from '../../components/common/SearchField';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Screen } from '../../components/layout/Screen';
import { ListBody } from '../../components/layout/ScreenBody';
import { TitleBar } from '../../components/layout/TopBar';
import { VehicleGroup } from '../../components/vehicles/VehicleGroup';
import { BODY_TYPES } from '../../config/bodyTypes';
import { selectAllVehicles } from '../../store/slices/customVehiclesSlice';
import { matchesQuery } from '../../utils/textSearch';

const CUSTOM_GROUP_TITLE = 'Your vehicles';

const renderGroup = group => <VehicleGroup {...group} />;

function groupVehicles(vehicles) {
  const referenceGroups = Object.entries(BODY_TYPES).map(
    ([bodyType, { groupTitle }]) => ({
      title: groupTitle,
      vehicles: vehicles.filter(
        vehicle =>
          vehicle.kind === 'reference' && vehicle.bodyType === bodyType,
      ),
    }),
  );
  const customGroup = {
    title: CUSTOM_GROUP_TITLE,
    vehicles: vehicles.filter(vehicle => vehicle.kind === 'custom'),
  };
  return [customGroup, ...referenceGroups].filter(
    group => group.vehicles.length > 0,
  );
}

function getSearchText({ name, trim = '', bodyType }) {
  return `${name} ${trim} ${BODY_TYPES[bodyType].label}`;
}

export function VehiclesScreen({ navigation }) {
  const vehicles = useSelector(selectAllVehicles);
  const [query, setQuery] = useState('');
  const matches = vehicles.filter(vehicle =>
    matchesQuery(getSearchText(vehicle), query),
  );
  const groups = groupVehicles(matches);
  const hasCustomVehicles = vehicles.some(({ kind }) => kind === 'custom');

  function openEditor() {
    setQuery('');
    navigation.navigate('VehicleEditor');
  }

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
      <ListBody
        data={groups}
        renderRow={renderGroup}
        keyboardDismissMode="on-drag"
      >
        <SearchField
          label={`Search ${vehicles.length} vehicles`}
          value={query}
          onChange={setQuery}
        />
        {query === '' && !hasCustomVehicles && (
          <>
            <SectionTitle title={CUSTOM_GROUP_TITLE} />
            <MessageCard
              icon="car-cog"
              title="No custom vehicles yet"
              message="Tap New custom to model any car, SUV, van or truck."
            />
          </>
        )}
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
      </ListBody>
    </Screen>
  );
}
