import type { ExportFile, FileService } from '../../src/services/files';
import { getPreviewOption } from '../previewOptions';
import { pickBrowserFile } from './pickBrowserFile';

const temporaryUrls: string[] = [];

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

function createTemporaryUrl(content: string | Blob): string {
  const url = URL.createObjectURL(new Blob([content]));
  temporaryUrls.push(url);
  return url;
}

/** Prints `html` on the preview's server (dev/pdfPlugin.mjs). */
async function fetchPdf(html: string): Promise<Blob> {
  const response = await fetch('/print-pdf', { method: 'POST', body: html });
  if (!response.ok) {
    throw new Error(`POST /print-pdf returned status ${response.status}`);
  }
  return response.blob();
}

/** Sharing and the export directory both download the file. */
export const previewFiles: FileService = {
  writeTemporaryFile: async (_fileName, text) => createTemporaryUrl(text),
  writeTemporaryPdf: async (_fileName, html) =>
    createTemporaryUrl(await fetchPdf(html)),
  async deleteTemporaryFiles() {
    temporaryUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
  async shareText(text) {
    downloadFile({ uri: createTemporaryUrl(text), fileName: 'dinners.txt' });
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
