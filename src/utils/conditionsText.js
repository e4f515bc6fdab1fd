/** "8 °C, heating on", or "20 °C" when heating and AC are off. */
export function describeClimate({ outsideC, heating, ac }, formatter) {
  const temperatureText = formatter.formatTemperature(outsideC).text;
  const activeSystems = [heating && 'heating', ac && 'AC'].filter(Boolean);
  return activeSystems.length > 0
    ? `${temperatureText}, ${activeSystems.join(' and ')} on`
    : temperatureText;
}

/** The climate, followed by the start level unless the battery starts full. */
export function describeConditions({ climate, batteryStartPct }, formatter) {
  const climateText = describeClimate(climate, formatter);
  return batteryStartPct < 100
    ? `${climateText}, from ${formatter.formatPercent(batteryStartPct).text}`
    : climateText;
}
