import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** `accessToken` is a document tree URI on Android and a base64 bookmark on iOS. */
export interface Spec extends TurboModule {
  getDisplayName(accessToken: string): Promise<string>;
  /** Appends a number to `fileName` if it is taken. Returns the renewed `accessToken`. */
  writeFile(
    accessToken: string,
    sourceUri: string,
    fileName: string,
    mimeType: string,
  ): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeExportDirectory');
