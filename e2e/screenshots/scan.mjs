import {SAMPLE_CARDS} from '../../dev/stack/sampleCards.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {createLeadScreens, RECOGNITION_TIMEOUT} from '../support/leads.mjs';
import {overrideLeads} from '../support/overrideLeads.mjs';

/** Recognition is sure of the sample cards, so the pull response supplies a "Check" mark. */
function markEmailUncertain(lead) {
  return lead.ocrStatus === 'done' ? {...lead, uncertainFields: ['email']} : lead;
}

test('scan and Lead edit', async ({openDevice, team, saveScreenshot}) => {
  const {firstName, lastName, title, email} = SAMPLE_CARDS.voltahorn.fields;
  const colleague = await team.addMember({displayName: 'Tom Berger'});
  await colleague.api.createLead({eventId: team.event.id, firstName, lastName, title, email});
  const device = await openDevice(team.admin);
  const {page} = device;
  const {getButton, getText, openTab, takePhoto, waitForRecognition} = createLeadScreens(device);
  await openTab('scan');
  await device.setCameraImage('voltahorn');
  await saveScreenshot(page, 'scan');

  await page.route('**/api/v1/media?*', () => {}, {times: 1});
  await takePhoto('voltahorn');
  await getText('leads:recognition.reading.label').waitFor();
  await getButton('leads:card.zoom').locator('img').waitFor({state: 'attached'});
  await saveScreenshot(page, 'lead-edit-reading');
  await getText('leads:recognition.delayed.label').waitFor(RECOGNITION_TIMEOUT);
  await saveScreenshot(page, 'lead-edit-timeout');

  await overrideLeads(page, markEmailUncertain);
  await device.restart();
  await page.getByText(`${firstName} ${lastName}`).nth(1).waitFor(RECOGNITION_TIMEOUT);
  await page.getByText(`${firstName} ${lastName}`).first().click();
  await waitForRecognition();
  await saveScreenshot(page, 'lead-edit-recognized');

  await getButton('common:save').click();
  await saveScreenshot(page, 'lead-edit-duplicate');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('unreadable and offline scans', async ({openDevice, team, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, getText, openTab, takePhoto} = createLeadScreens(device);
  const blankImage = await page.screenshot({
    type: 'jpeg',
    clip: {x: 0, y: 200, width: 12, height: 8},
  });
  await openTab('scan');
  await takePhoto(blankImage);
  await getText('leads:recognition.failed.label').waitFor(RECOGNITION_TIMEOUT);
  await saveScreenshot(page, 'lead-edit-unreadable');

  await device.setOffline(true);
  await getButton('leads:recognition.retake').click();
  await device.setCameraImage('stadtwerke');
  await saveScreenshot(page, 'scan-retake');
  await takePhoto('stadtwerke');
  await getText('leads:recognition.offline.label').waitFor();
  await saveScreenshot(page, 'lead-edit-offline');

  await getButton('common:close').click();
  await saveScreenshot(page, 'lead-edit-leave');
  await getButton('leads:leave.keep').click();

  await page.getByRole('tab', {name: t('scan:mode.batch')}).click();
  await takePhoto('saltbush');
  await getButton('scan:batchCount', {count: 1}).waitFor();
  await takePhoto('zerspanox');
  await getButton('scan:batchCount', {count: 2}).waitFor();
  await saveScreenshot(page, 'scan-stack');
  await getButton('scan:batchCount', {count: 2}).click();
  await expect(getRow(t('leads:unnamedLead')).locator('img')).toHaveCount(3);
  await saveScreenshot(page, 'leads-to-review');
  await getRow(t('leads:unnamedLead')).first().click();
  await getButton('leads:form.saveAndCheck').waitFor();
  await saveScreenshot(page, 'lead-edit-stack');
});

test('camera error', async ({openDevice, team, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {getButton, openTab} = createLeadScreens(device);
  await device.setFailingView('camera');
  await openTab('scan');
  await getButton('common:retry').waitFor();
  await saveScreenshot(device.page, 'scan-camera-error');
});

test('denied camera and manual entry', async ({openDevice, team, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page} = device;
  const {getButton, getField, openTab} = createLeadScreens(device);
  await device.setPermission('camera', 'denied');
  await openTab('scan');
  await getButton('common:openSettings').waitFor();
  await saveScreenshot(page, 'scan-denied');

  await getButton('leads:enterManually').click();
  await getField('firstName').fill('Alex');
  await getField('email').fill('alex@probe');
  await getButton('common:save').click();
  await saveScreenshot(page, 'lead-edit-errors');

  await getField('lastName').fill('Probe');
  await getField('email').fill('alex@probe.example');
  await page.evaluate(() => {
    window.IDBObjectStore.prototype.put = () => {
      throw new Error('QuotaExceededError');
    };
  });
  await getButton('common:save').click();
  await page.getByText(device.t('errors:STORAGE_FAILED')).waitFor();
  await saveScreenshot(page, 'lead-edit-storage-full');

  await getButton('common:close').click();
  await saveScreenshot(page, 'lead-edit-unsaved');
});
