// Builds the release bundle of each platform into build/, as the native builds do.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const resolvePath = (...segments) =>
  path.resolve(PROJECT_DIRECTORY, ...segments);

function runExecutable(executable, args) {
  execFileSync(executable, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function runMetro(platform, bundlePath) {
  runExecutable(process.execPath, [
    resolvePath('node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache does not notice a change to .env.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoDevModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sources.filter(source =>
    resolvePath(source).startsWith(resolvePath('dev') + path.sep),
  );
  if (devModules.length > 0) {
    throw new Error(
      `${bundlePath} contains dev/ modules: ${devModules.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  runExecutable(
    resolvePath(
      'node_modules/hermes-compiler/hermesc',
      HERMESC_BY_HOST[process.platform],
    ),
    // -w drops the warnings about globals that React Native defines at run time.
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
  );
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = resolvePath('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}
