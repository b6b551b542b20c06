import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The bounds are fractions of the upright photo, with the origin at the top left. */
export type TextLine = {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
};

export interface Spec extends TurboModule {
  recognizeLines(photoUri: string): Promise<TextLine[]>;
}

/** Apple Vision. Null on Android, for which codegen skips a module whose name ends in `IOS`. */
export default TurboModuleRegistry.get<Spec>('NativeTextRecognizerIOS');
