import type { Detector } from '../domain/detection/types';
import type { WidgetSnapshot } from '../domain/planning/widgetSnapshot';
import type { BillingService } from './billing';
import type { CameraService } from './camera';
import type { DeviceService } from './device';
import type { FileService } from './files';
import type { PhotoService } from './photos';
import type { KeyValueStorage, SqlConnection } from './storage';

/** Everything the app needs from the phone. The entry point passes an implementation to `App`. */
export interface Services {
  openSqlConnection(): Promise<SqlConnection>;
  /** Stores `snapshot` for the widgets and the voice answer, then reloads the widgets. */
  writeWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  keyValueStorage: KeyValueStorage;
  billing: BillingService;
  camera: CameraService;
  detector: Detector;
  device: DeviceService;
  files: FileService;
  photos: PhotoService;
}
