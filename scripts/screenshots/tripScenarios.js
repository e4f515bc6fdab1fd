import { generateDrive } from '../../dev/seed/generatedDrive';
import { buildGpxText } from '../../dev/seed/gpxText';

async function openHistory(app, query) {
  await app.openPreview(query);
  await app.openTab('History');
}

export const TRIP_SCENARIOS = {
  async result(app) {
    await openHistory(app, 'history=month');
    await app.captureScreen('history');
    await app.findFirstRow(/drive/).click();
    await app.captureScreen('result');
    await app.scrollToText('Elevation');
    await app.dragAcross(app.findRole('slider', /^Elevation/), 0.3, 0.85);
    await app.captureScreen('result-elevation');
    await app.scrollToText('This drive in other weather');
    await app.captureScreen('result-weather');
    await app.pressButton('Rename');
    await app.captureScreen('result-rename');
    await app.pressButton('Cancel');
    await app.pressButton('Share');
    await app.findRole('img', /^Share card/).waitFor();
    await app.captureScreen('share');
    await app.pressButton('Back');
    await app.pressButton('Compare');
    await app.captureScreen('comparison');
    await app.pressButton(/^3\. /);
    await app.captureScreen('result-toast');
    await app.pressButton('Delete');
    await app.captureScreen('result-delete');
    await app.pressButton('Delete trip');
    await app.dragAcross(app.findFirstRow(/drive/), 0.8, 0.3);
    await app.captureScreen('history-swiped');
    await app.pressButton('Weekly summary');
    await app.captureScreen('weekly');
  },

  async edgeCases(app) {
    await openHistory(app, 'history=edge&shareFailure=true');
    await app.captureScreen('history-two-currencies');
    await app.findFirstRow(/^Warehouse/).click();
    await app.captureScreen('result-insufficient');
    await app.pressButton('Share');
    await app.pressButton('Share image');
    await app.captureScreen('share-long-name-failed');
    await app.pressButton('Back');
    await app.pressButton('Compare');
    await app.chooseOption('Winter');
    await app.captureScreen('comparison-winter');
    await app.pressButton('Back');
    await app.pressButton('Back');
    await app.findFirstRow(/^Down from/).click();
    await app.captureScreen('result-net-recovered');
    await app.pressButton('Back');
    await app.findFirstRow(/^Through/).click();
    await app.captureScreen('result-gap');
    await app.pressButton('Back');
    await app.findFirstRow(/^No altitude/).click();
    await app.scrollToText('No elevation profile');
    await app.captureScreen('result-no-altitude');
  },

  async loading(app) {
    await openHistory(app, 'history=30min');
    await app.pressButton('Weekly summary');
    await app.captureScreen('weekly-one-trip');
    await app.pressButton('Back');
    for (const failure of ['slowReads', 'reads']) {
      await app.setControl('Storage failure', failure);
      await app.findFirstRow(/drive/).click();
      await app.captureScreen(`result-${failure}`);
      await app.pressButton('Compare');
      await app.captureScreen(`comparison-${failure}`);
      await app.pressButton('Back');
      await app.pressButton('Back');
      await app.pressButton('Which EV fits?');
      await app.captureScreen(`suitability-${failure}`);
      await app.pressButton('Back');
    }
  },

  async historyFaults(app) {
    await app.openPreview('history=3');
    await Promise.all([
      app.page.waitForEvent('load'),
      app.setControl('Corrupt and relaunch', 'trip'),
    ]);
    await openHistory(app, 'storageFailure=slowReads');
    await app.captureScreen('history-loading');
    await app.findText("1 trip couldn't be read.").waitFor();
    await app.captureScreen('history-unreadable-trip');
  },

  async gpxImport(app) {
    await openHistory(app, 'onboarded');
    await app.captureScreen('history-empty');
    await app.pressButton('Import a GPX file');
    await app.captureScreen('import-setup');
    await app.chooseFile('notes.txt', 'Shopping list');
    await app.captureScreen('import-failed');
    await app.pressButton('OK');
    await app.pressButton('Import a GPX file');
    const fixes = generateDrive({ seed: 2, durationS: 40 * 3600 });
    await app.chooseFile(
      'holiday.gpx',
      buildGpxText([{ fixes, startMillis: Date.UTC(2026, 6, 4, 8) }]),
    );
    await app.captureScreen('import-progress');
    await app.findText('Imported 1 trip').waitFor();
    await app.captureScreen('import-finished');
    await app.pressButton('OK');
    await app.pressButton('Weekly summary');
    await app.captureScreen('weekly-empty');
    await app.pressButton('Back');
    await app.pressButton('Which EV fits?');
    await app.findText('No vehicle covers every day.').waitFor();
    await app.captureScreen('suitability-none-fits');
  },

  async suitability(app) {
    await openHistory(app, 'history=month');
    await app.pressButton('Which EV fits?');
    await app.chooseOption('Winter');
    await app.findText(/in winter/).waitFor();
    await app.captureScreen('suitability');
    await app.pressButton('Period and reserve');
    await app.captureScreen('suitability-options');
    await app.pressButton('Done');
    await app.pressButton(/^What would you save/);
    await app.fillField('Fuel consumption', '12');
    await app.fillField('Fuel price', '1,79');
    await app.fillField('Yearly distance', '15 000');
    await app.captureScreen('current-car');
    await app.pressButton('Save');
    await app.scrollToText('Compared with your');
    await app.captureScreen('suitability-savings');
    await app.findFirstRow(/Covers every day/).click();
    await app.captureScreen('suitability-vehicle');
    await app.scrollToText(/^Hardest day$/);
    await app.captureScreen('suitability-vehicle-scrolled');
  },
};
