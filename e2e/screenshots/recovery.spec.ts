import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openPreview } from '../support/preview';

test('database that fails to open', async ({ page }) => {
  await openPreview(page, 'database=unreadable');
  await captureScreen(page, 'recovery-startup');
});
