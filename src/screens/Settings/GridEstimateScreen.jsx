import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { ChoiceList } from '../../components/settings/ChoiceList';
import { GridEstimateDialog } from '../../components/settings/GridEstimateDialog';
import gridIntensity from '../../data/gridIntensity.json';

const ZONE_CHOICES = gridIntensity.zones.map(({ zone, name }) => ({
  code: zone,
  name,
}));

export function GridEstimateScreen({ navigation }) {
  const carbonZone = useSelector(state => state.settings.carbonZone);
  const [requestedZone, setRequestedZone] = useState(null);

  function finishEstimate() {
    setRequestedZone(null);
    navigation.goBack();
  }

  return (
    <Screen topBar={<TopBar title="Where do you charge?" />}>
      <ChoiceList
        choices={ZONE_CHOICES}
        selectedCode={carbonZone}
        searchLabel="Search European zones"
        noMatchMessage="Outside Europe, enter your grid carbon in Settings."
        onSelect={setRequestedZone}
      />
      {requestedZone && (
        <GridEstimateDialog
          zone={requestedZone}
          onDone={finishEstimate}
          onDismiss={() => setRequestedZone(null)}
        />
      )}
    </Screen>
  );
}
