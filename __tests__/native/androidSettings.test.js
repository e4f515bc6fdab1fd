import { readProjectFile } from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';
const manifest = readProjectFile(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);

test.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
])('declares the %s permission', permission => {
  expect(manifest).toContain(
    `<uses-permission android:name="android.permission.${permission}" />`,
  );
});

test('does not declare the background location permission', () => {
  expect(manifest).not.toContain('ACCESS_BACKGROUND_LOCATION');
});

test("replaces notifee's three-minute service type with location", () => {
  const [service] = manifest.match(
    /<service android:name="app\.notifee\.core\.ForegroundService"[^>]*>/,
  );

  expect(service).toContain('android:foregroundServiceType="location"');
  expect(service).toContain('tools:replace="android:foregroundServiceType"');
});

test('has the icon that the recording notification names', () => {
  expect(
    readProjectFile(`${SOURCE_DIRECTORY}/res/drawable/ic_notification.xml`),
  ).toContain('<vector');
});

test('disables backup', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes the trip database from %s',
  sectionName => {
    const [, resourceName] = manifest.match(/dataExtractionRules="@([^"]+)"/);
    const rules = readProjectFile(
      `${SOURCE_DIRECTORY}/res/${resourceName}.xml`,
    );
    const [section] = rules.match(`<${sectionName}>.*</${sectionName}>`);

    expect(section).toContain('<exclude domain="database" path="." />');
  },
);
