import { assertContains, MANIFEST_PATH } from './project';

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const PRIVACY_MANIFEST_PATH = 'ios/SecondSupper/PrivacyInfo.xcprivacy';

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
}
