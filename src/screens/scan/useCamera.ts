import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../services/ServicesContext';

export type CameraProblem = 'denied' | 'unavailable';
type CameraStatus = 'needs_permission' | 'starting' | 'ready' | CameraProblem;

export interface CameraState {
  status: CameraStatus;
  /** Requests permission, then starts the camera or reports the refusal. */
  startCamera(): Promise<void>;
  markReady(): void;
  markUnavailable(): void;
}

/** Tracks the camera's permission and readiness. Only `startCamera` prompts. */
export function useCamera(): CameraState {
  const navigation = useNavigation();
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('needs_permission');

  // In the background, permission may be granted or another app may release the camera.
  const resumeCamera = useCallback(() => {
    if (navigation.isFocused() && camera.hasPermission()) {
      setStatus(current => (current === 'ready' ? current : 'starting'));
    }
  }, [camera, navigation]);
  useForegroundEffect(resumeCamera);
  useFocusEffect(resumeCamera);

  // Android prompts again after a first refusal, so the shutter returns on the next visit.
  useFocusEffect(
    useCallback(() => {
      setStatus(current =>
        current === 'denied' ? 'needs_permission' : current,
      );
    }, []),
  );

  async function startCamera(): Promise<void> {
    try {
      setStatus((await camera.requestPermission()) ? 'starting' : 'denied');
    } catch {
      setStatus('unavailable');
    }
  }

  return {
    status,
    startCamera,
    markReady: useCallback(() => setStatus('ready'), []),
    markUnavailable: useCallback(() => setStatus('unavailable'), []),
  };
}
