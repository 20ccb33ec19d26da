import {runQuery} from '../../dev/stack/database.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {addRecipient, findLink} from '../support/forwarding.mjs';
import {createMailScreens, openMail} from '../support/mail.mjs';

const SOUTH = {name: 'Kim Weber, Sales South', localPart: 'k.weber'};
const EXPORT = {name: 'Luca Romano', localPart: 'l.romano'};

test('recipients', async ({openDevice, saveScreenshot, team, inbox}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, openTeamAdmin} = createMailScreens(device);
  await openTeamAdmin();
  await getRow(t('forwarding:recipients.title')).click();
  await saveScreenshot(page, 'recipients-empty');

  await addRecipient(team, inbox, SOUTH);
  const {invitationUrl} = await addRecipient(team, inbox, {...EXPORT, isConfirmed: false});
  await getRow(EXPORT.name).waitFor();
  await saveScreenshot(page, 'recipients');

  await getRow(EXPORT.name).click();
  await saveScreenshot(page, 'recipient-actions');

  await page.getByRole('button', {name: t('common:dismiss')}).click({position: {x: 9, y: 9}});
  await getButton('forwarding:recipients.add').click();
  await saveScreenshot(page, 'recipient-add');

  const invitationPage = await device.context.newPage();
  await invitationPage.goto(invitationUrl);
  await saveScreenshot(invitationPage, 'recipient-invitation-page');
});

test('a recipient after a restore', async ({openDevice, saveScreenshot, team, inbox, stack}) => {
  const {id} = await addRecipient(team, inbox, SOUTH);
  await runQuery(stack.databaseUrl, `UPDATE recipients SET status = 'paused' WHERE id = '${id}'`);
  const device = await openDevice(team.admin);
  const {getRow, openTeamAdmin} = createMailScreens(device);
  await openTeamAdmin();
  await getRow(device.t('forwarding:recipients.title')).click();
  await getRow(SOUTH.name).click();
  await saveScreenshot(device.page, 'recipient-paused');
});

test('forward', async ({openDevice, saveScreenshot, demoTeam, inbox}) => {
  const {email} = await addRecipient(demoTeam, inbox, SOUTH);
  await addRecipient(demoTeam, inbox, EXPORT);
  const {firstName, lastName} = demoTeam.leads[0];
  const device = await openDevice(demoTeam.admin);
  const {page} = device;
  const {getButton, getInput, getRow, getText} = createMailScreens(device);
  await getRow(`${firstName} ${lastName}`).click();
  await getButton('common:more').click();
  await saveScreenshot(page, 'forward-menu');

  await getButton('forwarding:menu').click();
  await page.getByRole('radio', {name: SOUTH.name}).click();
  await getInput('forwarding:sheet.message').fill('Needs a quote by Friday.');
  await saveScreenshot(page, 'forward-sheet');

  await getButton('forwarding:sheet.submit', {count: 1}).click();
  await getText('mail:history.statuses.sent').last().waitFor();
  await getButton('forwarding:history.resend').evaluate(element => element.scrollIntoView());
  await saveScreenshot(page, 'forward-history');

  await expect.poll(() => inbox.listMails(email)).toHaveLength(2);
  const mailPage = await openMail(device, inbox, email);
  await saveScreenshot(mailPage, 'forward-mail');

  await demoTeam.admin.api.post(`/leads/${demoTeam.leads[0].id}/erasure`);
  await mailPage.goto(findLink(await inbox.waitForMail(email), 'leads'));
  await saveScreenshot(mailPage, 'forward-link-ended');
});

test('selection', async ({openDevice, saveScreenshot, demoTeam, inbox}) => {
  await addRecipient(demoTeam, inbox, SOUTH);
  const device = await openDevice(demoTeam.admin);
  const {page, t} = device;
  const {getButton} = createMailScreens(device);
  await getButton('forwarding:selection.start').waitFor();
  await saveScreenshot(page, 'selection-off');

  await getButton('forwarding:selection.start').click();
  await page.getByRole('checkbox', {name: demoTeam.leads[0].lastName}).click();
  await page.getByRole('checkbox', {name: demoTeam.leads[1].lastName}).click();
  await saveScreenshot(page, 'selection');

  await getButton('forwarding:selection.all').click();
  for (const action of ['forward', 'assign', 'mail']) {
    await getButton(`forwarding:selection.actions.${action}`).click();
    await saveScreenshot(page, `selection-${action}`);
    await page.getByRole('button', {name: t('common:dismiss')}).click({position: {x: 9, y: 5}});
  }
});

test('notifications', async ({openDevice, saveScreenshot, team}) => {
  const device = await openDevice(team.admin);
  const {getRow, openTab} = createMailScreens(device);
  await openTab('settings');
  await getRow(device.t('settings:notifications.title')).click();
  await saveScreenshot(device.page, 'notifications');
});
