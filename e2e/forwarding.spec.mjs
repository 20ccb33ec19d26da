import {expect, test} from './support/fixtures.mjs';
import {addRecipient, createRecipientAddress, findLink} from './support/forwarding.mjs';
import {createMailScreens} from './support/mail.mjs';

const LEAD_NAME = 'Jana Köhler';

function createLead({admin, event}, fields) {
  return admin.api.createLead({
    eventId: event.id,
    firstName: 'Jana',
    lastName: 'Köhler',
    ...fields,
  });
}

test('a member can forward a lead offline to a confirmed colleague, until its erasure', async ({
  team,
  inbox,
  openDevice,
}) => {
  const address = createRecipientAddress();
  const lead = await createLead(team);
  const admin = await openDevice(team.admin);
  const adminScreens = createMailScreens(admin);
  const member = await openDevice(await team.addMember());
  const screens = createMailScreens(member);

  await test.step('an admin lists the colleague, who confirms', async () => {
    await adminScreens.openTeamAdmin();
    await adminScreens.getRow(admin.t('forwarding:recipients.title')).click();
    await adminScreens.getButton('forwarding:recipients.add').click();
    await adminScreens.getInput('forwarding:recipients.name').fill('Kim Weber');
    await adminScreens.getField('email').fill(address);
    await adminScreens.getButton('common:save').click();

    const page = await admin.context.newPage();
    await page.goto(findLink(await inbox.waitForMail(address), 'invitations'));
    await page.getByRole('button', {name: 'Confirm my address'}).click();
    await expect(
      adminScreens.getText('forwarding:recipients.statuses.confirmed.label'),
    ).toBeVisible();
  });

  await test.step('the forward waits offline and across a restart', async () => {
    await screens.getRow(LEAD_NAME).click();
    await screens.chooseMenuAction('forwarding:menu');
    await member.setOffline(true);
    await screens.getInput('forwarding:sheet.message').fill('Please call her on Monday');
    await screens.getButton('forwarding:sheet.submit', {count: 1}).click();
    await expect(screens.getText('mail:history.waitsForConnection')).toBeVisible();
    await member.restart();
    await member.setOffline(false);
    await screens.getRow(LEAD_NAME).click();
    await expect(screens.getText('mail:history.statuses.sent')).toBeVisible();
  });

  const [, ...mails] = await inbox.listMails(address);
  expect(mails).toMatchObject([
    {
      text: expect.stringContaining('Please call her on Monday'),
      attachments: [{contentType: 'text/vcard'}],
    },
  ]);
  const pdfUrl = findLink(mails[0], 'leads');
  expect((await fetch(pdfUrl)).headers.get('Content-Type')).toBe('application/pdf');

  await team.admin.api.post(`/leads/${lead.id}/erasure`);
  expect((await fetch(pdfUrl)).status).toBe(410);
});

test('selected leads are forwarded in one mail each', async ({team, inbox, openDevice}) => {
  const {email} = await addRecipient(team, inbox, {name: 'Kim Weber'});
  for (const firstName of ['Jana', 'Paul', 'Rita']) {
    await createLead(team, {firstName});
  }
  const device = await openDevice(team.admin);
  const {getButton, getRow} = createMailScreens(device);

  await getRow(LEAD_NAME).click({delay: 800});
  await device.page.getByRole('checkbox', {name: 'Rita Köhler'}).click();
  await getButton('forwarding:selection.actions.forward').click();
  await getButton('forwarding:sheet.submit', {count: 2}).click();

  await expect
    .poll(async () =>
      (await inbox.listMails(email))
        .slice(1)
        .map(({subject}) => subject)
        .sort(),
    )
    .toEqual(['Lead for you: Jana Köhler', 'Lead for you: Rita Köhler']);
});

test('a lead is shared as a vCard while offline', async ({team, openDevice}) => {
  await createLead(team);
  const device = await openDevice(team.admin);
  const {getButton, getRow} = createMailScreens(device);
  await getRow(LEAD_NAME).click();
  await device.setOffline(true);
  await getButton('common:more').click();

  const {content} = await device.receiveSharedFile(getButton('forwarding:share.menu'));

  expect(content.toString()).toContain(`FN:${LEAD_NAME}`);
});
