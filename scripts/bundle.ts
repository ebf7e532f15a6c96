/** Builds both release bundles, checks them, and compiles them with hermesc. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build';
const MAX_BUNDLE_BYTES = 4_000_000;
const DEVELOPMENT_SOURCE = /^(dev|test|e2e|src\/.*\/tests)\//;

function createBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: 'inherit' },
  );
}

function checkSize(bundlePath: string): void {
  const { size } = statSync(bundlePath);
  const summary = `${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`;
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(summary);
  }
  console.log(summary);
}

function checkSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const developmentSources = sourceMap.sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string): void {
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${binaryDirectory}/hermesc`,
    // Gradle passes `-w` too: hermesc warns about each global of React Native.
    ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.bundle`);
  createBundle(platform, bundlePath);
  checkSize(bundlePath);
  checkSources(bundlePath);
  compileBytecode(bundlePath);
}
