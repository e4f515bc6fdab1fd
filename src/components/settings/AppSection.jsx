import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../hooks/useRuntime';
import { selectHasLiveTrip } from '../../store/slices/liveTripSlice';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow, RowGroup } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';

export function AppSection() {
  const navigation = useNavigation();
  const { deleteStoredData } = useRuntime();
  const tripsText = useSelector(selectHasLiveTrip)
    ? 'trips, the trip in progress'
    : 'trips';
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SectionTitle title="Kilotrip" />
      <RowGroup>
        <ListRow
          icon="information-outline"
          title="About"
          subtitle="Accuracy, safety, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete all data"
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Delete all data?"
          message={`Your ${tripsText}, custom vehicles and settings will be removed from this phone. This can't be undone.`}
          confirmLabel="Delete all"
          onConfirm={deleteStoredData}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
