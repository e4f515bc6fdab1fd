import { SegmentedControl } from '../common/SegmentedControl';

// Every value but `asDriven` is a key of CLIMATE_PRESETS.
const WEATHER_OPTIONS = {
  asDriven: 'As driven',
  winter: 'Winter',
  mild: 'Mild',
  summer: 'Summer',
};

export function WeatherControl(props) {
  return (
    <SegmentedControl label="Weather" options={WEATHER_OPTIONS} {...props} />
  );
}
