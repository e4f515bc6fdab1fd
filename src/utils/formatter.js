import { weakMapMemoize } from '@reduxjs/toolkit';
import { createScaledUnit, UNIT_SYSTEMS } from './units';

const DASH = '–';
const MINUS_SIGN = '−';
const KILOWATTS = createScaledUnit('kW', 1000);
const KILOWATT_HOURS = createScaledUnit('kWh', 1000);

// Constructing an Intl.NumberFormat is slow on Hermes, so each one is kept.
const getNumberFormat = weakMapMemoize(
  (languageTag, minimumFractionDigits, maximumFractionDigits, currency) =>
    new Intl.NumberFormat(languageTag, {
      style: currency ? 'currency' : 'decimal',
      currency,
      minimumFractionDigits,
      maximumFractionDigits,
      // Inter has only Latin digits.
      numberingSystem: 'latn',
    }),
);

function formatSigned(numberFormat, value) {
  if (value === null) {
    return DASH;
  }
  const text = numberFormat.format(Math.abs(value));
  const isNegative = value < 0 && text !== numberFormat.format(0);
  return isNegative ? MINUS_SIGN + text : text;
}

/** A quantity without a unit. */
export function createPlainQuantity(text) {
  return { value: text, unit: '', text };
}

/** Two decimals below 1, one below 1,000, and none above. */
function chooseDecimalCount(value) {
  const magnitude = Math.abs(value);
  if (magnitude > 0 && magnitude < 1) {
    return 2;
  }
  return magnitude < 1000 ? 1 : 0;
}

/**
 * Formats stored values in a unit system and the phone's locale. A quantity is
 * `{ value, unit, text }`; a null value is shown as a dash.
 */
export const getFormatter = weakMapMemoize((unitSystemName, locale) => {
  const units = UNIT_SYSTEMS[unitSystemName];
  const { languageTag } = locale;

  function formatNumber(
    value,
    minDecimalCount = 0,
    maxDecimalCount = minDecimalCount,
  ) {
    return formatSigned(
      getNumberFormat(languageTag, minDecimalCount, maxDecimalCount),
      value,
    );
  }

  function createQuantity(value, unit, separator = ' ') {
    return {
      value,
      unit,
      text: value === DASH ? DASH : `${value}${separator}${unit}`,
    };
  }

  function formatInUnit(baseValue, unit, decimalCount) {
    const value = baseValue === null ? null : unit.convertFromBase(baseValue);
    return createQuantity(
      formatNumber(value, decimalCount ?? chooseDecimalCount(value)),
      unit.label,
    );
  }

  function formatInCurrency(
    amount,
    currency,
    minDecimalCount,
    maxDecimalCount,
  ) {
    const numberFormat = getNumberFormat(
      languageTag,
      minDecimalCount,
      maxDecimalCount,
      currency,
    );
    return createPlainQuantity(formatSigned(numberFormat, amount));
  }

  return {
    units,
    locale,
    formatNumber,
    formatDistance: distanceM => formatInUnit(distanceM / 1000, units.distance),
    formatRange: rangeKm => formatInUnit(rangeKm, units.distance, 0),
    formatLength: lengthM => formatInUnit(lengthM, units.length, 0),
    formatSpeed: speedMs => formatInUnit(speedMs, units.speed, 0),
    formatConsumption: whPerKm => formatInUnit(whPerKm, units.consumption, 1),
    formatTemperature: celsius => formatInUnit(celsius, units.temperature, 0),
    formatMass: massKg => formatInUnit(massKg, units.mass, 0),
    formatCo2: co2G => formatInUnit(co2G / 1000, units.mass),
    formatEnergy: (energyWh, decimalCount) =>
      formatInUnit(energyWh, KILOWATT_HOURS, decimalCount),
    formatPower: (powerW, decimalCount = 1) =>
      formatInUnit(powerW, KILOWATTS, decimalCount),
    formatCapacity: capacityKwh =>
      createQuantity(formatNumber(capacityKwh, 0, 1), 'kWh'),
    formatPercent: (percent, decimalCount = Math.abs(percent) < 1 ? 1 : 0) =>
      createQuantity(
        formatNumber(percent, percent === 0 ? 0 : decimalCount),
        '%',
        '',
      ),
    formatMoney: (amount, currency) => formatInCurrency(amount, currency),
    formatWholeMoney: (amount, currency) =>
      formatInCurrency(amount, currency, 0, 0),
    formatTariff: (price, currency) =>
      formatInCurrency(price, currency, undefined, 4),
    formatCount: (count, noun) =>
      `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`,
    formatClockTime: date =>
      date.format(locale.uses24HourClock ? 'HH:mm' : 'h:mm A'),
  };
});
