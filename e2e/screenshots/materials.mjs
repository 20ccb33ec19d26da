import {writeFile} from 'node:fs/promises';
import {LIMITS} from '../../domain/src/limits.js';
import {SAMPLE_LOGO, SAMPLE_PDF} from '../../dev/seed/files.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {createMailScreens} from '../support/mail.mjs';

const LINKED_PAGE = `<body style="font-family: sans-serif; margin: 0; padding: 24px; background: white">
  <h1>Book a demo</h1><p>See our conveyors at work in your own plant.</p>`;

async function drawStartImage({context}) {
  const page = await context.newPage();
  const background = `radial-gradient(circle at 75% 45%, #FFE9A8 9%, transparent 30%),
    linear-gradient(#1D3B6E, #E58F65)`;
  await page.setContent(`<body style="margin: 0; height: 100vh; background: ${background}">`);
  const buffer = await page.screenshot();
  await page.close();
  return {name: 'start.png', mimeType: 'image/png', buffer};
}

test('materials', async ({team, openDevice, saveScreenshot}, testInfo) => {
  const {api} = team.admin;
  const device = await openDevice(team.admin);
  const {page} = device;
  const screens = createMailScreens(device);
  await screens.openTab('materials');
  await saveScreenshot(page, 'materials-empty');

  await screens.getButton('materials:addLink').click();
  await screens.getInput('materials:form.title').fill('Book a demo');
  await screens.getInput('materials:form.url').fill('nordlicht.example/demo');
  await saveScreenshot(page, 'materials-link-form');
  await screens.getButton('common:save').click();

  await api.createMaterial({title: 'Product catalogue 2027', content: SAMPLE_PDF.content});
  await api.createMaterial({
    title: 'Instandhaltungsvertragsbedingungen für Förderanlagen und Palettierroboter',
    content: SAMPLE_PDF.content,
  });
  await screens.getText('materials:cached').nth(1).waitFor();
  await screens.getButton('materials:addMaterial').click();
  await saveScreenshot(page, 'materials-add');
  // A buffer of this size is slow to pass to the browser.
  const largeFilePath = testInfo.outputPath('Annual report.pdf');
  await writeFile(largeFilePath, Buffer.alloc(LIMITS.documentBytes * 1.2));
  await device.pickFiles(screens.getButton('materials:addDocument'), largeFilePath);
  await saveScreenshot(page, 'materials-too-large');

  const uploadRoute = new Promise(resolve => page.route('**/api/v1/media?*', resolve));
  await device.pickFiles(screens.getButton('materials:upload.pickAnother'), {
    name: 'Price list.pdf',
    mimeType: 'application/pdf',
    buffer: SAMPLE_PDF.content,
  });
  await saveScreenshot(page, 'materials-uploading');
  await (await uploadRoute).continue();
  await screens.getText('materials:cached').nth(2).waitFor();

  await screens.getButton('materials:menu', {title: 'Price list'}).click();
  await saveScreenshot(page, 'materials-menu');
  await screens.getButton('materials:editLabels.document').click();
  await saveScreenshot(page, 'materials-rename');
  await screens.getInput('materials:form.title').fill('Prices');
  await screens.getButton('common:save').click();
  await screens.getButton('materials:menu', {title: 'Prices'}).click();
  await screens.getButton('common:remove').click();
  await expect(screens.getButton('common:cancel')).toBeInViewport();
  await saveScreenshot(page, 'materials-removal');
  await screens.getButton('common:cancel').click();

  await device.setOffline(true);
  await saveScreenshot(page, 'materials-offline');
  await screens.getRow('Product catalogue 2027').click();
  await page.getByTestId('pdf-viewer').locator('canvas').first().waitFor();
  await saveScreenshot(page, 'materials-document');
  await screens.getButton('common:back').click();
  await screens.getRow('Book a demo').click();
  await saveScreenshot(page, 'materials-link-offline');
});

test('link viewer', async ({team, openDevice, saveScreenshot}) => {
  const url = 'https://nordlicht.example/demo';
  await team.admin.api.createMaterial({title: 'Book a demo', url});
  const device = await openDevice(team.admin);
  const {page} = device;
  const screens = createMailScreens(device);
  await page.route(url, route => route.fulfill({contentType: 'text/html', body: LINKED_PAGE}));
  await device.setFailingView('webViewer');
  await screens.openTab('materials');
  await screens.getRow('Book a demo').click();
  await screens.getText('materials:viewer.linkFailed').waitFor();
  await saveScreenshot(page, 'materials-link-error');

  await device.setFailingView('none');
  await screens.getButton('common:retry').click();
  await page.frameLocator('iframe').getByRole('heading').waitFor();
  await saveScreenshot(page, 'materials-link');
});

test('viewer errors', async ({team, openDevice, saveScreenshot}) => {
  const {api} = team.admin;
  const device = await openDevice(team.admin);
  const {page} = device;
  const screens = createMailScreens(device);
  const headers = {'Access-Control-Allow-Origin': '*'};
  const error = {code: 'INTERNAL_ERROR', message: 'Injected failure', requestId: 'screenshot'};
  await page.route('**/api/v1/media/**', route =>
    route.fulfill({status: 500, headers, json: {error}}),
  );
  const material = await api.createMaterial({title: 'Price list', content: SAMPLE_PDF.content});
  await screens.openTab('materials');
  await screens.getRow('Price list').click();
  await screens.getButton('common:retry').waitFor();
  await saveScreenshot(page, 'materials-document-error');

  await device.setOffline(true);
  await screens.getText('materials:viewer.notCached').waitFor();
  await saveScreenshot(page, 'materials-document-offline');

  await page.unrouteAll();
  await page.route('**/media/files/*', route => route.fulfill({headers, body: '%PDF'}));
  await device.setOffline(false);
  await screens.getText('materials:viewer.unreadableTitle').waitFor();
  await saveScreenshot(page, 'materials-document-unreadable');

  await api.delete(`/materials/${material.id}`);
  await screens.getText('materials:viewer.removedTitle').waitFor();
  await saveScreenshot(page, 'materials-removed');
});

test('branding', async ({team, openDevice, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const screens = createMailScreens(device);
  const preview = page.getByRole('img', {name: t('branding:preview')});
  await screens.openTeamAdmin();
  await screens.getRow(t('settings:admin.branding')).click();
  await saveScreenshot(page, 'branding');

  await page.getByRole('radio', {name: t('branding:color.names.yellow')}).click();
  await device.pickFiles(screens.getButton('branding:logo.pick'), SAMPLE_LOGO.path);
  await screens.getButton('branding:logo.remove').waitFor();
  await preview.scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'branding-yellow');

  await device.pickFiles(
    screens.getButton('branding:startImage.pick'),
    await drawStartImage(device),
  );
  await screens.getButton('branding:startImage.remove').waitFor();
  await saveScreenshot(page, 'branding-images');
});
