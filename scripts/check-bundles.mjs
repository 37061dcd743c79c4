// Checks the parts of a release build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const MAX_ANDROID_BUNDLE_BYTES = 2_560_000;

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const CLI_PATH = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);

/** Returns stdout. Throws when the exit code is not 0. */
function runCommand(executablePath, args) {
  return execFileSync(executablePath, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatBytes(byteCount) {
  return `${byteCount.toLocaleString('en-US')} bytes`;
}

function reportFailure(message) {
  console.error(`FAIL ${message}`);
  process.exitCode = 1;
}

function hasNativeCode(packageName) {
  return readdirSync(path.join(MODULES_DIRECTORY, packageName)).some(
    fileName => fileName === 'android' || fileName.endsWith('.podspec'),
  );
}

function checkAutolinking() {
  const config = JSON.parse(runCommand(process.execPath, [CLI_PATH, 'config']));
  const { dependencies } = readJson(path.join(ROOT_DIRECTORY, 'package.json'));
  const packageNames = Object.keys(dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName),
  );

  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      reportFailure(`${platform}: react-native config found no project.`);
    }
    for (const packageName of packageNames) {
      if (!config.dependencies[packageName]?.platforms[platform]) {
        reportFailure(`${platform}: ${packageName} is not autolinked.`);
      }
    }
  }
  console.log(`autolinking: checked ${packageNames.length} native packages`);
}

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return { bundlePath, sourceMapPath };
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  // -w hides warnings about globals that React Native defines at run time.
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

function checkSources(platform, sourceMapPath) {
  for (const sourcePath of readJson(sourceMapPath).sources) {
    const relativePath = path.relative(ROOT_DIRECTORY, sourcePath);
    if (DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0])) {
      reportFailure(`${platform}: the bundle includes ${relativePath}.`);
    }
  }
}

function checkBundle(platform) {
  const { bundlePath, sourceMapPath } = buildBundle(platform);
  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(compileBytecode(bundlePath)).size;
  console.log(
    `${platform}: bundle ${formatBytes(bundleBytes)}, bytecode ${formatBytes(bytecodeBytes)}`,
  );

  checkSources(platform, sourceMapPath);
  if (platform === 'android' && bundleBytes > MAX_ANDROID_BUNDLE_BYTES) {
    reportFailure(
      `android: the bundle exceeds ${formatBytes(MAX_ANDROID_BUNDLE_BYTES)}.`,
    );
  }
}

checkAutolinking();
for (const platform of PLATFORMS) {
  checkBundle(platform);
}
