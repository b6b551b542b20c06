export const EXPORT_DIRECTORY = { name: 'Meal plans', accessToken: 'bookmark' };

/** `temporaryFiles` maps each URI to the text or markup written there. */
export function createFakeFiles() {
  const temporaryFiles = new Map<string, string>();

  async function writeFile(fileName, text) {
    const uri = `file:///cache/${fileName}`;
    temporaryFiles.set(uri, text);
    return uri;
  }

  return {
    temporaryFiles,
    writeTemporaryFile: jest.fn(writeFile),
    writeTemporaryPdf: jest.fn(writeFile),
    deleteTemporaryFiles: jest.fn(async () => temporaryFiles.clear()),
    shareText: jest.fn(async () => 'shared'),
    shareFile: jest.fn(async () => 'shared'),
    pickFile: jest.fn(async () => null),
    pickDirectory: jest.fn(async () => null),
    copyToDirectory: jest.fn(async (_file, directory) => directory),
    releaseDirectory: jest.fn(async () => {}),
  };
}

/** Returns a result for `pickFile`. */
export function buildPickedFile(text: string, sizeBytes = text.length) {
  return {
    sizeBytes,
    readText: jest.fn(async () => text),
  };
}
