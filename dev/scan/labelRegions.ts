import {
  type CompiledModel,
  loadAndCompile,
  loadLiteRt,
  Tensor,
} from '@litertjs/core';
import { strFromU8, unzipSync } from 'fflate';
import type { ImageLabel, PhotoRegion } from '../../src/domain/detection/types';
import { decodePhoto } from './decodePhoto';

// These four values equal those of DetectorModule.kt.
const MODEL_INPUT_SIZE_PX = 224;
const MAX_PHOTO_SIZE_PX = 896;
const MIN_CONFIDENCE = 0.05;
const MAX_LABEL_COUNT = 10;

const OUTPUT_SCALE = 1 / 256;

interface LoadedLabeler {
  model: CompiledModel;
  labelNames: string[];
}

let labelerPromise: Promise<LoadedLabeler> | undefined;

async function loadLabeler(): Promise<LoadedLabeler> {
  await loadLiteRt('/recognizers/litert_wasm_compat_internal.js');
  const response = await fetch('/recognizers/labeler.tflite');
  const modelBytes = new Uint8Array(await response.arrayBuffer());
  // A TensorFlow Lite model carries its metadata files in an appended zip archive.
  const labelFile = unzipSync(modelBytes)['probability-labels-en.txt'];
  return {
    model: await loadAndCompile(modelBytes, { accelerator: 'wasm' }),
    labelNames: strFromU8(labelFile).split('\n'),
  };
}

/** Returns `region` of `photo` as RGB bytes, stretched to the model's square input. */
function createInputTensor(
  photo: HTMLCanvasElement,
  region: PhotoRegion,
): Tensor {
  const size = MODEL_INPUT_SIZE_PX;
  const context = new OffscreenCanvas(size, size).getContext('2d')!;
  context.drawImage(
    photo,
    region.x * photo.width,
    region.y * photo.height,
    region.width * photo.width,
    region.height * photo.height,
    0,
    0,
    size,
    size,
  );
  const rgbaBytes = context.getImageData(0, 0, size, size).data;
  const rgbBytes = new Uint8Array(size * size * 3).map(
    (_, index) => rgbaBytes[index + Math.floor(index / 3)],
  );
  return new Tensor(rgbBytes, [1, size, size, 3]);
}

async function labelTensor(
  { model, labelNames }: LoadedLabeler,
  input: Tensor,
): Promise<ImageLabel[]> {
  const [output] = await model.run(input);
  const labels = Array.from(output.toTypedArray(), (score, index) => ({
    text: labelNames[index],
    confidence: score * OUTPUT_SCALE,
  }));
  input.delete();
  output.delete();
  return labels
    .filter(label => label.confidence >= MIN_CONFIDENCE)
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_LABEL_COUNT);
}

/** Runs the Android app's model on each of `regions`. */
export async function labelRegions(
  photoUri: string,
  regions: PhotoRegion[],
): Promise<ImageLabel[][]> {
  const labeler = await (labelerPromise ??= loadLabeler());
  const photo = await decodePhoto(photoUri, MAX_PHOTO_SIZE_PX);
  const labelsByRegion: ImageLabel[][] = [];
  for (const region of regions) {
    labelsByRegion.push(
      await labelTensor(labeler, createInputTensor(photo, region)),
    );
    // Inference blocks the main thread, so input events are handled between regions.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return labelsByRegion;
}
