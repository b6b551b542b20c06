import { type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen cannot resolve imported types, so these repeat `PhotoRegion` and `ImageLabel`.
type Region = { x: number; y: number; width: number; height: number };
type Label = { text: string; confidence: number };

export interface Spec extends TurboModule {
  /** See `Detector.labelRegions`. */
  labelRegions(photoUri: string, regions: Region[]): Promise<Label[][]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDetector');
