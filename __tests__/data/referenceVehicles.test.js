import { readPublishedFigures } from '../../scripts/accuracy/publishedFigures';
import { computeRoadLoad } from '../../scripts/accuracy/roadLoad';
import { BODY_TYPES } from '../../src/config/bodyTypes';
import { getVehicleRules } from '../../src/config/inputRules';
import referenceVehicles from '../../src/data/referenceVehicles.json';
import { UNIT_SYSTEMS } from '../../src/utils/units';

const listField = field => referenceVehicles.map(vehicle => vehicle[field]);

test.each(['id', 'name'])('has 27 vehicles with a unique %s', field => {
  expect(referenceVehicles).toHaveLength(27);
  expect(new Set(listField(field)).size).toBe(referenceVehicles.length);
});

test('covers exactly the known body types', () => {
  expect(new Set(listField('bodyType'))).toEqual(
    new Set(Object.keys(BODY_TYPES)),
  );
});

test.each(Object.entries(getVehicleRules(UNIT_SYSTEMS.metric)))(
  'keeps %s within the limits of a custom vehicle',
  (field, { min, max }) => {
    expect(Math.min(...listField(field))).toBeGreaterThanOrEqual(min);
    expect(Math.max(...listField(field))).toBeLessThanOrEqual(max);
  },
);

test('matches the table of published figures', () => {
  const expectedVehicles = readPublishedFigures().map(figures => {
    const { id, name, trim, modelYear, bodyType, usableBatteryKwh } = figures;
    const { massKg, cd, frontalAreaM2, crr } = computeRoadLoad(figures);
    return {
      id,
      name,
      trim,
      modelYear,
      bodyType,
      usableBatteryKwh,
      massKg,
      cd: expect.closeTo(cd, 3),
      frontalAreaM2: expect.closeTo(frontalAreaM2, 2),
      crr: expect.closeTo(crr, 5),
    };
  });

  expect(referenceVehicles).toMatchObject(expectedVehicles);
});
