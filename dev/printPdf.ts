/** Reads HTML from standard input and writes it to standard output as an A4 PDF. */
import { basename, join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

/** Never resolved: the browser is offline, and the routes below answer for this origin. */
const DOCUMENT_URL = 'http://document.invalid/';
const FONT_DIRECTORY = join(__dirname, '../assets/fonts');

/** Prints `html` without JavaScript. Relative font URLs resolve to FONT_DIRECTORY, as on a phone. */
async function printPdf(html: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    // The last matching route handles a request.
    await page.route('**', route => route.abort());
    await page.route(`${DOCUMENT_URL}*.ttf`, route =>
      route.fulfill({
        path: join(FONT_DIRECTORY, basename(route.request().url())),
      }),
    );
    await page.route(DOCUMENT_URL, route =>
      route.fulfill({ contentType: 'text/html', body: html }),
    );
    await page.goto(DOCUMENT_URL);
    process.stdout.write(await page.pdf({ format: 'A4' }));
  } finally {
    await browser.close();
  }
}

readText(process.stdin).then(printPdf);
