import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  type ReadDirResItemT,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import type { CachedPhoto, PhotoService } from '../photos';
import { deletePath, listFiles } from './fileSystem';
import { toFilePath, toFileUri } from './fileUri';

const PHOTO_DIRECTORY = `${CachesDirectoryPath}/photos`;
const MAX_PHOTO_SIZE_PX = 2560;
const TEMPORARY_PHOTO_PATTERN =
  /^rn_image_picker_lib_temp_|\.(gif|heic|jpe?g|png|webp)$/i;

/** Lists the files that the camera and the picker have left in the temporary directory. */
async function listTemporaryPhotos(): Promise<ReadDirResItemT[]> {
  const temporaryFiles = await listFiles(TemporaryDirectoryPath);
  return temporaryFiles.filter(file => TEMPORARY_PHOTO_PATTERN.test(file.name));
}

async function pickPhoto(): Promise<string | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_PHOTO_SIZE_PX,
    maxHeight: MAX_PHOTO_SIZE_PX,
    // Below 1, iOS re-encodes HEIC as JPEG.
    quality: 0.9,
  });
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(
      `launchImageLibrary returned no asset: ${response.errorCode} ${response.errorMessage}`,
    );
  }
  return uri;
}

async function cachePhoto(temporaryUri: string): Promise<string> {
  const temporaryPath = toFilePath(temporaryUri);
  const cachedPath = `${PHOTO_DIRECTORY}/${temporaryPath.split('/').pop()}`;
  await mkdir(PHOTO_DIRECTORY);
  await moveFile(temporaryPath, cachedPath);

  // On Android the picker also writes a full-size copy whose URI it does not return.
  const copies = await listTemporaryPhotos();
  await Promise.all(copies.map(copy => deletePath(copy.path)));
  return toFileUri(cachedPath);
}

/** Includes photos that never reached `cachePhoto`, so that they are deleted like the others. */
async function listCachedPhotos(): Promise<CachedPhoto[]> {
  const photoFiles = [
    ...(await listFiles(PHOTO_DIRECTORY)),
    ...(await listTemporaryPhotos()),
  ];
  return photoFiles.map(file => ({
    uri: toFileUri(file.path),
    cachedAtMs: file.mtime?.getTime() ?? 0,
  }));
}

export const photos: PhotoService = {
  pickPhoto,
  cachePhoto,
  listCachedPhotos,
  deleteCachedPhoto: uri => deletePath(toFilePath(uri)),
};
