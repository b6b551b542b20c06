import { readFile } from '@dr.pogodin/react-native-fs';
import * as DocumentPicker from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type {
  ExportDirectory,
  ExportFile,
  FileService,
  PickedFile,
  ShareResult,
} from '../files';
import { toFilePath } from './fileUri';
import NativeExportDirectory from './specs/NativeExportDirectory';
import {
  deleteTemporaryFiles,
  moveToTemporaryDirectory,
  writeTemporaryFile,
  writeTemporaryPdf,
} from './temporaryFiles';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

function ignoreCancellation(error: unknown): null {
  if (
    DocumentPicker.isErrorWithCode(error) &&
    error.code === DocumentPicker.errorCodes.OPERATION_CANCELED
  ) {
    return null;
  }
  throw error;
}

/** Offers every file type, because mail and chat apps often change a JSON file's MIME type. */
async function pickFile(): Promise<PickedFile | null> {
  const selection = await DocumentPicker.pick().catch(ignoreCancellation);
  if (selection === null) {
    return null;
  }
  const [{ uri, size }] = selection;
  // iOS returns a copy, which the app must delete. Android's content URI is read in place.
  const source =
    Platform.OS === 'ios'
      ? await moveToTemporaryDirectory(toFilePath(uri), 'picked-file')
      : uri;
  return {
    sizeBytes: size ?? 0,
    readText: () => readFile(source, 'utf8'),
  };
}

async function pickDirectory(): Promise<ExportDirectory | null> {
  const selection = await DocumentPicker.pickDirectory({
    requestLongTermAccess: true,
  }).catch(ignoreCancellation);
  if (selection === null) {
    return null;
  }
  if (selection.bookmarkStatus === 'error') {
    throw new Error(
      `No long-term access to ${selection.uri}: ${selection.bookmarkError}`,
    );
  }
  // NativeExportDirectory starts its own access from the bookmark.
  await DocumentPicker.releaseSecureAccess([selection.uri]);
  const accessToken =
    Platform.OS === 'ios' ? selection.bookmark : selection.uri;
  const name = await NativeExportDirectory.getDisplayName(accessToken);
  return { name, accessToken };
}

async function copyToDirectory(
  file: ExportFile,
  directory: ExportDirectory,
): Promise<ExportDirectory> {
  const accessToken = await NativeExportDirectory.writeFile(
    directory.accessToken,
    file.uri,
    file.fileName,
    file.mimeType,
  );
  return { ...directory, accessToken };
}

/** On iOS the bookmark is the whole grant, so there is nothing to release. */
async function releaseDirectory(directory: ExportDirectory): Promise<void> {
  if (Platform.OS === 'android') {
    await DocumentPicker.releaseLongTermAccess([directory.accessToken]);
  }
}

export const files: FileService = {
  writeTemporaryFile,
  writeTemporaryPdf,
  deleteTemporaryFiles,
  shareText: text => openShareSheet({ message: text }),
  shareFile: file => openShareSheet({ url: file.uri, type: file.mimeType }),
  pickFile,
  pickDirectory,
  copyToDirectory,
  releaseDirectory,
};
