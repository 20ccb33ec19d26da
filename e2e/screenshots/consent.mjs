import {randomUUID} from 'node:crypto';
import {signConsent} from '../../dev/seed/seedConsents.mjs';
import {createMailPayload} from '../../dev/stack/apiClient.mjs';
import {createConversationScreens, VISITOR} from '../support/conversation.mjs';
import {test} from '../support/fixtures.mjs';
import {createUniqueAddress} from '../support/mail.mjs';

test('declined signature', async ({team, openDevice, saveScreenshot}) => {
  await team.admin.api.createLead({eventId: team.event.id, ...VISITOR});
  const device = await openDevice(team.admin);
  const {openLead, getButton, getStage, getText} = createConversationScreens(device);
  await openLead();

  await getStage('consent').click();
  await getButton('common:close').click();
  await getText('conversation:signature.declinedTitle').waitFor();
  await saveScreenshot(device.page, 'signature-declined');
});

test('deleted signature with a refusal', async ({team, openDevice, saveScreenshot}) => {
  const {api} = team.admin;
  await signConsent(api, await api.createLead({eventId: team.event.id, ...VISITOR}), ['phone']);
  const device = await openDevice(team.admin);
  const {openLead, getButton, getText} = createConversationScreens(device);
  await openLead();

  await getButton('conversation:deletion.signature').click();
  await getText('consent:status.refusalStays').waitFor();
  await saveScreenshot(device.page, 'signature-deletion');
  await getButton('common:delete').click();
  await getText('consent:statuses.notAsked').scrollIntoViewIfNeeded();
  await saveScreenshot(device.page, 'consent-refusal');
});

test('opt-out, failed and misaddressed mails', async ({
  team,
  inbox,
  openDevice,
  saveScreenshot,
}) => {
  const {api} = team.admin;
  const eventId = team.event.id;
  const [email, typoEmail] = [createUniqueAddress(), 'm.dubios@atelier.example'];
  const sendMail = (lead, materialIds) =>
    api.applyOperation(
      lead,
      'mail.send',
      createMailPayload(team.templates[0], lead.email, materialIds),
    );
  await sendMail(await api.createLead({eventId, ...VISITOR, email}), []);
  const [optOutUrl] = (await inbox.waitForMail(email)).text.match(/http\S+\/opt-out\/\S+/);
  await fetch(optOutUrl, {method: 'POST'});
  await sendMail(
    await api.createLead({eventId, firstName: 'Marc', lastName: 'Dubois', email: typoEmail}),
    [randomUUID()],
  );
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {openLead, getButton, getText} = createConversationScreens(device);
  await getText('mail:failure.failed.badge').first().waitFor();
  await saveScreenshot(page, 'mail-marks-list');

  await openLead();
  await page.getByRole('link', {name: email}).click();
  await getText('mail:optOut.title').waitFor();
  await saveScreenshot(page, 'mail-opt-out-warning');
  await getButton('common:cancel').click();
  await getButton('common:back').click();

  await getButton('mail:failure.failed.own', {name: 'Marc Dubois'}).click();
  await getButton('mail:failure.failed.title', {email: typoEmail}).click();
  await saveScreenshot(page, 'mail-failure');
  await device.setOffline(true);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('mail:history.resend')})
    .click();
  await getButton('common:send').click();
  await getButton('common:edit').click();
  await page
    .getByRole('textbox', {name: t('leads:contactSearch.email'), exact: true})
    .fill('m.dubois@atelier.example');
  await getButton('common:save').click();
  await getButton('mail:queued.readdress').waitFor();
  await saveScreenshot(page, 'mail-misaddressed');
  await getButton('mail:queued.readdress').click();
  await getText('mail:history.title').evaluate(element => element.scrollIntoView());
  await saveScreenshot(page, 'mail-readdressed');
});

test('search for a person', async ({team, openDevice, saveScreenshot}) => {
  const shared = {eventId: team.event.id, company: VISITOR.company, email: 'info@nordwerk.example'};
  await team.admin.api.createLead({...VISITOR, ...shared});
  await team.admin.api.createLead({...shared, firstName: 'Henrik', lastName: 'Olsen'});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {openLead, getButton, getText, chooseMenuAction} = createConversationScreens(device);
  await openLead();
  await chooseMenuAction('leads:menu.erase');
  await getButton('leads:erasure.others_one').waitFor();
  await saveScreenshot(page, 'contact-erasure-others');

  await getButton('leads:erasure.others_one').click();
  await page.getByRole('checkbox', {name: 'Henrik Olsen'}).click();
  await saveScreenshot(page, 'contact-search');
  await getButton('leads:contactSearch.export').click();
  await saveScreenshot(page, 'contact-export');
  await device.receiveSharedFile(getButton('exports:contact.action'));

  await page.getByRole('textbox', {name: t('leads:contactSearch.email')}).fill('kim@probe.example');
  await getButton('common:search').click();
  await getText('leads:contactSearch.emptyTitle').waitFor();
  await saveScreenshot(page, 'contact-search-empty');
});
