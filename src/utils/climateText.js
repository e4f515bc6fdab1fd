/** "8 °C, heating on", or "20 °C" when heating and AC are off. */
export function describeClimate({ outsideC, heating, ac }, formatter) {
  const temperatureText = formatter.formatTemperature(outsideC).text;
  const activeSystems = [heating && 'heating', ac && 'AC'].filter(Boolean);
  return activeSystems.length > 0
    ? `${temperatureText}, ${activeSystems.join(' and ')} on`
    : temperatureText;
}
