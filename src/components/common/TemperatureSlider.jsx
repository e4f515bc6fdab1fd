import { useFormatter } from '../../hooks/useFormatter';
import { clamp } from '../../simulation/numeric';
import { ValueSlider } from './ValueSlider';

/** Moves in whole degrees of the user's unit and reports Celsius. */
export function TemperatureSlider({ minC, maxC, valueC, onChange }) {
  const { units, formatTemperature } = useFormatter();
  const convertToDegrees = celsius =>
    Math.round(units.temperature.convertFromBase(celsius));

  function handleChange(degrees) {
    // The slider may echo its own position, which must not round the stored value.
    if (degrees !== convertToDegrees(valueC)) {
      onChange(clamp(units.temperature.convertToBase(degrees), minC, maxC));
    }
  }

  return (
    <ValueSlider
      key={units.temperature.label}
      label="Outside temperature"
      valueText={formatTemperature(valueC).text}
      min={convertToDegrees(minC)}
      max={convertToDegrees(maxC)}
      value={convertToDegrees(valueC)}
      onChange={handleChange}
    />
  );
}
