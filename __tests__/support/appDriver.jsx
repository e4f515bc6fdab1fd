import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { BackHandler } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createTestRuntime } from './testRuntime';
import { saveTestTrips } from './testTrips';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const RENDER_PASS_COUNT = 3;
const RENDER_PASS_MILLIS = 110;

// Jest runs as iOS, whose BackHandler ignores its listeners.
const backListeners = new Set();
BackHandler.addEventListener = (_, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
};

export function advanceTime(durationMillis) {
  return act(() => jest.advanceTimersByTimeAsync(durationMillis));
}

/** Runs `action`, then the effects and short tasks that it starts, and theirs. */
export async function runAction(action) {
  await act(async () => {
    action?.();
  });
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await advanceTime(RENDER_PASS_MILLIS);
  }
}

/** Returns `runtime` with `commitListener`, a mock that React calls on each commit. */
export async function renderApp(runtime) {
  const commitListener = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <Profiler id="app" onRender={commitListener}>
        <App runtime={runtime} />
      </Profiler>
    </SafeAreaProvider>,
  );
  await runAction();
  return { ...runtime, commitListener };
}

/** Renders the app of `createTestRuntime(options)` with the `trips` of `saveTestTrips`. */
export async function launchApp({ trips = [], ...options } = {}) {
  const runtime = await createTestRuntime(options);
  await saveTestTrips(runtime, trips);
  return renderApp(runtime);
}

function pressElement(element) {
  return runAction(() => fireEvent.press(element));
}

export const getButton = name => screen.getByRole('button', { name });
export const pressButton = name => pressElement(getButton(name));
export const openTab = name => pressElement(screen.getByRole('tab', { name }));
export const chooseOption = name =>
  pressElement(screen.getByRole('radio', { name }));
export const toggleSwitch = name =>
  pressElement(screen.getByRole('switch', { name }));

/** Android's Back: the newest listener that returns true consumes it. */
export function pressSystemBack() {
  return runAction(() =>
    [...backListeners].reverse().some(listener => listener()),
  );
}

export function getField(label) {
  return screen
    .getAllByLabelText(label)
    .find(element => element.type === 'TextInput');
}

export function fillField(label, text) {
  return runAction(() => fireEvent.changeText(getField(label), text));
}

export function moveSlider(label, value) {
  return runAction(() =>
    fireEvent(
      screen.getByLabelText(label).findByType('RNCSlider'),
      'valueChange',
      value,
    ),
  );
}

/** Uses a History row as a screen reader does: gestures run only in Chromium. */
export function runTripAction(tripName, actionName) {
  return runAction(() =>
    fireEvent(getButton(tripName), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

export async function openTrip(tripName = 'Morning drive') {
  await openTab('History');
  await runTripAction(tripName, 'activate');
}

export async function startTrip() {
  await pressButton('Start');
  await pressButton('Start trip');
}

/** The text of the first figure named `label`. */
export function getFigure(label) {
  const [figure] = screen.getAllByLabelText(new RegExp(`^${label}: `));
  return figure.props['aria-label'].slice(`${label}: `.length);
}

const COMPARISON_ROW_PATTERN =
  /^\d+\. (.+), ([\d.]+) kWh\/100 \w+, ([\d.]+) kWh, .+, (\d+)% used, (\d+) \w+ range/;

export function getComparisonRows() {
  return screen.getAllByLabelText(COMPARISON_ROW_PATTERN).map(({ props }) => {
    const [, name, ...figures] = COMPARISON_ROW_PATTERN.exec(
      props.accessibilityLabel,
    );
    const [consumption, energyKwh, batteryPct, range] = figures.map(Number);
    return { name, consumption, energyKwh, batteryPct, range };
  });
}
