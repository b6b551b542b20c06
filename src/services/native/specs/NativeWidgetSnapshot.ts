import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Replaces the snapshot file atomically, then reloads the widgets. */
  writeSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetSnapshot');
