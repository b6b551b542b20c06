import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import {
  groupTextLines,
  joinTextBlocks,
} from '../../src/domain/detection/groupTextLines';
import { decodePhoto } from './decodePhoto';

/** Out of 100. Tesseract reads textures as letters, with a low confidence. */
const MIN_LINE_CONFIDENCE = 50;

let workerPromise: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/recognizers/worker.min.js',
    corePath: '/recognizers/tesseract-core-simd-lstm.wasm.js',
    langPath: '/recognizers',
    workerBlobURL: false,
    cacheMethod: 'none',
  });
  // Scattered text and Sauvola thresholding suit packages; the defaults expect a scanned page.
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    thresholding_method: '2',
  });
  return worker;
}

export async function recognizeText(photoUri: string): Promise<string> {
  const worker = await (workerPromise ??= startWorker());
  const photo = await decodePhoto(photoUri);
  const { data } = await worker.recognize(photo, {}, { blocks: true });
  const lines = (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
    .map(({ text, bbox }) => ({
      text: text.trim(),
      x: bbox.x0,
      y: bbox.y0,
      width: bbox.x1 - bbox.x0,
      height: bbox.y1 - bbox.y0,
    }));
  return joinTextBlocks(groupTextLines(lines));
}
