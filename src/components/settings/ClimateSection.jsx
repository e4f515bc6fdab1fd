import { StyleSheet, View } from 'react-native';
import {
  BATTERY_START_RULE,
  getOutsideTemperatureRule,
} from '../../config/inputRules';
import { useFormatter } from '../../hooks/useFormatter';
import {
  AC_THRESHOLD_C,
  computeAcLoadW,
  computeHeatingLoadW,
  HEATING_THRESHOLD_C,
} from '../../simulation/climateLoad';
import { RowGroup } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { SwitchRow } from '../common/SwitchRow';
import { TemperatureSlider } from '../common/TemperatureSlider';
import { NumberSettingRow } from './NumberSettingRow';

export function ClimateSection({ settings, onChange }) {
  const { units, formatPercent, formatPower, formatTemperature } =
    useFormatter();
  const temperatureRule = getOutsideTemperatureRule(units);
  const changeTemperature = outsideC => onChange({ outsideC });
  const describeLoad = (loadW, idleText) =>
    loadW > 0 ? `Adds ${formatPower(loadW).text} now` : idleText;

  return (
    <>
      <SectionTitle title="Climate and battery" />
      <RowGroup>
        <View>
          <NumberSettingRow
            icon="thermometer"
            rule={temperatureRule}
            value={settings.outsideC}
            valueText={formatTemperature(settings.outsideC).text}
            onSave={changeTemperature}
          />
          <View style={styles.slider}>
            <TemperatureSlider
              minC={temperatureRule.min}
              maxC={temperatureRule.max}
              valueC={settings.outsideC}
              onChange={changeTemperature}
            />
          </View>
        </View>
        <SwitchRow
          icon="radiator"
          title="Heating"
          subtitle={describeLoad(
            computeHeatingLoadW(settings),
            `Uses power below ${formatTemperature(HEATING_THRESHOLD_C).text}`,
          )}
          isOn={settings.heating}
          onChange={heating => onChange({ heating })}
        />
        <SwitchRow
          icon="snowflake"
          title="AC"
          subtitle={describeLoad(
            computeAcLoadW(settings),
            `Uses power above ${formatTemperature(AC_THRESHOLD_C).text}`,
          )}
          isOn={settings.ac}
          onChange={ac => onChange({ ac })}
        />
        <NumberSettingRow
          icon="battery-high"
          title="Battery start level"
          rule={BATTERY_START_RULE}
          message="How full the battery is when a trip begins."
          value={settings.batteryStartPct}
          valueText={formatPercent(settings.batteryStartPct).text}
          onSave={batteryStartPct => onChange({ batteryStartPct })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: 12, marginTop: -8 },
});
