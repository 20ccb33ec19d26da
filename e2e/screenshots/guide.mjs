import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

test('guide, criteria and consent text', async ({openDevice, team, saveScreenshot}) => {
  const eventName = 'Packaging Days';
  await team.admin.api.createEvent({
    name: eventName,
    startDate: '2099-09-28',
    endDate: '2099-10-01',
    timeZone: team.event.timeZone,
  });
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, openTab} = createLeadScreens(device);
  await openTab('settings');
  await getRow(t('settings:admin.title')).click();

  await getRow(t('settings:admin.criteria')).click();
  await saveScreenshot(page, 'criteria');
  await getButton('back').click();
  await getRow(t('settings:admin.consent')).click();
  await saveScreenshot(page, 'consent-text');
  await getButton('back').click();

  await getRow(t('settings:admin.guide')).click();
  await saveScreenshot(page, 'guide');
  await getButton('guide:order.title').click();
  await saveScreenshot(page, 'guide-order');
  await getButton('close').click();
  await getButton('guide:preview.title').click();
  await saveScreenshot(page, 'guide-preview');
  await getButton('close').click();

  await getRow(team.questions[3].text).click();
  await saveScreenshot(page, 'guide-question');
  await getButton('close').click();
  await getRow(team.questions[2].text).click();
  await getButton('guide:question.delete').click();
  await saveScreenshot(page, 'guide-question-delete');
  await getButton('cancel').click();
  await getButton('close').click();
  await getButton('guide:guide.add').click();
  await getButton('save').click();
  await saveScreenshot(page, 'guide-question-errors');
  await getButton('close').click();

  await page.getByRole('button', {name: team.event.name}).click();
  await page.getByRole('radio', {name: eventName}).click();
  await device.setOffline(true);
  await saveScreenshot(page, 'guide-empty-offline');

  await device.setOffline(false);
  const sourceOption = page.getByRole('dialog').getByText(team.event.name);
  await getButton('guide:copy.action').click();
  await saveScreenshot(page, 'guide-copy');
  await sourceOption.click();
  await getRow(team.questions[0].text).waitFor();
  await getButton('guide:copy.action').click();
  await sourceOption.click();
  await getButton('guide:copy.replace').waitFor();
  await saveScreenshot(page, 'guide-copy-replace');
});
