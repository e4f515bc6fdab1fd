import { generateDescent } from '../../dev/seed/generatedDrive';

export const DRIVE_SCENARIOS = {
  async onboarding(app) {
    await app.openPreview();
    await app.findText('Try demo').waitFor();
    await app.captureScreen('onboarding-1');
    await app.pressButton('Next');
    await app.captureScreen('onboarding-2');
    await app.pressButton('Next');
    await app.captureScreen('onboarding-3');
    await app.pressButton('Try demo');
    await app.findText('Climbing a hill.').waitFor();
    await app.captureScreen('demo-hill');
    await app.findText('Descending.').waitFor();
    await app.captureScreen('demo-descent');
    await app.findText('That was the demo.').waitFor();
    await app.captureScreen('demo-finished');
    await app.pressButton('See sample commute');
    await app.captureScreen('sample-commute');
    await app.dragAcross(app.findRole('slider', 'Commute length'), 0.04, 1);
    await app.captureScreen('sample-commute-longest');
  },

  async drive(app) {
    await app.openPreview('history=month');
    for (const permission of [
      'requestable',
      'approximate',
      'blocked',
      'granted',
    ]) {
      await app.setControl('Location permission', permission);
      await app.captureScreen(`drive-${permission}`);
    }
    await app.scrollToText('Last trip');
    await app.captureScreen('drive-scrolled');
    await app.setControl('GPS signal', 'switchedOff');
    await app.pressButton('Start');
    await app.captureScreen('drive-safety-reminder');
    await app.pressButton('Start trip');
    await app.captureScreen('live-switched-off');
    await app.pressButton('Stop');
    await app.captureScreen('live-short-trip');
    await app.pressButton('Discard');
    await app.captureScreen('drive-switched-off');
  },

  async live(app) {
    await app.openPreview(
      'onboarded&permission=granted&signal=lost&notifications=false',
    );
    await app.startTrip();
    await app.captureScreen('live-waiting');
    await app.pressButton('OK');
    await app.setControl('GPS signal', 'good');
    await app.setControl('Playback speed', '60');
    await app.findRole('group', /^Time: [5-9]:/).waitFor();
    await app.setControl('Playback speed', '1');
    await app.captureScreen('live-recording');
    await app.setControl('GPS signal', 'weak');
    await app.findText('Weak GPS').waitFor();
    await app.captureScreen('live-weak-signal');
    await app.setControl('GPS signal', 'lost');
    await app.findText('No GPS signal.').waitFor();
    await app.captureScreen('live-lost-signal');
    await app.setControl('GPS signal', 'good');
    await app.setControl('Storage failure', 'writes');
    await app.pressButton('Pause');
    await app.captureScreen('live-paused-write-failing');
    await app.setControl('Storage failure', 'none');
    await app.pressButton('Resume');
    await app.setControl('Location permission', 'requestable');
    await app.captureScreen('live-permission-revoked');
    await app.setControl('Location permission', 'granted');
    await app.pressButton('Minimise trip');
    await app.captureScreen('drive-trip-in-progress');
    await app.openTab('Settings');
    await app.captureScreen('settings-trip-in-progress');
    await app.openPreview();
    await app.findText('Your trip was interrupted').waitFor();
    await app.captureScreen('drive-restored');
    await app.openPreview('frame=landscape');
    await app.pressButton('Resume');
    await app.findText('Recording').waitFor();
    await app.captureScreen('live-landscape');
  },

  async descent(app) {
    await app.openPreview('onboarded&permission=granted&speed=60');
    await app.loadTrack(generateDescent());
    await app.startTrip();
    await app.findText('kWh net recovered').waitFor();
    await app.setControl('Playback speed', '1');
    await app.captureScreen('live-net-recovered');
  },

  async deletedTrip(app) {
    await app.openPreview('history=1&permission=granted');
    await app.startTrip();
    await app.pressButton('Minimise trip');
    await app.openTab('History');
    await app.findFirstRow(/drive \d/).click();
    await app.panel.getByLabel('Ongoing notification').click();
    await app.pressButton('Minimise trip');
    await app.pressButton(/ drive /);
    await app.pressButton('Delete');
    await app.pressButton('Delete trip');
    await app.openTab('History');
    await app.captureScreen('result-deleted');
  },

  async launch(app) {
    await app.openPreview('storageFailure=slowReads');
    await app.findText('Kilotrip').waitFor();
    await app.captureScreen('launch');
    await app.openPreview('storageFailure=reads');
    await app.findText('Try again').waitFor();
    await app.captureScreen('launch-read-failed');
    await app.openPreview('history=3');
    await app.setControl('Render error', 'true');
    await app.captureScreen('launch-render-error');
    await app.setControl('Corrupt and relaunch', 'tripIndex');
    await app.findRole('button', 'Repair').waitFor();
    await app.captureScreen('launch-corrupt');
    await app.setControl('Corrupt and relaunch', 'newerSchema');
    await app.findText('Update Kilotrip').waitFor();
    await app.captureScreen('launch-newer-schema');
  },
};
