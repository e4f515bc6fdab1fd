import { estimateGridIntensity } from '../../src/grid/gridEstimate';
import {
  bundledGridIntensityProvider,
  createHttpGridIntensityProvider,
} from '../../src/grid/gridIntensityProviders';

const OFFLINE = { isOffline: async () => true };
const ONLINE = { isOffline: async () => false };

function estimateOverHttp({ ok = true, gPerKwh = 300, connectivity = ONLINE }) {
  const table = {
    source: 'Test table',
    zones: [{ zone: 'DE', gPerKwh, year: 2026 }],
  };
  global.fetch = jest.fn(async () => ({ ok, json: async () => table }));
  return estimateGridIntensity('DE', {
    connectivity,
    gridIntensityProvider: createHttpGridIntensityProvider(
      'https://grid.example/table.json',
    ),
  });
}

test('the bundled table answers offline', async () => {
  const estimate = await estimateGridIntensity('FR', {
    connectivity: OFFLINE,
    gridIntensityProvider: bundledGridIntensityProvider,
  });
  expect(estimate.intensity).toMatchObject({ gPerKwh: 41, year: 2025 });
});

test('the HTTP provider reads the zone from its table', async () => {
  expect((await estimateOverHttp({})).intensity).toEqual({
    zone: 'DE',
    gPerKwh: 300,
    year: 2026,
    source: 'Test table',
  });
});

test('skips the request when offline', async () => {
  expect(await estimateOverHttp({ connectivity: OFFLINE })).toEqual({
    status: 'offline',
  });
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['a refusal', { ok: false }],
  ['a value out of range', { gPerKwh: 9000 }],
])('fails on %s', async (_, response) => {
  expect(await estimateOverHttp(response)).toEqual({ status: 'failed' });
});
