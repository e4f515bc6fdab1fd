import { AppState } from 'react-native';
import { appLifecycle } from '../../src/services/appLifecycle';

const { isForeground, subscribe } = appLifecycle;

describe.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the %s state', (appState, expected) => {
  test(`isForeground returns ${expected}`, () => {
    AppState.currentState = appState;

    expect(isForeground()).toBe(expected);
  });

  test(`a listener receives ${expected}`, () => {
    const listener = jest.fn();
    subscribe(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(appState);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

test('unsubscribing removes the AppState subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
