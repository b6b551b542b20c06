import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

const SCRIPT_PATH = join(import.meta.dirname, 'printPdf.ts');
const PRINT_OPTIONS = {
  encoding: 'buffer',
  maxBuffer: 50_000_000,
  timeout: 60_000,
};

async function respondWithPdf(request, response) {
  const printProcess = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH],
    PRINT_OPTIONS,
  );
  try {
    const [{ stdout }] = await Promise.all([
      printProcess,
      pipeline(request, printProcess.child.stdin),
    ]);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(stdout);
  } catch (error) {
    console.error(
      `Printing a PDF requires chromium on PATH, or CHROMIUM_PATH. ${error.message}`,
    );
    response.writeHead(500).end();
  }
}

function addPdfRoute(server) {
  server.middlewares.use('/print-pdf', respondWithPdf);
}

/** Stands in for the phone's web view: responds to HTML posted to `/print-pdf` with a PDF. */
export function createPdfPlugin() {
  return {
    name: 'print-pdf',
    configureServer: addPdfRoute,
    configurePreviewServer: addPdfRoute,
  };
}
