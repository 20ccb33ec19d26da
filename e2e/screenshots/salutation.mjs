import {SAMPLE_LOGO, SAMPLE_PDF} from '../../dev/seed/files.mjs';
import {test} from '../support/fixtures.mjs';
import {createMailScreens, createUniqueAddress} from '../support/mail.mjs';

test('salutation and personal sentence', async ({team, openDevice, saveScreenshot}) => {
  const {api} = team.admin;
  await api.createMaterial({title: 'Produktkatalog 2027', content: SAMPLE_PDF.content});
  await api.createLead({
    eventId: team.event.id,
    salutation: 'ms',
    academicTitle: 'Dr.',
    firstName: 'Jana',
    lastName: 'Köhler',
    company: 'Nordwerk GmbH',
    email: createUniqueAddress(),
    language: 'de',
  });
  const device = await openDevice(team.admin);
  const {page} = device;
  const screens = createMailScreens(device);

  await screens.getRow('Jana Köhler').click();
  await saveScreenshot(page, 'salutation-detail');
  await screens.getButton('common:edit').click();
  await screens.getText('leads:form.greeting').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'salutation-form-collapsed');
  await screens.getText('leads:form.greeting').click();
  await page.getByRole('tablist').last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'salutation-form');
  await screens.getButton('common:close').click();
  await screens.getButton('mail:compose.title').click();
  await screens.getText('mail:compose.personalization').click();
  await screens.getInput('mail:compose.personalSentence').fill('Viel Erfolg mit der neuen Linie!');
  await page.getByRole('switch').click();
  await saveScreenshot(page, 'salutation-send');
  await page.getByText('E-Mails abbestellen').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'salutation-send-preview');
});

test('my card', async ({team, openDevice, saveScreenshot}) => {
  const {api} = team.admin;
  await api.patch('/team', {
    logoId: await api.uploadMedia({kind: 'logo', content: SAMPLE_LOGO.content}),
  });
  const device = await openDevice(team.admin);
  const {page} = device;
  const screens = createMailScreens(device);

  await screens.openTab('materials');
  await screens.getButton('settings:myCard.title').click();
  await saveScreenshot(page, 'my-card-incomplete');
  await screens.getButton('settings:myCard.edit').click();
  await screens.getInput('settings:profile.position').fill('Head of Sales');
  await screens.getField('phone').fill('+49 30 23125 100');
  await saveScreenshot(page, 'my-card-profile');
  await screens.getButton('common:save').click();
  await screens.getText('settings:myCard.instruction').waitFor();
  await saveScreenshot(page, 'my-card');
});
