import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { createBillingService } from './billing';
import { camera } from './camera';
import { detector } from './detector';
import { device } from './device';
import { files } from './files';
import { createKeyValueStorage } from './keyValueStorage';
import { photos } from './photos';
import NativeBilling from './specs/NativeBilling';
import NativeStorageVacuumAndroid from './specs/NativeStorageVacuumAndroid';
import NativeWidgetSnapshot from './specs/NativeWidgetSnapshot';
import { openSqlConnection } from './sqlConnection';

export function createNativeServices(): Services {
  return {
    openSqlConnection,
    writeWidgetSnapshot: snapshot =>
      NativeWidgetSnapshot.writeSnapshot(JSON.stringify(snapshot)),
    // Unlike `createAsyncStorage`, the default instance excludes itself from iCloud Backup.
    keyValueStorage: createKeyValueStorage(
      AsyncStorage,
      NativeStorageVacuumAndroid,
    ),
    billing: createBillingService(NativeBilling, device.platform),
    camera,
    detector,
    device,
    files,
    photos,
  };
}
