import {randomUUID} from 'node:crypto';
import {CONTACTS} from '../dev/seed/contacts.mjs';
import {SAMPLE_PDF} from '../dev/seed/files.mjs';
import {TEST_PASSWORD} from '../dev/stack/apiClient.mjs';
import {openExportScreen} from './support/exports.mjs';
import {expect, test} from './support/fixtures.mjs';
import {RECOGNITION_TIMEOUT} from './support/leads.mjs';
import {createMailScreens, createUniqueAddress} from './support/mail.mjs';

const EVENT_NAME = 'Packaging Days';
const DOCUMENT = {name: 'Catalogue.pdf', mimeType: 'application/pdf', buffer: SAMPLE_PDF.content};
const CARD_COUNT = 20;
const ONLINE_CARD_COUNT = 3;

/** Returns one JPEG per contact. Only six sample cards exist, which would all be duplicates. */
async function renderCards(browser, contacts) {
  const page = await browser.newPage({viewport: {width: 850, height: 550}});
  const images = [];
  for (const {firstName, lastName, title, company, email, phone} of contacts) {
    await page.setContent(`<body style="margin: 90px; font: 28px/1.5 sans-serif">
      <h2>${firstName} ${lastName}</h2>${title}<br>${company}<p>${phone}<br>${email}`);
    images.push(await page.screenshot({type: 'jpeg'}));
  }
  await page.close();
  return images;
}

async function openScreens(openDevice) {
  const device = await openDevice();
  return {...device, ...createMailScreens(device)};
}

async function fillAccount({getInput}, displayName) {
  await getInput('auth:displayName').fill(displayName);
  await getInput('auth:email').fill(`${randomUUID()}@acme.example`);
  await getInput('auth:password').fill(TEST_PASSWORD);
}

/** Registers a team with an event and a document, and returns the invite code. */
async function setUpTeam(admin) {
  const {page, t, getButton, getInput, getText, openTab} = admin;
  await getButton('auth:modes.newTeam').click();
  await getInput('auth:companyName').fill('Acme');
  await fillAccount(admin, 'Mara Lindqvist');
  await getButton('auth:createTeam').click();
  await getInput('events:form.name').fill(EVENT_NAME);
  await getButton('events:first.submit').click();

  await openTab('materials');
  await admin.pickFiles(getButton('materials:addDocument'), DOCUMENT);
  await getText('materials:cached').waitFor();

  await openTab('team');
  await getButton('team:invite.prompt').click();
  const code = await page.getByRole('group', {name: t('team:invite.code')}).textContent();
  await getButton('common:dismiss').click({position: {x: 20, y: 20}});
  await openTab('leads');
  return code;
}

async function joinTeam(member, inviteCode, displayName) {
  await member.getButton('auth:modes.joinTeam').click();
  await member.getInput('auth:inviteCode').fill(inviteCode);
  await fillAccount(member, displayName);
  await member.getButton('auth:joinTeam').click();
  await member.getRow(EVENT_NAME).click();
}

async function scanAndSaveCards(screens, images) {
  await screens.openTab('scan');
  for (const image of images) {
    await screens.takePhoto(image);
    await screens.waitForRecognition();
    await screens.getButton('leads:form.saveAndScan').click();
  }
  await screens.openTab('leads');
}

async function scanBatch({page, t, getButton, openTab, takePhoto}, images) {
  await openTab('scan');
  await page.getByRole('tab', {name: t('scan:mode.batch')}).click();
  for (const [index, image] of images.entries()) {
    await takePhoto(image);
    await getButton('scan:batchCount', {count: index + 1}).waitFor();
  }
}

/** Starts and ends on the Leads tab. */
async function changeTitle({getButton, getField, getRow}, leadName, title) {
  await getRow(leadName).click();
  await getButton('common:edit').click();
  await getField('title').fill(title);
  await getButton('common:save').click();
  await getButton('common:back').click();
}

/** Starts on the Scan tab. The newest card comes first. */
async function reviewBatch({t, getButton, getField, getRow, getText}, contacts) {
  await getButton('scan:batchCount', {count: contacts.length}).click();
  await getRow(t('leads:filters.toReview')).first().click();
  for (const [index, {phone}] of [...contacts.entries()].reverse()) {
    await expect(getField('phone')).toHaveValue(phone, RECOGNITION_TIMEOUT);
    await getButton(index > 0 ? 'leads:form.saveAndCheck' : 'common:save').click();
  }
  await getButton('common:back').click();
  await expect(getText('leads:list.doneTitles.toReview')).toBeVisible();
}

test('an admin and two members work a whole fair', async ({browser, inbox, openDevice}) => {
  test.slow();
  const contacts = CONTACTS.slice(0, CARD_COUNT);
  const images = await renderCards(browser, contacts);
  const email = createUniqueAddress();
  const [admin, tom, sofia] = await Promise.all([1, 2, 3].map(() => openScreens(openDevice)));
  const {t} = admin;

  await test.step('set up', async () => {
    const inviteCode = await setUpTeam(admin);
    await Promise.all([
      joinTeam(tom, inviteCode, 'Tom Berger'),
      joinTeam(sofia, inviteCode, 'Sofia Marin'),
    ]);
    await admin.enterLead({firstName: 'Jana', lastName: 'Köhler', email});
    await expect(sofia.getRow('Jana Köhler')).toContainText('Mara Lindqvist');
  });

  await test.step('change one field on an online and an offline device', async () => {
    await sofia.setOffline(true);
    await changeTitle(tom, 'Jana Köhler', 'Buyer');
    await changeTitle(sofia, 'Jana Köhler', 'Head of Purchasing');
  });

  await test.step('capture cards on both devices', async () => {
    await Promise.all([
      scanAndSaveCards(tom, images.slice(0, ONLINE_CARD_COUNT)),
      scanBatch(sofia, images.slice(ONLINE_CARD_COUNT)),
    ]);
    await sofia.setOffline(false);
    await reviewBatch(sofia, contacts.slice(ONLINE_CARD_COUNT));
  });

  await test.step('resolve the conflict', async () => {
    await admin.page.getByRole('button', {name: admin.t('earlierValues:conflict.keep')}).click();
    await expect(admin.getText('sync:badge.synced')).toBeVisible();
    await expect(admin.page.getByText('Head of Purchasing').last()).toBeVisible();
  });

  await test.step('send material', async () => {
    await admin.getButton('mail:compose.title').click();
    await admin.page.getByRole('checkbox', {name: 'Catalogue'}).click();
    await admin.getButton('common:send').click();
    expect((await inbox.waitForMail(email)).html).toContain('Catalogue');
    await admin.getButton('common:back').click();
  });

  await test.step('remove a member', async () => {
    await admin.openTab('team');
    await admin.getButton('team:manage').click();
    await admin.page.getByRole('button', {name: 'Tom Berger'}).click();
    await admin.getButton('team:members.remove.action').click();
    await admin.getButton('team:members.remove.confirm').click();
    await expect(tom.getText('auth:notices.MEMBER_REMOVED')).toBeVisible();
    await admin.getButton('common:back').click();
  });

  await test.step("export every lead, also the removed member's", async () => {
    await openExportScreen(admin);
    await admin.page.getByRole('radio', {name: t('exports:formats.vcf.name')}).click();
    const file = await admin.receiveSharedFile(
      admin.page.getByRole('button', {name: 'Export 21 leads'}),
    );
    const vCards = file.content.toString();
    expect(contacts.filter(({phone}) => !vCards.includes(phone))).toEqual([]);
  });
});
