import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle, Polyline } from 'react-native-maps';
import { DARK_MAP_STYLE } from '../../src/services/googleMapStyles';
import { GoogleTileMap } from '../../src/services/GoogleTileMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Circle: jest.fn(() => null),
  Polyline: jest.fn(() => null),
  PROVIDER_GOOGLE: 'google',
}));

const ROUTE = [
  { lat: 48, lon: 11 },
  { lat: 48.2, lon: 11 },
];
const LONGER_ROUTE = [...ROUTE, { lat: 49, lon: 11 }];
const PROPS = {
  route: ROUTE,
  lines: [{ coordinates: ROUTE, color: 'green' }],
  isDark: false,
  onTilesLoaded: jest.fn(),
};
const EXPECTED_COORDINATES = [
  { latitude: 48, longitude: 11 },
  { latitude: 48.2, longitude: 11 },
];

const getMapProps = () => MapView.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<GoogleTileMap {...PROPS} />);
  fireEvent(screen.getByRole('img', { name: 'Map of the route' }), 'layout', {
    nativeEvent: { layout: { width: 350, height: 200 } },
  });
});

test('draws each line in its colour', () => {
  expect(Polyline.mock.lastCall[0]).toMatchObject({
    coordinates: EXPECTED_COORDINATES,
    strokeColor: 'green',
  });
});

test('marks the start and the end', () => {
  const centers = Circle.mock.calls.map(([{ center }]) => center);

  expect(centers).toEqual(EXPECTED_COORDINATES);
});

test('reports loaded tiles', () => {
  act(() => getMapProps().onMapLoaded());

  expect(PROPS.onTilesLoaded).toHaveBeenCalled();
});

test('holds the camera until the tiles have loaded', () => {
  screen.rerender(<GoogleTileMap {...PROPS} route={LONGER_ROUTE} />);

  expect(getMapProps().region.latitude).toBeCloseTo(48.1);
});

test('follows a growing route once the tiles have loaded', () => {
  act(() => getMapProps().onMapLoaded());

  screen.rerender(<GoogleTileMap {...PROPS} route={LONGER_ROUTE} />);

  expect(getMapProps().region.latitude).toBeCloseTo(48.5);
});

test('switches to the dark style with the theme', () => {
  screen.rerender(<GoogleTileMap {...PROPS} isDark />);

  expect(getMapProps().customMapStyle).toBe(DARK_MAP_STYLE);
});
