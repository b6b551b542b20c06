const FILE_SCHEME = 'file://';

export function toFileUri(filePath: string): string {
  return FILE_SCHEME + filePath.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs accepts a `file://` URI, but does not decode it. */
export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
