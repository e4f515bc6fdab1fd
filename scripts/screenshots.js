import { parseArgs } from 'node:util';
import { createPreviewDriver } from '../e2e/previewDriver';
import { runWithPreviewBrowser } from './previewBrowser';
import { runCommand } from './runCommand';
import { DRIVE_SCENARIOS } from './screenshots/driveScenarios';
import { SETUP_SCENARIOS } from './screenshots/setupScenarios';
import { TRIP_SCENARIOS } from './screenshots/tripScenarios';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MILLIS = 600;
const SCENARIOS = { ...DRIVE_SCENARIOS, ...TRIP_SCENARIOS, ...SETUP_SCENARIOS };
const VARIANTS = {
  'large-light': { colorScheme: 'light', query: 'frame=large' },
  'large-dark': { colorScheme: 'dark', query: 'frame=large' },
  'small-light': { colorScheme: 'light', query: 'frame=small&region=US' },
  'small-dark': { colorScheme: 'dark', query: 'frame=small&region=DE' },
};

async function captureScenario(
  { browser, baseURL },
  variantName,
  scenarioName,
) {
  const { colorScheme, query } = VARIANTS[variantName];
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    viewport: { width: 1300, height: 900 },
  });
  page.on('pageerror', error =>
    console.error(`${scenarioName}: ${error.message}`),
  );
  const driver = createPreviewDriver(page);

  await SCENARIOS[scenarioName]({
    ...driver,
    openPreview: (scenarioQuery = '') =>
      page.goto(`/?${query}&${scenarioQuery}`),
    scrollToText: text =>
      driver.findText(text).evaluate(element => element.scrollIntoView()),
    async captureScreen(name) {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MILLIS);
      await driver.phone.screenshot({
        path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png`,
      });
    },
  });
  await page.close();
  console.log(`${OUTPUT_DIRECTORY}/${variantName}: ${scenarioName}`);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      variant: {
        type: 'string',
        multiple: true,
        default: Object.keys(VARIANTS),
      },
      scenario: {
        type: 'string',
        multiple: true,
        default: Object.keys(SCENARIOS),
      },
    },
  });
  await runWithPreviewBrowser(context =>
    Promise.all(
      values.variant.map(async variantName => {
        for (const scenarioName of values.scenario) {
          await captureScenario(context, variantName, scenarioName);
        }
      }),
    ),
  );
});
