import Papa from 'papaparse';
import { roundToDecimals } from '../simulation/numeric';
import { computeTripResult } from '../simulation/tripResult';
import { getTripDayKey } from '../trips/tripTime';

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_OR_NUMBER_PATTERN = /^\s*[=+\-@]|^[\d\s.,:/%-]+$/;

/** A leading apostrophe keeps a spreadsheet from evaluating or converting the text. */
function escapeText(text) {
  return FORMULA_OR_NUMBER_PATTERN.test(text) ? `'${text}` : text;
}

function convertValue(baseValue, unit, decimalCount) {
  return baseValue === null
    ? null
    : roundToDecimals(unit.convertFromBase(baseValue), decimalCount);
}

function buildRow(trip, { distance, consumption, length, mass, temperature }) {
  const result = computeTripResult(trip);
  return {
    Date: getTripDayKey(trip),
    'Start time': trip.startedAt.slice(
      'YYYY-MM-DDT'.length,
      'YYYY-MM-DDTHH:mm:ss'.length,
    ),
    Trip: escapeText(trip.name),
    Vehicle: escapeText(trip.vehicleName),
    [`Distance (${distance.label})`]: convertValue(
      trip.distanceM / 1000,
      distance,
      3,
    ),
    'Duration (min)': roundToDecimals(trip.durationS / 60, 1),
    'Energy (kWh)': roundToDecimals(trip.energyWh / 1000, 3),
    'Recovered (kWh)': roundToDecimals(trip.regenWh / 1000, 3),
    [`Consumption (${consumption.label})`]: convertValue(
      result.whPerKm,
      consumption,
      2,
    ),
    'Battery used (%)': roundToDecimals(result.batteryPct, 1),
    'Battery insufficient': result.insufficient,
    Currency: trip.currency,
    'Price (currency/kWh)': trip.priceSnapshot,
    'Cost (currency)': roundToDecimals(result.cost, 4),
    [`Grid CO2 (${mass.label})`]: convertValue(result.co2G / 1000, mass, 3),
    [`Climbed (${length.label})`]: convertValue(trip.elevGainM, length, 0),
    [`Descended (${length.label})`]: convertValue(trip.elevLossM, length, 0),
    Stops: trip.stops,
    [`Outside (${temperature.label})`]: convertValue(
      trip.climate.outsideC,
      temperature,
      1,
    ),
    Heating: trip.climate.heating,
    AC: trip.climate.ac,
  };
}

/** One row for each of the (one or more) `trips`, in `units`. */
export async function buildHistoryCsv(trips, { units, slicer }) {
  const header = Papa.unparse([Object.keys(buildRow(trips[0], units))]);
  const lines = await slicer.mapItems(trips, trip =>
    Papa.unparse([Object.values(buildRow(trip, units))]),
  );
  return `${BYTE_ORDER_MARK}${[header, ...lines].join('\r\n')}\r\n`;
}
