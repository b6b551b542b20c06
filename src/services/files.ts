export interface ExportDirectory {
  /** Display name of the directory. */
  name: string;
  /** Android: the document tree URI. iOS: the base64 bookmark. */
  accessToken: string;
}

export interface ExportFile {
  uri: string;
  /** With extension. */
  fileName: string;
  mimeType: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export type ShareResult = 'shared' | 'cancelled';

export interface FileService {
  /** Writes `text` as UTF-8 to a temporary file and returns its URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Prints `html` to a temporary A4 PDF and returns its URI. */
  writeTemporaryPdf(fileName: string, html: string): Promise<string>;
  deleteTemporaryFiles(): Promise<void>;
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: ExportFile): Promise<ShareResult>;
  /** Returns null if cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Returns null if cancelled. */
  pickDirectory(): Promise<ExportDirectory | null>;
  /**
   * Copies `file` into `directory` without overwriting another file, and returns
   * `directory` with a renewed `accessToken`. Rejects if access has been lost.
   */
  copyToDirectory(
    file: ExportFile,
    directory: ExportDirectory,
  ): Promise<ExportDirectory>;
  releaseDirectory(directory: ExportDirectory): Promise<void>;
}
