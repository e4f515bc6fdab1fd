import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CARBON_RULE, getPriceRule } from '../../config/inputRules';
import gridIntensity from '../../data/gridIntensity.json';
import { needsConnection } from '../../grid/gridEstimate';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { ListRow, RowGroup } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { NumberSettingRow } from './NumberSettingRow';

export function ElectricitySection({ settings, onChange }) {
  const navigation = useNavigation();
  const services = useServices();
  const { formatNumber, formatTariff } = useFormatter();
  const [isConnectionMissing, setIsConnectionMissing] = useState(false);

  async function openGridEstimate() {
    const isOffline = await needsConnection(services);
    setIsConnectionMissing(isOffline);
    if (!isOffline) {
      navigation.navigate('GridEstimate');
    }
  }

  function changeCarbon(carbonGPerKwh) {
    if (carbonGPerKwh !== settings.carbonGPerKwh) {
      onChange({ carbonGPerKwh, carbonZone: null });
    }
  }

  return (
    <>
      <SectionTitle title="Electricity" />
      <RowGroup>
        <NumberSettingRow
          icon="cash"
          title="Price"
          rule={getPriceRule(settings.currency)}
          message="What you pay where you would charge. Saved trips keep their price."
          value={settings.pricePerKwh}
          valueText={`${formatTariff(settings.pricePerKwh, settings.currency).text} per kWh`}
          onSave={pricePerKwh => onChange({ pricePerKwh })}
        />
        <ListRow
          icon="bank-outline"
          title="Currency"
          value={settings.currency}
          onPress={() => navigation.navigate('Currency')}
        />
        <NumberSettingRow
          icon="molecule-co2"
          rule={CARBON_RULE}
          subtitle={
            gridIntensity.zones.find(({ zone }) => zone === settings.carbonZone)
              ?.name
          }
          message="Grams of CO₂ for each kWh of your electricity."
          value={settings.carbonGPerKwh}
          valueText={`${formatNumber(settings.carbonGPerKwh)} ${CARBON_RULE.unit.label}`}
          onSave={changeCarbon}
        />
        <ListRow
          icon={isConnectionMissing ? 'wifi-off' : 'transmission-tower'}
          title="Estimate from grid data"
          subtitle={isConnectionMissing ? 'Needs connection' : 'European zones'}
          aria-live="polite"
          onPress={openGridEstimate}
        />
      </RowGroup>
    </>
  );
}
