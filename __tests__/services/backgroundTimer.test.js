import BackgroundTimer from 'react-native-background-timer';
import { backgroundTimer } from '../../src/services/backgroundTimer';

jest.mock('react-native-background-timer', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setInterval: jest.fn(),
  clearInterval: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('acquires the wake lock with the interval', () => {
  const callback = jest.fn();

  backgroundTimer.startInterval(callback, 1000);

  expect(BackgroundTimer.start).toHaveBeenCalled();
  expect(BackgroundTimer.setInterval).toHaveBeenCalledWith(callback, 1000);
});

test('releases the wake lock with the interval', () => {
  BackgroundTimer.setInterval.mockReturnValueOnce(7);
  const stopInterval = backgroundTimer.startInterval(jest.fn(), 1000);

  stopInterval();

  expect(BackgroundTimer.clearInterval).toHaveBeenCalledWith(7);
  expect(BackgroundTimer.stop).toHaveBeenCalled();
});
