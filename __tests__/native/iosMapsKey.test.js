import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolveProjectPath } from './projectFiles';

let projectDirectory;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'kilotrip-'));
  mkdirSync(path.join(projectDirectory, 'ios'));
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

/** Runs the build phase as Xcode does, and returns the key that it wrote. */
function runBuildPhase() {
  const outputPath = path.join(projectDirectory, 'MapsSdkKey.txt');
  execFileSync(resolveProjectPath('ios/write-maps-key.sh'), {
    env: {
      ...process.env,
      SRCROOT: path.join(projectDirectory, 'ios'),
      SCRIPT_OUTPUT_FILE_0: outputPath,
    },
  });
  return readFileSync(outputPath, 'utf8');
}

test('writes an empty key without a .env file', () => {
  expect(runBuildPhase()).toBe('');
});

test.each([
  ['GRID_INTENSITY_URL=\nMAPS_SDK_KEY=test-key_1\n', 'test-key_1'],
  ['MAPS_SDK_KEY = "test-key_1"\r\n', 'test-key_1'],
  ['# MAPS_SDK_KEY=test-key_1\nMAPS_SDK_KEY=\n', ''],
])('reads %j as the key %j', (envText, expectedKey) => {
  writeFileSync(path.join(projectDirectory, '.env'), envText);

  expect(runBuildPhase()).toBe(expectedKey);
});
