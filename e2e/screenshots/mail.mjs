import {randomUUID} from 'node:crypto';
import {SAMPLE_LOGO, SAMPLE_PDF} from '../../dev/seed/files.mjs';
import {createMailPayload} from '../../dev/stack/apiClient.mjs';
import {NEUTRAL_BRAND, renderPage} from '../../server/src/mail/renderPage.js';
import {TEXTS} from '../../server/src/mail/texts.js';
import {test} from '../support/fixtures.mjs';
import {createMailScreens, createUniqueAddress, openMail} from '../support/mail.mjs';
import {overrideLeads} from '../support/overrideLeads.mjs';

const CONTACT = {firstName: 'Jana', lastName: 'Köhler', company: 'Nordwerk GmbH'};
const LEAD_NAME = 'Jana Köhler';

async function setUpBrand({api}, changes) {
  await api.patch('/team', {
    logoId: await api.uploadMedia({kind: 'logo', content: SAMPLE_LOGO.content}),
    mailFooter: 'Nordlicht Robotics GmbH · Werftallee 8 · 24143 Kiel\nAmtsgericht Kiel, HRB 0000',
    privacyUrl: 'https://nordlicht.example/privacy',
    ...changes,
  });
  await api.put(`/templates/${randomUUID()}`, {
    name: 'Price request',
    subject: 'Prices for {{company}}',
    body: 'Hello {{firstName}},\n\nhere are our prices.\n\n{{senderName}}',
  });
  return [
    await api.createMaterial({title: 'Product catalogue 2027', content: SAMPLE_PDF.content}),
    await api.createMaterial({title: 'Book a demo', url: 'https://nordlicht.example/demo'}),
    await api.createMaterial({title: 'Price list', content: SAMPLE_PDF.content}),
  ];
}

for (const [variant, changes] of [
  ['mail', {}],
  ['mail-yellow', {primaryColor: '#FFD400'}],
]) {
  test(`${variant}: sending and receiving`, async ({team, inbox, openDevice, saveScreenshot}) => {
    const email = createUniqueAddress();
    await setUpBrand(team.admin, changes);
    await team.admin.api.createLead({eventId: team.event.id, ...CONTACT, email});
    const device = await openDevice(team.admin);
    const {page, t} = device;
    const screens = createMailScreens(device);

    await screens.openComposer(LEAD_NAME);
    await page.getByRole('checkbox', {name: 'Product catalogue 2027'}).click();
    await page.getByRole('checkbox', {name: 'Book a demo'}).click();
    await saveScreenshot(page, `${variant}-send`);
    await page.getByText(t('mail:preview.optOut')).scrollIntoViewIfNeeded();
    await saveScreenshot(page, `${variant}-send-preview`);
    await screens.getButton('common:send').click();

    const mailPage = await openMail(device, inbox, email);
    await saveScreenshot(mailPage, `${variant}-received`);
    const getLinkUrl = path => mailPage.locator(`a[href*="${path}"]`).first().getAttribute('href');
    const [documentUrl, optOutUrl] = [
      await getLinkUrl('/documents/'),
      await getLinkUrl('/opt-out/'),
    ];
    await mailPage.goto(documentUrl);
    await saveScreenshot(mailPage, `${variant}-page-document`);
    await mailPage.goto(documentUrl.slice(0, -10));
    await saveScreenshot(mailPage, `${variant}-page-invalid`);
    await mailPage.goto(optOutUrl);
    await saveScreenshot(mailPage, `${variant}-page-opt-out`);
    await Promise.all([mailPage.waitForEvent('load'), mailPage.getByRole('button').click()]);
    await saveScreenshot(mailPage, `${variant}-page-opt-out-done`);
    await mailPage.close();

    await screens.getButton('mail:compose.title').click();
    await screens.getText('mail:history.reasons.OPTED_OUT').waitFor();
    await saveScreenshot(page, `${variant}-send-opted-out`);
  });
}

