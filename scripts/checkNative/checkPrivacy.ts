import { assertContains, KOTLIN_DIRECTORY, MANIFEST_PATH } from './project';

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const PRIVACY_MANIFEST_PATH = 'ios/SecondSupper/PrivacyInfo.xcprivacy';
const ASYNC_STORAGE_SOURCE_PATH =
  'node_modules/@react-native-async-storage/async-storage/android/src/main/kotlin/org/asyncstorage/legacy_storage/LegacyStorageSupplier.kt';

function assertPermissionRemoved(path: string, permission: string): void {
  assertContains(
    path,
    `"android.permission.${permission}" tools:node="remove"`,
  );
}

/** Asserts the project settings on which the privacy statement depends. */
export function checkPrivacy(): void {
  assertPermissionRemoved(RELEASE_MANIFEST_PATH, 'INTERNET');
  assertPermissionRemoved(MANIFEST_PATH, 'READ_EXTERNAL_STORAGE');
  assertPermissionRemoved(MANIFEST_PATH, 'WRITE_EXTERNAL_STORAGE');
  assertContains(MANIFEST_PATH, 'android:allowBackup="false"');

  assertContains(PRIVACY_MANIFEST_PATH, '<key>NSPrivacyTracking</key><false/>');
  assertContains(
    PRIVACY_MANIFEST_PATH,
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
  );

  // "Delete all data" opens AsyncStorage's database by name, which an upgrade could change.
  for (const path of [
    ASYNC_STORAGE_SOURCE_PATH,
    `${KOTLIN_DIRECTORY}/storage/StorageVacuumModule.kt`,
  ]) {
    assertContains(path, 'DATABASE_NAME = "AsyncStorage"');
  }
}
