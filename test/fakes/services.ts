import {
  type BillingScenario,
  createFakeBillingService,
} from '../../dev/billing.fake';
import { createFakeCamera } from './camera';
import { createFakeDetector } from './detector';
import { createFakeDevice } from './device';
import { createFakeFiles } from './files';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakePhotos } from './photos';
import { createTestConnection } from './sqlConnection';

/** Returns the services of a phone on which the app has just been installed. */
export async function createFakeServices(billingScenario?: BillingScenario) {
  const connection = await createTestConnection();
  return {
    connection,
    openSqlConnection: jest.fn(async () => connection),
    writeWidgetSnapshot: jest.fn(async () => {}),
    keyValueStorage: createFakeKeyValueStorage(),
    billing: createFakeBillingService(billingScenario),
    device: createFakeDevice(),
    files: createFakeFiles(),
    camera: createFakeCamera(),
    detector: createFakeDetector(),
    photos: createFakePhotos(),
  };
}
