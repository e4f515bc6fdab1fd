import Papa from 'papaparse';
import { buildHistoryCsv } from '../../src/sharing/historyCsv';
import { createTimeSlicer } from '../../src/utils/timeSlicer';
import { UNIT_SYSTEMS } from '../../src/utils/units';
import { createTestRuntime } from '../support/testRuntime';
import { saveTestTrips } from '../support/testTrips';

async function exportTrip(description, units = UNIT_SYSTEMS.metric) {
  const trips = await saveTestTrips(await createTestRuntime(), [description]);
  const csv = await buildHistoryCsv(trips, {
    units,
    slicer: createTimeSlicer(),
  });
  return Papa.parse(csv, { header: true }).data[0];
}

test('gives plain numbers under headers that name the units', async () => {
  expect(await exportTrip({ durationS: 3600 })).toMatchObject({
    Date: '2027-01-08',
    'Start time': '08:00:00',
    'Distance (km)': '90',
    'Energy (kWh)': '12.458',
    'Cost (currency)': '3.7375',
    Currency: 'EUR',
  });
});

test('follows US units', async () => {
  expect(await exportTrip({ durationS: 3600 }, UNIT_SYSTEMS.us)).toMatchObject({
    'Distance (mi)': '55.923',
    'Outside (°F)': '68',
  });
});

test.each(['=1+1', '+SUM(A1)', '-2+3', '@home', '007', '1/2'])(
  'keeps the name %s as text',
  async name => {
    expect((await exportTrip({ name })).Trip).toBe(`'${name}`);
  },
);

test('keeps commas, quotes and accents in a name', async () => {
  expect((await exportTrip({ name: 'Zürich, "old" road' })).Trip).toBe(
    'Zürich, "old" road',
  );
});

test('keeps negative energy as a number', async () => {
  const row = await exportTrip({ durationS: 250, gradePct: -7 });
  expect(Number(row['Energy (kWh)'])).toBeLessThan(0);
});
