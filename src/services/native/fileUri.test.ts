import { fileURLToPath, pathToFileURL } from 'node:url';
import { toFilePath, toFileUri } from './fileUri';

const FILE_PATH = '/cache/Crème brûlée #2 (100%)?.json';

it('encodes a path as a URL parser expects', () => {
  expect(fileURLToPath(toFileUri(FILE_PATH))).toBe(FILE_PATH);
});

it('decodes a percent-encoded URI', () => {
  expect(toFilePath(pathToFileURL(FILE_PATH).href)).toBe(FILE_PATH);
});
