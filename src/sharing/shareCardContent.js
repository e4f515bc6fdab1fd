import { BODY_TYPES } from '../config/bodyTypes';
import { computeTripResult, hasNetRecovery } from '../simulation/tripResult';
import { getWallTime } from '../trips/tripTime';

/**
 * The texts of a trip's share card. They leave out the route and the trip's name,
 * which may name a place. `canDrawText` tells whether the font has every glyph.
 */
export function buildShareCardContent(trip, formatter, canDrawText) {
  const result = computeTripResult(trip);
  const { bodyType } = trip.vehicleSnapshot;
  const consumption = formatter.formatConsumption(result.whPerKm);
  const costText = formatter.formatMoney(result.cost, trip.currency).text;
  const energy = formatter.formatEnergy(trip.energyWh);

  return {
    bodyType,
    date: getWallTime(trip.startedAt).format('D MMM YYYY'),
    intro: `My ${formatter.formatDistance(trip.distanceM).text} drive, simulated in`,
    vehicleName: canDrawText(trip.vehicleName)
      ? trip.vehicleName
      : `My custom ${BODY_TYPES[bodyType].noun}`,
    energyValue: energy.value,
    energyUnit: hasNetRecovery(trip)
      ? `${energy.unit} net recovered`
      : energy.unit,
    figures: [
      { label: consumption.unit, value: consumption.value },
      {
        label: 'Charging cost',
        value: canDrawText(costText)
          ? costText
          : `${formatter.formatNumber(result.cost, 2)} ${trip.currency}`,
      },
      {
        label: 'Battery used',
        value: formatter.formatPercent(result.batteryPct).text,
      },
    ],
    footnote: `Estimated from a real drive${result.insufficient ? ` · Battery insufficient from ${formatter.formatPercent(trip.batteryStartPct).text}` : ''}`,
  };
}

export function describeShareCard({
  intro,
  vehicleName,
  energyValue,
  energyUnit,
  figures,
}) {
  const figureTexts = figures.map(({ label, value }) => `${label} ${value}`);
  return `Share card: ${intro} ${vehicleName}. ${energyValue} ${energyUnit}. ${figureTexts.join('. ')}.`;
}
