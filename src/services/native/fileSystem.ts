import {
  exists,
  mkdir,
  readDir,
  type ReadDirResItemT,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Creates `directoryPath` if it is missing, because the system can empty a cache at any time. */
export async function listFiles(
  directoryPath: string,
): Promise<ReadDirResItemT[]> {
  await mkdir(directoryPath);
  const entries = await readDir(directoryPath);
  return entries.filter(entry => entry.isFile());
}

/** Deletes the file or directory at `path`, if there is one. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
