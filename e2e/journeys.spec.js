import { expect } from '@playwright/test';
import { generateDrive } from '../dev/seed/generatedDrive';
import { buildGpxText } from '../dev/seed/gpxText';
import { test } from './fixtures';

test('from first launch through the demo to the sample commute', async ({
  app,
}) => {
  await app.page.goto('/');
  await app.pressButton('Next');
  await expect(
    app.findRole('heading', 'Drive once, compare every model'),
  ).toBeInViewport();

  await app.pressButton('Try demo');
  await expect(app.findText(/^R$/)).toBeVisible();
  await app.pressButton('See sample commute');
  await app.dragAcross(app.findRole('slider', 'Commute length'), 0.04, 1);

  await expect(
    app.findRole('button', /^1\. Tesla Model 3, .* 30\.\d kWh/),
  ).toBeVisible();
});

test('record a trip, compare it, and find it after a relaunch', async ({
  app,
}) => {
  await app.page.goto('/?onboarded&speed=60');
  await app.pressButton('Grant location');
  await app.pressButton('Allow while using the app');
  await app.startTrip();
  await expect(app.findRole('group', /^Distance: [1-9]/)).toBeVisible();

  await app.pressButton('Stop');
  await app.pressButton('Compare');
  await app.pressButton(/^\d+\. Hyundai Ioniq 6/);
  await expect(app.findText('Where the energy went')).toBeVisible();
  await app.pressButton('Back');

  await app.page.reload();
  await expect(app.findRole('heading', 'Hyundai Ioniq 6')).toBeVisible();
  await app.openTab('History');
  await expect(app.findText('in 1 trip')).toBeVisible();
});

test('swipe a trip to delete it, then undo', async ({ app }) => {
  await app.page.goto('/?history=2');
  await app.openTab('History');

  await app.dragAcross(app.findFirstRow(/drive/), 0.8, 0.3);
  await app.phone.getByText('Delete').first().click();
  await expect(app.findText('in 1 trip')).toBeVisible();

  await app.pressButton('Undo');
  await expect(app.findText('in 2 trips')).toBeVisible();
});

test('create a van and drive it after a relaunch', async ({ app }) => {
  await app.page.goto('/?onboarded');
  await app.openTab('Vehicles');

  await app.pressButton('New custom');
  await app.fillField('Name', 'Delivery van');
  await app.fillField('Usable battery', '75,5');
  await app.chooseOption('Van');
  await app.pressButton('Save');
  await app.pressButton('Use this vehicle');
  await app.openTab('Drive');

  await app.page.reload();
  await expect(app.findRole('heading', 'Delivery van')).toBeVisible();
  await expect(app.findRole('group', 'Battery: 75.5 kWh')).toBeVisible();
});

test('from an imported GPX file to a ranked result', async ({ app }) => {
  const drives = [1, 2].map(day => ({
    startMillis: Date.UTC(2026, 5, day, 12),
    fixes: generateDrive({ seed: day, durationS: day * 5400 }),
  }));
  await app.page.goto('/?onboarded');
  await app.openTab('History');

  await app.pressButton('Import a GPX file');
  await app.chooseFile('drives.gpx', buildGpxText(drives));
  await expect(app.findText('Imported 2 trips')).toBeVisible();
  await app.pressButton('OK');
  await app.pressButton('Which EV fits?');

  await expect(app.findText(/all 2 of your driving days/)).toBeVisible();
  await app.findFirstRow(/Covers every day/).click();
  await expect(
    app.findRole('img', /^Lowest battery level by day: 2 covered/),
  ).toBeVisible();
});

test('the live figures fit a 360 x 640 phone without scrolling', async ({
  app,
}) => {
  await app.page.goto('/?onboarded&permission=granted&frame=small');

  await app.startTrip();

  await expect(app.findRole('img', /^Power/)).toBeInViewport({ ratio: 1 });
  await expect(app.findRole('group', /^Stops/)).toBeInViewport({ ratio: 1 });
});
