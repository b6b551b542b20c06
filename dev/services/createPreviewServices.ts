import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services/types';
import { createScanServices } from '../scan/createScanServices';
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
    ...createScanServices(),
  };
}
