import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/**
 * Runs `scripts/<scriptName>.js` in a temporary directory that holds `files`
 * (text by relative path). Returns `{ status, stdout, stderr }`.
 */
export function runScript(scriptName, args, files = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kilotrip-'));
  Object.entries(files).forEach(([relativePath, text]) => {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
  });
  const { status, stdout, stderr } = spawnSync(
    path.join(PROJECT_DIRECTORY, 'node_modules/.bin/jiti'),
    [path.join(PROJECT_DIRECTORY, 'scripts', `${scriptName}.js`), ...args],
    { cwd: directory, encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  return { status, stdout, stderr };
}

export function expectOneLineFailure({ status, stderr }, expectedText) {
  expect(stderr.trimEnd().split('\n')).toEqual([
    expect.stringContaining(expectedText),
  ]);
  expect(status).toBe(1);
}
