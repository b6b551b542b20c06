import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { readText, runReactNative } from './project';

const MAX_BYTECODE_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(bench|dev|e2e|scripts|test)\/|^src\/.*\.test\./;
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Bundles unminified and compiles with a source map, as a release build with Hermes does. */
function checkBundle(platform: 'android' | 'ios'): void {
  const bundlePath = `build/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );

  const sourceMap: IndexSourceMap = JSON.parse(readText(sourceMapPath));
  const sourcePaths = sourceMap.sections.flatMap(
    section => section.map.sources,
  );
  for (const source of sourcePaths.map(path => relative('.', path))) {
    assert(
      !DEVELOPMENT_SOURCE_PATTERN.test(source),
      `${bundlePath} contains ${source}`,
    );
  }

  const bytecodePath = `build/${platform}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `${bytecodePath} has ${size} bytes, expected at most ${MAX_BYTECODE_BYTES}`,
  );
}

/** Asserts that both release bundles compile, omit development code and fit the size limit. */
export function checkBundles(): void {
  mkdirSync('build', { recursive: true });
  checkBundle('ios');
  checkBundle('android');
}
