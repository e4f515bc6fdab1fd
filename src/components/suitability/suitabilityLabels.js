import { describeClimate } from '../../utils/conditionsText';

export const PERIOD_LABELS = {
  month: '30 days',
  quarter: '90 days',
  all: 'All trips',
};

export const STATUS_COLORS = {
  covered: 'chartGreen',
  tight: 'chartAmber',
  chargingStop: 'danger',
};

/** The props of the Tag that gives a vehicle's verdict. */
export function describeVerdict(
  { chargingStopDayCount, tightDayCount },
  { formatCount },
) {
  if (chargingStopDayCount > 0) {
    return {
      tone: 'error',
      label: `Charging stop on ${formatCount(chargingStopDayCount, 'day')}`,
    };
  }
  if (tightDayCount > 0) {
    return {
      tone: 'warning',
      label: `Tight on ${formatCount(tightDayCount, 'day')}`,
    };
  }
  return { tone: 'success', label: 'Covers every day' };
}

export function describeSavings(savedCost, currency, { formatWholeMoney }) {
  const amountText = formatWholeMoney(Math.abs(savedCost), currency).text;
  return savedCost < 0
    ? `Costs ${amountText} more a year`
    : `Saves ${amountText} a year`;
}

export function describeWeather(climateOverride, formatter) {
  return climateOverride
    ? `Estimated at ${describeClimate(climateOverride, formatter)}`
    : "Estimated in each trip's weather";
}
