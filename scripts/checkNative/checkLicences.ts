import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import LICENCES from '../../src/screens/settings/licences.json';
import { NATIVE_LIBRARIES } from '../licences/nativeLibraries';
import {
  findCaptures,
  PBXPROJ_PATH,
  readLinkedLibraries,
  readText,
} from './project';

const REACT_NATIVE_DIRECTORY = 'node_modules/react-native';

/** Captures `group:artifact`, or else the expression, so that an unknown notation fails the check. */
const GRADLE_DEPENDENCY_PATTERN =
  /^\s*"?(?:release)?(?:api|implementation|runtimeOnly)"?[ (]+["']?([\w.-]+(?::[\w.-]+)?)/gim;
const POD_DEPENDENCY_PATTERN =
  /^\s*(?:pod|\w[\w.]*\.dependency|repositoryURL =)[ (]+["']([^"']+)/gm;

/** React Native and other Gradle projects, which their npm packages credit. */
const NPM_PACKAGE_PATTERN =
  /^(project$|rootProject\.|com\.facebook\.react:react-|React($|[-A-Z])|RCT[A-Z])/;
/** op-sqlite declares these for its SQLCipher option, which is off. */
const UNLINKED_DEPENDENCIES = ['opensslArtifact', 'OpenSSL-Universal'];

/** Returns the release dependencies of a Gradle build script, with `libs.*` aliases resolved in `versionCatalog`. */
export function parseGradleDependencies(
  script: string,
  versionCatalog: string,
): string[] {
  return findCaptures(script, GRADLE_DEPENDENCY_PATTERN).map(dependency => {
    const alias = dependency.replace(/^libs\./, '').replaceAll('.', '-');
    const modulePattern = new RegExp(`^${alias} = { ?module = "(.+?)"`, 'm');
    return versionCatalog.match(modulePattern)?.[1] ?? dependency;
  });
}

/** Returns the pods of a Podfile or podspec, or the Swift packages of an Xcode project. */
export function parsePodDependencies(text: string): string[] {
  return findCaptures(text, POD_DEPENDENCY_PATTERN);
}

export function findUncreditedDependencies(
  dependencies: string[],
  platform: 'android' | 'ios',
): string[] {
  const libraries = NATIVE_LIBRARIES.filter(
    library => (library.platform ?? platform) === platform,
  );
  return [...new Set(dependencies)].filter(
    dependency =>
      !NPM_PACKAGE_PATTERN.test(dependency) &&
      !UNLINKED_DEPENDENCIES.includes(dependency) &&
      !libraries.some(library => library.dependencyPattern?.test(dependency)),
  );
}

function readAndroidDependencies(libraryDirectories: string[]): string[] {
  const versionCatalog = readText(
    `${REACT_NATIVE_DIRECTORY}/gradle/libs.versions.toml`,
  );
  return [
    'android/app',
    `${REACT_NATIVE_DIRECTORY}/ReactAndroid`,
    ...libraryDirectories,
  ]
    .flatMap(directory =>
      readdirSync(directory).map(fileName => join(directory, fileName)),
    )
    .filter(path => /\w\.gradle(\.kts)?$/.test(path))
    .flatMap(path => parseGradleDependencies(readText(path), versionCatalog));
}

function readIosDependencies(podspecPaths: string[]): string[] {
  const packagePods = podspecPaths.map(path => basename(path, '.podspec'));
  return [
    'ios/Podfile',
    PBXPROJ_PATH,
    `${REACT_NATIVE_DIRECTORY}/scripts/react_native_pods.rb`,
    `${REACT_NATIVE_DIRECTORY}/scripts/cocoapods/jsengine.rb`,
    ...podspecPaths,
  ]
    .flatMap(path => parsePodDependencies(readText(path)))
    .filter(pod => !packagePods.includes(pod.split('/')[0]));
}

/** Asserts that Settings credits each native dependency of the app, React Native and the linked libraries. */
export function checkLicences(): void {
  const links = Object.values(readLinkedLibraries());
  const uncreditedDependencies = [
    ...findUncreditedDependencies(
      readAndroidDependencies(
        links.flatMap(link => link?.platforms.android?.sourceDir ?? []),
      ),
      'android',
    ),
    ...findUncreditedDependencies(
      readIosDependencies(
        links.flatMap(link => link?.platforms.ios?.podspecPath ?? []),
      ),
      'ios',
    ),
  ];
  assert(
    uncreditedDependencies.length === 0,
    `NATIVE_LIBRARIES has no dependencyPattern for ${uncreditedDependencies.join(', ')}`,
  );

  for (const { name } of NATIVE_LIBRARIES) {
    assert(
      LICENCES.libraries.some(library => library.name === name),
      `licences.json lacks ${name}: run npm run generate:licences`,
    );
  }
}
