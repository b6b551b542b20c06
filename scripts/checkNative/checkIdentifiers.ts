import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { FONT_FAMILIES } from '../../src/theme/tokens';
import {
  assertContains,
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
  PBXPROJ_PATH,
} from './project';

const APPLICATION_ID = 'app.secondsupper';
const APP_GROUP = `group.${APPLICATION_ID}`;
const PRODUCT_ID = `${APPLICATION_ID}.pro.annual`;
const URL_SCHEME = 'secondsupper';
const FONT_ELEMENTS = Object.values(FONT_FAMILIES).map(
  family => `<string>${family}.ttf</string>`,
);

const EXPECTED_TEXTS_BY_PATH = {
  'app.json': [`"version": "${version}"`],
  'src/services/native/billing.ts': [`'${PRODUCT_ID}'`],

  'android/app/build.gradle': [
    `applicationId "${APPLICATION_ID}"`,
    `versionName "${version}"`,
  ],
  [MANIFEST_PATH]: [`android:scheme="${URL_SCHEME}"`],
  [`${KOTLIN_DIRECTORY}/MainActivity.kt`]: [`"${componentName}"`],
  [`${KOTLIN_DIRECTORY}/TonightIntent.kt`]: [`"${URL_SCHEME}://tonight"`],

  [PBXPROJ_PATH]: [
    `PRODUCT_BUNDLE_IDENTIFIER = ${APPLICATION_ID};`,
    `PRODUCT_BUNDLE_IDENTIFIER = ${APPLICATION_ID}.widget;`,
    `MARKETING_VERSION = ${version};`,
  ],
  'ios/DinnerWidget/DinnerWidget.entitlements': [
    `<string>${APP_GROUP}</string>`,
  ],
  'ios/DinnerWidget/DinnerWidget.swift': [`"${URL_SCHEME}://tonight"`],
  'ios/DinnerWidget/Info.plist': FONT_ELEMENTS,
  'ios/SecondSupper/Info.plist': [
    `<string>${URL_SCHEME}</string>`,
    ...FONT_ELEMENTS,
  ],
  'ios/SecondSupper/Products.storekit': [`"${PRODUCT_ID}"`],
  'ios/SecondSupper/SceneDelegate.swift': [`"${componentName}"`],
  'ios/SecondSupper/SecondSupper.entitlements': [
    `<string>${APP_GROUP}</string>`,
  ],
  'ios/Shared/WidgetSnapshot.swift': [`"${APP_GROUP}"`],
};

/** Asserts that the files which repeat an identifier or the version agree. */
export function checkIdentifiers(): void {
  for (const [path, expectedTexts] of Object.entries(EXPECTED_TEXTS_BY_PATH)) {
    expectedTexts.forEach(expectedText => assertContains(path, expectedText));
  }
}
