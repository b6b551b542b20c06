import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java/app/secondsupper`;
export const MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
export const PBXPROJ_PATH = 'ios/SecondSupper.xcodeproj/project.pbxproj';

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/DinnerWidget',
  'ios/SecondSupper',
  'ios/SecondSupper.xcodeproj/xcshareddata',
  'ios/Shared',
];

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the paths under `directories` that match `pathPattern`. */
export function findFiles(
  pathPattern: RegExp,
  directories = SOURCE_DIRECTORIES,
): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(path =>
        join(directory, path),
      ),
    )
    .filter(path => pathPattern.test(path));
}

/** Returns the first capture group of every match of `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Asserts that the file at `path` contains `expectedText`, ignoring whitespace. */
export function assertContains(path: string, expectedText: string): void {
  assert(
    readText(path).replace(/\s/g, '').includes(expectedText.replace(/\s/g, '')),
    `${path} does not contain ${expectedText}`,
  );
}

/** Returns the standard output of the React Native CLI. Throws if its exit status is not 0. */
export function runReactNative(...commandArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...commandArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

interface LinkedLibrary {
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

/** Returns the autolinked libraries by package name. */
export function readLinkedLibraries(): Partial<Record<string, LinkedLibrary>> {
  return JSON.parse(runReactNative('config')).dependencies;
}
