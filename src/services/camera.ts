import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Returns the URI of a temporary JPEG file. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  /** Called when `capturePhoto` can be used. */
  onReady(): void;
  /** Called when the device has no camera or the camera fails. */
  onUnavailable(): void;
}

export interface CameraService {
  /** Reads the current permission without prompting. */
  hasPermission(): boolean;
  /** Prompts if the system allows it, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. Mount it only with permission. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
