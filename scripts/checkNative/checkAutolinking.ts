import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { readLinkedLibraries } from './project';

function isNativeLibrary(packageName: string): boolean {
  return (
    packageName !== 'react-native' &&
    readdirSync(`node_modules/${packageName}`).some(fileName =>
      fileName.endsWith('.podspec'),
    )
  );
}

/** Asserts that every native library links on both platforms, and ML Kit on Android only. */
export function checkAutolinking(): void {
  const linkedLibraries = readLinkedLibraries();
  for (const name of Object.keys(dependencies).filter(isNativeLibrary)) {
    const platforms = linkedLibraries[name]?.platforms;
    assert(platforms?.android, `${name} is not linked on Android`);
    if (name.startsWith('@react-native-ml-kit/')) {
      assert(!platforms.ios, `${name} must not be linked on iOS`);
    } else {
      assert(platforms.ios, `${name} is not linked on iOS`);
    }
  }
}
