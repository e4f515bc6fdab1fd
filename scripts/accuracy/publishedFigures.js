import path from 'node:path';
import * as yup from 'yup';
import { CHARGING_EFFICIENCY } from '../../src/simulation/yearlySavings';
import { readTable } from '../inputFiles';

const requiredNumber = yup.number().required().positive();
const epaNumber = yup.number().when('testWeightLb', {
  is: undefined,
  otherwise: schema => schema.required(),
});
const wltpNumber = yup.number().when('testWeightLb', {
  is: undefined,
  then: () => requiredNumber,
});
const ROW_SCHEMA = yup.object({
  id: yup.string().required(),
  name: yup.string().required(),
  trim: yup.string().required(),
  modelYear: requiredNumber.integer(),
  bodyType: yup.string().required(),
  usableBatteryKwh: requiredNumber,
  widthMm: requiredNumber,
  heightMm: requiredNumber,
  testWeightLb: yup.number().positive(),
  coastALbf: epaNumber,
  coastBLbfPerMph: epaNumber,
  coastCLbfPerMph2: epaNumber,
  uddsAcWhPerKm: epaNumber,
  hwfetAcWhPerKm: epaNumber,
  kerbMassKg: wltpNumber,
  catalogueCd: wltpNumber,
  wltpRangeKm: wltpNumber,
  catalogueSources: yup.string().required(),
});

export function readPublishedFigures() {
  return readTable(path.join(__dirname, 'publishedFigures.csv'), ROW_SCHEMA);
}

export function hasEpaFigures(figures) {
  return figures.testWeightLb !== undefined;
}

/** A vehicle's published battery consumption, as `{ cycleName, whPerKm }`. */
export function listCycleTargets(figures) {
  if (hasEpaFigures(figures)) {
    return [
      {
        cycleName: 'udds',
        whPerKm: figures.uddsAcWhPerKm * CHARGING_EFFICIENCY,
      },
      {
        cycleName: 'hwfet',
        whPerKm: figures.hwfetAcWhPerKm * CHARGING_EFFICIENCY,
      },
    ];
  }
  const whPerKm = (figures.usableBatteryKwh * 1000) / figures.wltpRangeKm;
  return [{ cycleName: 'wltc3b', whPerKm }];
}
