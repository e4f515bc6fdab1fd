import { clock } from '../../src/services/clock';

test('returns the system time in milliseconds', () => {
  jest.setSystemTime(1800000000000);

  expect(clock.getNowMillis()).toBe(1800000000000);
});
