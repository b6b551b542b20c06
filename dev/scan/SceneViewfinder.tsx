import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { Image, Pressable, StyleSheet } from 'react-native';
import type { ViewfinderProps } from '../../src/services/camera';
import { getPreviewOption } from '../previewOptions';
import { SCENES } from './scenes';

/** Displays a drawn scene. A tap moves to the next one. */
export default function SceneViewfinder({
  ref,
  onReady,
  onUnavailable,
}: ViewfinderProps): ReactElement {
  const [sceneIndex, setSceneIndex] = useState(0);
  const { description, imageUri } = SCENES[sceneIndex];

  useImperativeHandle(ref, () => ({ capturePhoto: async () => imageUri }));
  useEffect(() => {
    if (getPreviewOption('camera') === 'missing') {
      onUnavailable();
    } else {
      onReady();
    }
  }, [onReady, onUnavailable]);

  return (
    <Pressable
      role="button"
      aria-label="Next scene"
      onPress={() => setSceneIndex((sceneIndex + 1) % SCENES.length)}
      style={StyleSheet.absoluteFill}
    >
      <Image
        aria-label={description}
        source={{ uri: imageUri }}
        style={StyleSheet.absoluteFill}
      />
    </Pressable>
  );
}
