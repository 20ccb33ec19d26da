import {SAMPLE_PDF} from '../dev/seed/files.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createMailScreens, createUniqueAddress, openMail} from './support/mail.mjs';

async function addDefaultMaterial({admin: {api}, templates}, language, title) {
  const {id, ...template} = templates.find(candidate => candidate.language === language);
  const material = await api.createMaterial({title, content: SAMPLE_PDF.content});
  await api.put(`/templates/${id}`, {...template, materialIds: [material.id]});
}

test('a salutation, a title and a language give each visitor their own mail', async ({
  team,
  inbox,
  openDevice,
}) => {
  const [germanAddress, englishAddress] = [createUniqueAddress(), createUniqueAddress()];
  await addDefaultMaterial(team, 'de', 'Broschüre');
  await addDefaultMaterial(team, 'en', 'Brochure');
  const device = await openDevice(team.admin);
  const {page} = device;
  const screens = createMailScreens(device);

  async function sendToNewLead(fields, choices) {
    await screens.getButton('leads:list.add').click();
    await screens.getButton('leads:form.greeting').click();
    for (const [field, value] of Object.entries(fields)) {
      await screens.getField(field).fill(value);
    }
    for (const name of choices) {
      await page.getByRole('tab', {name, exact: true}).click();
    }
    await screens.getButton('common:save').click();
    await screens.getButton('mail:compose.title').click();
    await screens.getButton('common:send').click();
    await expect(screens.getText('mail:history.statuses.sent')).toBeVisible();
    await screens.getButton('common:back').click();
  }

  await sendToNewLead({academicTitle: 'Dr.', lastName: 'Köhler', email: germanAddress}, [
    'Ms.',
    'German',
  ]);
  await sendToNewLead({lastName: 'Miller', email: englishAddress}, ['Mr.', 'English']);

  const {text} = await inbox.waitForMail(englishAddress);
  expect(text).toMatch(/^Dear Mr\. Miller,.*Brochure.*Unsubscribe/s);
  expect(text).not.toContain('Broschüre');
  const mailPage = await openMail(device, inbox, germanAddress);
  await expect(mailPage.getByText('Sehr geehrte Frau Dr. Köhler,')).toBeVisible();
  await mailPage.goto(
    await mailPage.getByRole('link', {name: 'Öffnen: Broschüre'}).getAttribute('href'),
  );
  await expect(mailPage.getByRole('link', {name: 'PDF herunterladen'})).toBeVisible();
});

test("a scanned card without a salutation gets a neutral greeting in the card's language", async ({
  team,
  openDevice,
}) => {
  const device = await openDevice(team.admin);
  const screens = createMailScreens(device);
  await screens.openTab('scan');
  await screens.takePhoto('stadtwerke');
  await screens.waitForRecognition();
  await screens.getButton('common:save').click();

  await screens.getButton('mail:compose.title').click();

  await expect(device.page.getByText('Guten Tag Torsten Mühlhaupt,')).toBeVisible();
});

test("a mail holds the personal sentence and the sender's profile", async ({
  team,
  inbox,
  openDevice,
}) => {
  const {api, displayName} = team.admin;
  const email = createUniqueAddress();
  await api.patch('/account', {displayName, position: 'Head of Sales', phone: '+49 30 23125 100'});
  await api.createLead({eventId: team.event.id, firstName: 'Jana', lastName: 'Köhler', email});
  const device = await openDevice(team.admin);
  const screens = createMailScreens(device);
  await screens.openComposer('Jana Köhler');

  await screens.getRow(device.t('mail:compose.personalization')).click();
  await screens.getInput('mail:compose.personalSentence').fill('Enjoy Hanover!');
  await device.page.getByRole('switch', {name: 'Attach my card'}).click();
  await screens.getButton('common:send').click();

  const {text, attachments} = await inbox.waitForMail(email);
  expect(text).toContain(
    `Enjoy Hanover!\n\nKind regards,\n${displayName}\nHead of Sales\n+49 30 23125 100`,
  );
  expect(attachments).toMatchObject([{contentType: 'text/vcard'}]);
});
