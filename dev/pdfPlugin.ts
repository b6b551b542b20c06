import { basename, join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import type { Connect, Plugin, PreviewServer, ViteDevServer } from 'vite';
import { findChromium } from './findChromium';

/** Never resolved: the browser is offline, and `printPdf` answers the requests for this origin. */
const DOCUMENT_URL = 'http://document.invalid/';

/** Prints `html` without JavaScript. Relative font URLs resolve to `fontDirectory`, as on a phone. */
async function printPdf(html: string, fontDirectory: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    // The last matching route handles a request.
    await page.route('**', route => route.abort());
    await page.route(`${DOCUMENT_URL}*.ttf`, route =>
      route
        .fulfill({ path: join(fontDirectory, basename(route.request().url())) })
        .catch(() => route.abort()),
    );
    await page.route(DOCUMENT_URL, route =>
      route.fulfill({ contentType: 'text/html', body: html }),
    );
    await page.goto(DOCUMENT_URL);
    return await page.pdf({ format: 'A4' });
  } finally {
    await browser.close();
  }
}

function addPdfRoute(server: ViteDevServer | PreviewServer): void {
  const fontDirectory = join(server.config.root, '../assets/fonts');
  const respondWithPdf: Connect.SimpleHandleFunction = async (
    request,
    response,
  ) => {
    try {
      const pdf = await printPdf(await readText(request), fontDirectory);
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      server.config.logger.error(
        `Cannot print the PDF. It requires chromium on PATH, or CHROMIUM_PATH. ${error}`,
      );
      response.writeHead(500).end();
    }
  };
  server.middlewares.use('/print-pdf', respondWithPdf);
}

/** Stands in for the phone's web view: responds to HTML posted to `/print-pdf` with an A4 PDF. */
export function createPdfPlugin(): Plugin {
  return {
    name: 'print-pdf',
    configureServer: addPdfRoute,
    configurePreviewServer: addPdfRoute,
  };
}
