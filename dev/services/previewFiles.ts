import type { ExportFile, FileService } from '../../src/services/files';
import { getPreviewOption } from '../previewOptions';
import { pickBrowserFile } from './pickBrowserFile';

function downloadFile({
  uri,
  fileName,
}: Pick<ExportFile, 'uri' | 'fileName'>): void {
  if (getPreviewOption('files') === 'failing') {
    throw new Error(`Cannot write ${fileName}: the files option is "failing"`);
  }
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();
}

function createTextUrl(text: string): string {
  return URL.createObjectURL(new Blob([text]));
}

/** Sharing and the export directory both download the file. */
export const previewFiles: FileService = {
  writeTemporaryFile: async (_fileName, text) => createTextUrl(text),
  writeTemporaryPdf: async (_fileName, html) => createTextUrl(html),
  async deleteTemporaryFiles() {},
  async shareText(text) {
    downloadFile({ uri: createTextUrl(text), fileName: 'dinners.txt' });
    return 'shared';
  },
  async shareFile(file) {
    downloadFile(file);
    return 'shared';
  },
  async pickFile() {
    const file = await pickBrowserFile('');
    return (
      file && {
        fileName: file.name,
        sizeBytes: file.size,
        readText: () => file.text(),
      }
    );
  },
  pickDirectory: async () => ({ name: 'Downloads', accessToken: 'downloads' }),
  async copyToDirectory(file, directory) {
    downloadFile(file);
    return directory;
  },
  async releaseDirectory() {},
};
