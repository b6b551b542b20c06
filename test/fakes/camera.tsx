import { useEffect, useImperativeHandle } from 'react';

/** Tests set `permission`, `promptResult` and `isPresent`, and read `isRunning`. */
export function createFakeCamera() {
  const camera = {
    permission: 'undetermined',
    promptResult: 'granted',
    isPresent: true,
    isRunning: false,
    hasPermission: () => camera.permission === 'granted',
    requestPermission: jest.fn(async () => {
      if (camera.permission === 'undetermined') {
        camera.permission = camera.promptResult;
      }
      return camera.hasPermission();
    }),
    capturePhoto: jest.fn(async () => 'file:///tmp/captured.jpg'),
    Viewfinder: FakeViewfinder,
  };

  function FakeViewfinder({ ref, isActive, onReady, onUnavailable }) {
    useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }));
    useEffect(
      () => (camera.isPresent ? onReady() : onUnavailable()),
      [onReady, onUnavailable],
    );
    useEffect(() => {
      camera.isRunning = isActive;
      return () => {
        camera.isRunning = false;
      };
    }, [isActive]);
    return null;
  }

  return camera;
}
