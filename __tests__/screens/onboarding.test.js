import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  getComparisonRows,
  launchApp,
  pressButton,
  renderApp,
  runAction,
} from '../support/appDriver';
import { launchRuntime, relaunchRuntime } from '../support/testRuntime';

async function swipeToLastCard() {
  const pager = screen.getByLabelText('Introduction');
  await runAction(() =>
    fireEvent(pager, 'layout', {
      nativeEvent: { layout: { width: 390, height: 560 } },
    }),
  );
  await runAction(() =>
    fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 780 } } }),
  );
}

test.each([
  ['granted', false],
  ['blocked', true],
])(
  'the location answer "%s" leads to Drive',
  async (answer, isStartDisabled) => {
    const { services } = await renderApp(
      await launchRuntime({ permission: 'requestable' }),
    );
    await swipeToLastCard();

    await pressButton('Allow location');
    await runAction(() =>
      services.locationPermission.systemDialog.getValue().answerRequest(answer),
    );

    expect(
      screen.getByRole('button', { name: 'Start', disabled: isStartDisabled }),
    ).toBeOnTheScreen();
  },
);

test('onboarding shows on the first launch only', async () => {
  const runtime = await renderApp(await launchRuntime());
  await pressButton('Skip');
  screen.unmount();

  await renderApp(await relaunchRuntime(runtime));

  expect(screen.getByText('Simulating')).toBeOnTheScreen();
});

test('the demo ride can be replayed', async () => {
  await launchApp();
  await pressButton('Demo ride');
  await advanceTime(30000);
  await pressButton('Replay');
  expect(screen.getByText('Pulling away.')).toBeOnTheScreen();
});

test('the demo ride leads to the sample commute', async () => {
  await launchApp();
  await pressButton('Demo ride');
  await pressButton('Skip to the end');
  await pressButton('See sample commute');
  expect(getComparisonRows()).toHaveLength(28);
});

test('the sample commute steps by one mile in US units', async () => {
  await launchApp({ region: 'US' });
  await pressButton('Sample commute');
  await pressButton('Longer');
  expect(screen.getByText('12 mi')).toBeOnTheScreen();
});

test('tapping a sample commute row selects it and stays', async () => {
  await launchApp();
  await pressButton('Sample commute');
  await pressButton(/^\d+\. BMW i4/);
  expect(getButton(/BMW i4.*Selected/)).toBeOnTheScreen();
});
