/**
 * Writes the licence notices of the packages in a release bundle and of the native libraries.
 * Usage, after `npm run check:native`: npm run generate:licences
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';
import { type Library, NATIVE_LIBRARIES } from './licences/nativeLibraries';

const OUTPUT_PATH = 'src/screens/settings/licences.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_PATTERN = /^[ _]*(Copyright (?:\(c\)|©|&copy;|\d).*?)[ _]*$/im;

/** For each licence, a file that contains its terms, and a pattern that selects them. */
const TERMS_SOURCES: Record<string, [path: string, pattern: RegExp]> = {
  MIT: ['node_modules/react/LICENSE', /Permission is.*/s],
  ISC: [
    'node_modules/lucide-react-native/LICENSE',
    /Permission to.*?SOFTWARE\./s,
  ],
  'BSD-3-Clause': ['node_modules/ieee754/LICENSE', /Redistribution and.*/s],
  'BSD-2-Clause': ['scripts/licences/BSD-2-Clause.txt', /.*/s],
  'MPL-2.0': [
    'node_modules/ical.js/LICENSE',
    /This Source Code Form is subject.*?2\.0\/\./s,
  ],
  'Apache-2.0': [
    'node_modules/typescript/LICENSE.txt',
    /Apache License.*END OF TERMS AND CONDITIONS/s,
  ],
  'OFL-1.1': ['assets/fonts/Fraunces-OFL.txt', /PREAMBLE.*/s],
  'BSL-1.0': ['scripts/licences/BSL-1.0.txt', /.*/s],
  dtoa: ['scripts/licences/dtoa.txt', /.*/s],
};

/** What Settings displays for terms that have no text to reproduce. */
const TERMS_STATEMENTS = {
  'Public domain': 'Its authors have dedicated this code to the public domain.',
  'ML Kit Terms of Service':
    'Used under Google’s ML Kit Terms of Service: https://developers.google.com/ml-kit/terms',
  'Android SDK License Agreement':
    'Used under Google’s Android Software Development Kit License Agreement: https://developer.android.com/studio/terms',
};

/** Without a copyright line, the notice says where the package's source is. */
function readLibrary(directory: string): Library {
  const { name, license, repository } = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  );
  if (!(license in TERMS_SOURCES)) {
    throw new Error(`TERMS_SOURCES lacks ${license}, the licence of ${name}`);
  }
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName ? readFileSync(`${directory}/${fileName}`, 'utf8') : '';
  const copyright = text
    .match(COPYRIGHT_PATTERN)?.[1]
    .replace('&copy;', '©')
    .replace('&ndash;', '–');
  const sourceUrl = (repository.url ?? repository).replace(
    /^git\+|\.git$/g,
    '',
  );
  return {
    name,
    licence: license,
    notice: copyright ?? `Source: ${sourceUrl}`,
  };
}

/** Returns the terms with each paragraph on one line. */
function readTerms(path: string, pattern: RegExp): string {
  const [text] = readFileSync(path, 'utf8').match(pattern)!;
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

// A direct dependency can contribute only native code, which no source map lists.
const dependencyDirectories = Object.keys(dependencies).map(
  name => `node_modules/${name}`,
);
const bundledDirectories = process.argv
  .slice(2)
  .flatMap(path => JSON.parse(readFileSync(path, 'utf8')).sections)
  .flatMap<string>(section => section.map.sources)
  .flatMap(source => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
const librariesByName = new Map(
  [...new Set([...dependencyDirectories, ...bundledDirectories])]
    .map(readLibrary)
    .map(library => [library.name, library]),
);
const nativeLibraries = NATIVE_LIBRARIES.map(
  ({ name, licence, notice, platform }) => ({
    name,
    licence,
    notice,
    platform,
  }),
);
const libraries = [...librariesByName.values(), ...nativeLibraries].sort(
  (first, second) => first.name.localeCompare(second.name, 'en'),
);
const terms = Object.fromEntries(
  Object.entries(TERMS_SOURCES).map(([licence, source]) => [
    licence,
    readTerms(...source),
  ]),
);
writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ terms: { ...terms, ...TERMS_STATEMENTS }, libraries }, null, 2)}\n`,
);
