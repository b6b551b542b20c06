import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const viteOptions = `--config dev/vite.config.mjs --outDir ../build/preview-${port}`;

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const screenshotProjects = [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].flatMap(
  viewport =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `screenshots-${viewport.width}-${colorScheme}`,
      testDir: 'screenshots',
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
);

export default defineConfig({
  outputDir: `../build/playwright-${port}`,
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'tests', use: { viewport: PHONE_VIEWPORT } },
    ...screenshotProjects,
  ],
  webServer: {
    command: `npx vite build ${viteOptions} --logLevel error && npx vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
    cwd: '..',
    port,
    timeout: 300_000,
  },
});