// No test can wait 30 days, so this renders the page directly.
test('expired link', async ({openDevice, saveScreenshot, deviceOptions: {language = 'en'}}) => {
  const {context} = await openDevice();
  const brand = {...NEUTRAL_BRAND, name: 'Nordlicht Robotics', primaryColor: '#FFD400'};
  const content = TEXTS[language].pages.expired(brand.name);
  const expiredPage = await context.newPage();
  await expiredPage.setContent(renderPage({brand, language, icon: 'clock', ...content}));
  await saveScreenshot(expiredPage, 'mail-page-expired');
});

test('history and notices', async ({team, openDevice, saveScreenshot}) => {
  const toEmail = createUniqueAddress();
  const [catalogue] = await setUpBrand(team.admin);
  const {api} = await team.addMember({displayName: 'Sofia Marin'});
  const lead = await api.createLead({eventId: team.event.id, ...CONTACT, email: toEmail});
  await api.createLead({eventId: team.event.id, firstName: 'Marc', lastName: 'Dubois'});
  for (const materialId of [catalogue.id, randomUUID()]) {
    const payload = createMailPayload(team.templates[0], toEmail, [materialId]);
    await api.applyOperation(lead, 'mail.send', payload);
  }
  const device = await openDevice(team.admin);
  const {page} = device;
  const screens = createMailScreens(device);

  await screens.openComposer('Marc Dubois');
  await saveScreenshot(page, 'mail-send-no-address');
  await screens.getButton('common:back').click();
  await screens.getButton('common:back').click();

  await screens.getRow(LEAD_NAME).click();
  await screens.getText('mail:history.statuses.sent').waitFor();
  await screens.getButton('mail:compose.title').click();
  await device.setOffline(true);
  await saveScreenshot(page, 'mail-send-offline');
  await screens.getButton('common:send').click();
  await screens.getText('mail:history.title').evaluate(element => element.scrollIntoView());
  await saveScreenshot(page, 'mail-history');
});

test('templates and footer', async ({team, openDevice, saveScreenshot}) => {
  await setUpBrand(team.admin);
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const screens = createMailScreens(device);
  await screens.openTeamAdmin();

  await screens.getRow(t('settings:admin.mailFooter')).click();
  await saveScreenshot(page, 'mail-footer');
  await screens.getButton('common:back').click();

  await screens.getRow(t('settings:admin.templates')).click();
  await saveScreenshot(page, 'mail-templates');
  await screens.getRow(team.templates[0].name).click();
  await saveScreenshot(page, 'mail-template-editor');
  await screens.getText('mail:preview.sample').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'mail-template-materials');
  await screens.getInput('mail:editor.subject').fill('{{name}}, ');
  await screens.getButton('mail:editor.placeholders.company').click();
  await page.keyboard.type('!');
  await screens.getButton('common:save').click();
  await saveScreenshot(page, 'mail-template-error');
  await screens.getButton('mail:editor.delete').click();
  await saveScreenshot(page, 'mail-template-deletion');
});

test('uncertain delivery and no templates', async ({team, openDevice, saveScreenshot}) => {
  const {api} = team.admin;
  await api.createLead({eventId: team.event.id, ...CONTACT, email: createUniqueAddress()});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const screens = createMailScreens(device);
  await overrideLeads(page, lead => ({
    ...lead,
    sentMails: lead.sentMails.map(mail => ({
      ...mail,
      ...(mail.status === 'sent' && {status: 'failed', error: 'DELIVERY_UNCERTAIN'}),
    })),
  }));

  await screens.openComposer(LEAD_NAME);
  await saveScreenshot(page, 'mail-send-no-materials');
  await screens.getButton('common:send').click();
  await screens.getText('mail:history.reasons.DELIVERY_UNCERTAIN').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'mail-history-uncertain');
  await page.unrouteAll({behavior: 'ignoreErrors'});

  for (const {id} of team.templates) {
    await api.delete(`/templates/${id}`);
  }
  await screens.getButton('mail:compose.title').click();
  await screens.getText('mail:templates.emptyTitle').waitFor();
  await saveScreenshot(page, 'mail-send-no-templates');
  await screens.getButton('common:back').click();
  await screens.getButton('common:back').click();
  await screens.openTeamAdmin();
  await screens.getRow(t('settings:admin.templates')).click();
  await saveScreenshot(page, 'mail-templates-empty');
});
