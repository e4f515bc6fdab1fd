import * as yup from 'yup';
import { CARBON_RULE } from '../config/inputRules';
import bundledTable from '../data/gridIntensity.json';

// A GridIntensityProvider is `{ requiresNetwork, getIntensity(zone, signal) }`.
// `getIntensity` resolves to `{ zone, gPerKwh, year, source }`.

const intensitySchema = yup.object({
  zone: yup.string().required(),
  gPerKwh: yup.number().required().min(CARBON_RULE.min).max(CARBON_RULE.max),
  year: yup.number().required().integer(),
  source: yup.string().required(),
});

function findIntensity(table, zone) {
  const entry = table.zones.find(candidate => candidate.zone === zone);
  return intensitySchema.validate(
    { ...entry, source: table.source },
    { stripUnknown: true },
  );
}

export const bundledGridIntensityProvider = {
  requiresNetwork: false,
  getIntensity: zone => findIntensity(bundledTable, zone),
};

/** Reads a table in the shape of `gridIntensity.json`. The request does not reveal the zone. */
export function createHttpGridIntensityProvider(tableUrl) {
  return {
    requiresNetwork: true,
    async getIntensity(zone, signal) {
      const response = await fetch(tableUrl, { signal });
      if (!response.ok) {
        throw new Error(
          `Grid intensity request failed with HTTP status ${response.status}`,
        );
      }
      return findIntensity(await response.json(), zone);
    },
  };
}
