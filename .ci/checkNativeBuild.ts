/** Checks what can be checked of the phone builds without an SDK: autolinking, codegen and bundles. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { formatFileSize } from '../src/domain/units/formatNumber';

type Platform = 'ios' | 'android';

const OUTPUT_DIRECTORY = path.resolve('build/native');
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx' : 'linux64'
}-bin/hermesc`;
const APP_SOURCE_PATTERN =
  /^(src\/|node_modules\/|index\.js$|app\.json$|build\/bundledCatalog\.json$)/;

function runReactNative(commandArguments: string[]): string {
  return execFileSync('node_modules/.bin/react-native', commandArguments, {
    encoding: 'utf8',
  });
}

function checkAutolinking(platform: Platform): void {
  const linkedPackages = JSON.parse(runReactNative(['config'])).dependencies;
  const nativePackageNames = Object.keys(dependencies).filter(name =>
    readdirSync(`node_modules/${name}`).some(
      fileName => fileName.endsWith('.podspec') && name !== 'react-native',
    ),
  );
  const unlinkedNames = nativePackageNames.filter(
    name => !linkedPackages[name]?.platforms[platform],
  );
  assert.deepEqual(unlinkedNames, []);
  console.log(
    `${platform}: ${nativePackageNames.length} native packages autolink`,
  );
}

function checkCodegen(platform: Platform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNative([
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputPath,
  ]);
  const entryCount = readdirSync(outputPath, { recursive: true }).length;
  assert.ok(entryCount > 0, `codegen wrote nothing to ${outputPath}`);
  console.log(`${platform}: codegen wrote ${entryCount} entries`);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const sourcePaths: string[] = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  ).sources;
  const unexpectedPaths = sourcePaths
    .filter(sourcePath => path.isAbsolute(sourcePath))
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => !APP_SOURCE_PATTERN.test(sourcePath));
  assert.deepEqual(unexpectedPaths, []);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${formatFileSize(
      statSync(`${bundlePath}.hbc`).size,
    )} of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android'] as const) {
  checkAutolinking(platform);
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
