import { expect, test } from '@playwright/test';
import { openFirstIdea } from '../support/ideas';
import { openPreview, pressButton } from '../support/preview';
import { choosePhoto, createPackagePhoto, startCamera } from '../support/scan';

test.describe('Acceptance check 12: Airplane mode', () => {
  test('scans, confirms and plans without a request outside the preview', async ({
    baseURL,
    context,
    page,
  }) => {
    const externalUrls: string[] = [];
    await context.route(
      url => url.origin !== baseURL,
      route => {
        externalUrls.push(route.request().url());
        return route.abort('internetdisconnected');
      },
    );
    await context.routeWebSocket(/./, socket => {
      externalUrls.push(socket.url());
    });

    await openPreview(page);
    await startCamera(page);
    await pressButton(page, 'Take photo');
    await pressButton(page, 'Add another photo');
    await choosePhoto(page, await createPackagePhoto('COOKED RICE'));
    await expect(page.getByRole('checkbox', { name: 'Rice' })).toBeChecked();
    await pressButton(page, 'Get ideas');
    await openFirstIdea(page);
    await pressButton(page, 'Add to tonight');

    await expect(page.getByText('Added to tonight')).toBeVisible();
    expect(externalUrls).toEqual([]);
  });
});
