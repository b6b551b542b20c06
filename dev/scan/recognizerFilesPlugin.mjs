import { readFileSync } from 'node:fs';
import { basename, extname, resolve } from 'node:path';

const LIBRARY_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  '@litertjs/core/wasm/litert_wasm_compat_internal.js',
  '@litertjs/core/wasm/litert_wasm_compat_internal.wasm',
];
const MIME_TYPES = { '.js': 'text/javascript', '.wasm': 'application/wasm' };

/**
 * Serves under `/recognizers/` the files that the libraries would otherwise load from a CDN, and
 * the labeler model at `modelPath` if one is given.
 */
export function createRecognizerFilesPlugin(modelPath) {
  const files = LIBRARY_FILES.map(path => ({
    fileName: `recognizers/${basename(path)}`,
    source: readFileSync(
      resolve(import.meta.dirname, '../../node_modules', path),
    ),
  }));
  if (modelPath) {
    files.push({
      fileName: 'recognizers/labeler.tflite',
      source: readFileSync(modelPath),
    });
  }

  return {
    name: 'recognizer-files',
    config: () => ({
      define: { 'import.meta.env.HAS_LABELER_MODEL': Boolean(modelPath) },
    }),
    configureServer({ middlewares }) {
      for (const { fileName, source } of files) {
        middlewares.use(`/${fileName}`, (_request, response) => {
          response.setHeader(
            'Content-Type',
            MIME_TYPES[extname(fileName)] ?? 'application/octet-stream',
          );
          response.end(source);
        });
      }
    },
    generateBundle() {
      files.forEach(file => this.emitFile({ type: 'asset', ...file }));
    },
  };
}
