import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';
import { applyTimeout } from '../applyTimeout';
import { deletePath, listFiles } from './fileSystem';
import { toFileUri } from './fileUri';

// On Android, react-native-share can share only from the cache directory.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/exports`;
const A4_SIZE_POINTS = { width: 595, height: 842 };
const PDF_TIMEOUT_MS = 30_000;

// The PDF library has one web view, and a second conversion would abandon the first.
const pdfMutex = new Mutex();

/** Returns the temporary path for `fileName`, after deleting any file at that path. */
async function prepareTemporaryPath(fileName: string): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  await mkdir(TEMPORARY_DIRECTORY);
  await deletePath(path);
  return path;
}

/** On iOS `generatePDF` never settles if its web view fails to load, hence the timeout. */
function printPdf(html: string): Promise<PDFResult> {
  const conversion = generatePDF({
    html,
    ...A4_SIZE_POINTS,
    // Resolves the markup's font URLs on Android. iOS resolves them against the app bundle.
    baseURL: 'file:///android_asset/fonts/',
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  return applyTimeout(conversion, PDF_TIMEOUT_MS);
}

/** Moves the file at `sourcePath` to where `deleteTemporaryFiles` finds it. Returns its path. */
export async function moveToTemporaryDirectory(
  sourcePath: string,
  fileName: string,
): Promise<string> {
  const path = await prepareTemporaryPath(fileName);
  await moveFile(sourcePath, path);
  return path;
}

export async function writeTemporaryFile(
  fileName: string,
  text: string,
): Promise<string> {
  const path = await prepareTemporaryPath(fileName);
  await writeFile(path, text, 'utf8');
  return toFileUri(path);
}

export function writeTemporaryPdf(
  fileName: string,
  html: string,
): Promise<string> {
  return pdfMutex.runExclusive(async () => {
    const { filePath } = await printPdf(html);
    return toFileUri(await moveToTemporaryDirectory(filePath, fileName));
  });
}

export async function deleteTemporaryFiles(): Promise<void> {
  await deletePath(TEMPORARY_DIRECTORY);

  // An interrupted conversion leaves its PDF in the system's temporary directory.
  const systemFiles = await listFiles(TemporaryDirectoryPath);
  const pdfFiles = systemFiles.filter(file => file.name.endsWith('.pdf'));
  await Promise.all(pdfFiles.map(file => deletePath(file.path)));
}
