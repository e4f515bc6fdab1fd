import { FONT_FAMILIES } from '../../src/config/theme';
import { readProjectFile } from './projectFiles';

const infoPlist = readProjectFile('ios/Kilotrip/Info.plist');
const xcodeProject = readProjectFile('ios/Kilotrip.xcodeproj/project.pbxproj');

test('declares the location background mode', () => {
  expect(infoPlist).toContain(
    '<key>UIBackgroundModes</key><array><string>location</string></array>',
  );
});

test('the installed geolocation library is patched for background recording', () => {
  const source = readProjectFile(
    'node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm',
  );
  const [managerSetup] = source.match(
    /\[CLLocationManager new\].*?startMonitoring/,
  );

  expect(managerSetup).toContain('[self enableBackgroundLocationUpdates];');
  expect(managerSetup).toContain('pausesLocationUpdatesAutomatically = NO;');
});

test.each([
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'TripRecording',
])('has the prompt text %s', key => {
  expect(infoPlist).toMatch(new RegExp(`<key>${key}</key><string>[^<]+`));
});

test('adopts the scene life cycle', () => {
  expect(infoPlist).toContain(
    '<key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>',
  );
  expect(xcodeProject).toContain('/* SceneDelegate.swift in Sources */,');
});

test('excludes stored trips from iCloud backup', () => {
  expect(infoPlist).toContain(
    '<key>RCTAsyncStorageExcludeFromBackup</key><true/>',
  );
});

test.each(Object.values(FONT_FAMILIES))('links the font %s', fontFamily => {
  expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
  expect(xcodeProject).toContain(`/* ${fontFamily}.ttf in Resources */,`);
});
