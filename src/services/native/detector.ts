import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';
import {
  groupTextLines,
  joinTextBlocks,
} from '../../domain/detection/groupTextLines';
import type { Detector } from '../../domain/detection/types';
import NativeDetector from './specs/NativeDetector';
import NativeTextRecognizerIOS from './specs/NativeTextRecognizerIOS';

/** Returns the lines of each block of text. */
async function recognizeBlocks(
  photoUri: string,
): Promise<{ text: string }[][]> {
  if (NativeTextRecognizerIOS) {
    return groupTextLines(
      await NativeTextRecognizerIOS.recognizeLines(photoUri),
    );
  }
  const { blocks } = await TextRecognition.recognize(photoUri);
  return blocks.map(block => block.lines);
}

export const detector: Detector = {
  labeler: Platform.OS === 'ios' ? 'apple_vision' : 'object_labeler',
  labelRegions: (photoUri, regions) =>
    NativeDetector.labelRegions(photoUri, regions),
  recognizeText: photoUri => recognizeBlocks(photoUri).then(joinTextBlocks),
};
