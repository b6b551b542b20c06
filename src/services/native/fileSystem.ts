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
  // An iPhone resolves `/var` to `/private/var` in `entry.path`, which then equals no stored path.
  return entries
    .filter(entry => entry.isFile())
    .map(entry => ({ ...entry, path: `${directoryPath}/${entry.name}` }));
}

/** Deletes the file or directory at `path`, if there is one. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
