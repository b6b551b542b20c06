import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Erases removed and overwritten values from AsyncStorage's database and its write-ahead log. */
  vacuumStorage(): Promise<void>;
}

/** Null on iOS, for which codegen skips a module whose name ends in `Android`. */
export default TurboModuleRegistry.get<Spec>('NativeStorageVacuumAndroid');
