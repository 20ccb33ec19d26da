import {expect, test} from './support/fixtures.mjs';

test('lists the newest lead of the demo team', async ({demoTeam, openDevice}) => {
  const {page} = await openDevice(demoTeam.admin);

  await expect(page.getByText('Katharina Brandl')).toBeVisible();
});

test('keeps the offline switch on across a restart', async ({stack, openDevice}) => {
  const device = await openDevice();
  await device.setOffline(true);

  await device.restart();

  const request = device.page.evaluate(url => fetch(url), `${stack.apiUrl}/health`);
  await expect(request).rejects.toThrow('Failed to fetch');
});

test('shows the app at phone size in a desktop window', async ({openDevice}) => {
  const device = await openDevice();
  await device.page.setViewportSize({width: 1280, height: 900});

  await device.page.reload();

  const appBody = device.page.frameLocator('iframe').locator('body');
  await expect(appBody.getByRole('button', {name: device.t('auth:signIn')})).toBeVisible();
  expect(await appBody.boundingBox()).toMatchObject({width: 390, height: 844});
});
