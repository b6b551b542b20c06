import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services/types';
import { previewCamera } from '../scan/previewCamera';
import { previewDetector } from '../scan/previewDetector';
import { previewPhotos } from '../scan/previewPhotos';
import { createPreviewBilling } from './previewBilling';
import { openPreviewConnection } from './previewDatabase';
import { previewDevice } from './previewDevice';
import { previewFiles } from './previewFiles';

export function createPreviewServices(): Services {
  return {
    openSqlConnection: openPreviewConnection,
    writeWidgetSnapshot: snapshot =>
      AsyncStorage.setItem('widgetSnapshot', JSON.stringify(snapshot)),
    keyValueStorage: AsyncStorage,
    billing: createPreviewBilling(),
    device: previewDevice,
    files: previewFiles,
    camera: previewCamera,
    detector: previewDetector,
    photos: previewPhotos,
  };
}
