import {readFile} from 'node:fs/promises';
import {SAMPLE_LOGO, SAMPLE_PDF} from '../dev/seed/files.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createMailScreens, createUniqueAddress, followLink, openMail} from './support/mail.mjs';

const LEAD_NAME = 'Jana Köhler';

function createLead({admin, event}, email) {
  return admin.api.createLead({eventId: event.id, firstName: 'Jana', lastName: 'Köhler', email});
}

test('check 8: material is sent with the logo and a document link', async ({
  team,
  inbox,
  openDevice,
}) => {
  const {api} = team.admin;
  const address = createUniqueAddress();
  const logoId = await api.uploadMedia({kind: 'logo', content: SAMPLE_LOGO.content});
  await api.patch('/team', {logoId});
  await api.createMaterial({title: 'Brochure', content: SAMPLE_PDF.content});
  await createLead(team, address);
  const device = await openDevice(team.admin);
  const screens = createMailScreens(device);

  await screens.openComposer(LEAD_NAME);
  await device.page.getByRole('checkbox', {name: 'Brochure'}).click();
  await screens.getButton('common:send').click();

  await expect(screens.getText('mail:history.statuses.sent')).toBeVisible();
  const mailPage = await openMail(device, inbox, address);
  await expect(mailPage.getByText(`Dear ${LEAD_NAME},`)).toBeVisible();
  await expect(mailPage.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
  await followLink(mailPage, 'Brochure');
  const downloadPromise = mailPage.waitForEvent('download');
  await mailPage.getByRole('link', {name: 'Download PDF'}).click();
  const download = await downloadPromise;
  expect(await readFile(await download.path())).toEqual(SAMPLE_PDF.content);
});

test('check 9: Send is disabled until the lead has an email address', async ({
  team,
  openDevice,
}) => {
  await createLead(team, '');
  const screens = createMailScreens(await openDevice(team.admin));

  await screens.openComposer(LEAD_NAME);

  await expect(screens.getButton('common:send')).toBeDisabled();
  await screens.getButton('mail:compose.addEmail').click();
  await expect(screens.getField('email')).toBeFocused();
  await screens.getField('email').fill(createUniqueAddress());
  await screens.getButton('common:save').click();
  await expect(screens.getButton('common:send')).toBeEnabled();
});

test('a mail that is queued offline goes out once after a restart', async ({
  team,
  inbox,
  openDevice,
}) => {
  const address = createUniqueAddress();
  await createLead(team, address);
  const device = await openDevice(team.admin);
  const screens = createMailScreens(device);
  await screens.openComposer(LEAD_NAME);
  await device.setOffline(true);
  await screens.getButton('common:send').click();
  await expect(screens.getText('mail:history.waitsForConnection')).toBeVisible();

  await device.restart();
  await screens.getRow(LEAD_NAME).click();
  await device.setOffline(false);

  await expect(screens.getText('mail:history.statuses.sent')).toBeVisible();
  expect(await inbox.listMails(address)).toHaveLength(1);
});

test('a queued mail whose material was removed says so and can be sent again', async ({
  team,
  openDevice,
}) => {
  const {api} = team.admin;
  const link = await api.createMaterial({title: 'Demo', url: 'https://acme.example/demo'});
  await createLead(team, createUniqueAddress());
  const device = await openDevice(await team.addMember());
  const screens = createMailScreens(device);
  await screens.openComposer(LEAD_NAME);
  await device.setOffline(true);
  await device.page.getByRole('checkbox', {name: 'Demo'}).click();
  await screens.getButton('common:send').click();

  await api.delete(`/materials/${link.id}`);
  await device.setOffline(false);

  await expect(screens.getText('mail:history.reasons.MATERIAL_REMOVED')).toBeVisible();
  await screens.getButton('mail:history.resend').click();
  await screens.getButton('common:send').click();
  await expect(screens.getText('mail:history.statuses.sent')).toBeVisible();
});

test('an address that unsubscribes cannot be mailed again', async ({team, inbox, openDevice}) => {
  const address = createUniqueAddress();
  await createLead(team, address);
  const device = await openDevice(team.admin);
  const screens = createMailScreens(device);
  await screens.openComposer(LEAD_NAME);
  await screens.getButton('common:send').click();

  const mailPage = await openMail(device, inbox, address);
  await followLink(mailPage, 'Unsubscribe');
  await mailPage.getByRole('button', {name: 'Unsubscribe'}).click();
  await expect(mailPage.getByText('You are unsubscribed')).toBeVisible();

  await screens.getButton('mail:compose.title').click();
  await expect(screens.getText('mail:history.reasons.OPTED_OUT')).toBeVisible();
  await expect(screens.getButton('common:send')).toBeDisabled();
});
