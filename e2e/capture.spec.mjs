import {SAMPLE_CARDS} from '../dev/stack/sampleCards.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens, RECOGNITION_TIMEOUT} from './support/leads.mjs';

const CARD_NAME = 'voltahorn';
const {firstName, lastName, email} = SAMPLE_CARDS[CARD_NAME].fields;
const CARD_HOLDER = `${firstName} ${lastName}`;
const CONTACT = {firstName: 'Alex', lastName: 'Probe', company: 'Probe AG'};

test('check 3: a scanned card opens Lead edit with its details and image', async ({
  openDevice,
  team,
}) => {
  const device = await openDevice(team.admin);
  const {getButton, getField, openTab, takePhoto, waitForRecognition} = createLeadScreens(device);

  await openTab('scan');
  await takePhoto(CARD_NAME);
  await waitForRecognition();

  await expect(getField('firstName')).toHaveValue(firstName);
  await expect(getField('lastName')).toHaveValue(lastName);
  await expect(getField('company')).toHaveValue(/voltahorn/i);
  await expect(getField('email')).toHaveValue(email);
  await expect(getButton('leads:card.zoom').locator('img')).toHaveAttribute('src', /^blob:/);
});

test('check 4: an offline scan is local, then syncs and is recognized', async ({
  openDevice,
  team,
}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, getText, openTab, takePhoto} = createLeadScreens(device);
  await device.setOffline(true);

  await openTab('scan');
  await takePhoto(CARD_NAME);
  await getButton('common:save').click();
  await getButton('common:back').click();
  await openTab('leads');
  await expect(getRow(t('leads:unnamedLead'))).toContainText(t('sync:badge.local'));

  await device.setOffline(false);

  await getRow(CARD_HOLDER).click(RECOGNITION_TIMEOUT);
  await expect(page.getByRole('link', {name: email})).toBeVisible();
  await expect(getText('sync:badge.synced')).toBeVisible();
});

test('check 5: a saved lead appears on a second device under its owner', async ({
  openDevice,
  team,
}) => {
  const member = await team.addMember({displayName: 'Tom Berger'});
  const firstScreens = createLeadScreens(await openDevice(member));
  const secondScreens = createLeadScreens(await openDevice(team.admin));

  await firstScreens.enterLead(CONTACT);

  await expect(secondScreens.getRow('Alex Probe')).toContainText('Tom Berger', {timeout: 15_000});
});

test('an offline scan survives a restart', async ({openDevice, team}) => {
  const device = await openDevice(team.admin);
  const {getField, getRow, openTab, takePhoto} = createLeadScreens(device);
  await device.setOffline(true);
  await openTab('scan');
  await takePhoto(CARD_NAME);
  await getField('lastName').waitFor();

  await device.restart();
  await device.setOffline(false);

  await expect(getRow(CARD_HOLDER)).toBeVisible(RECOGNITION_TIMEOUT);
});

test('batch capture collects cards under "To review" until each is saved', async ({
  openDevice,
  team,
}) => {
  await team.admin.api.createLead({eventId: team.event.id, ...CONTACT});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, openTab, takePhoto} = createLeadScreens(device);
  await openTab('scan');
  await page.getByRole('tab', {name: t('scan:mode.batch')}).click();

  await takePhoto(CARD_NAME);
  await getButton('scan:batchCount', {count: 1}).waitFor();
  await takePhoto('stadtwerke');
  await getButton('scan:batchCount', {count: 2}).click();

  await expect(getRow(t('leads:filters.toReview'))).toHaveCount(2);
  await expect(getRow('Alex Probe')).toBeHidden();
  await getRow(CARD_HOLDER).click(RECOGNITION_TIMEOUT);
  await getButton('common:save').click();
  await getButton('common:back').click();
  await expect(getRow(t('leads:filters.toReview'))).toHaveCount(1);
});

test('"Open existing" on the duplicate warning moves the card to that lead', async ({
  openDevice,
  team,
}) => {
  const {api} = team.admin;
  const lead = await api.createLead({eventId: team.event.id, lastName, email: email.toUpperCase()});
  const screens = createLeadScreens(
    await openDevice(await team.addMember({displayName: 'Tom Berger'})),
  );
  await screens.openTab('scan');
  await screens.takePhoto(CARD_NAME);
  await screens.waitForRecognition();

  await screens.getButton('common:save').click();
  await screens.getButton('leads:duplicate.openExisting').click();

  await expect
    .poll(async () => (await api.listLeads(team.event.id)).filter(({erased}) => !erased))
    .toMatchObject([
      {id: lead.id, cardImageId: expect.any(String), uploadedMediaIds: [expect.any(String)]},
    ]);
});

test('a lead that is deleted with a swipe returns on Undo', async ({openDevice, team}) => {
  await team.admin.api.createLead({eventId: team.event.id, ...CONTACT});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, getText, swipeRow} = createLeadScreens(device);

  await swipeRow(getRow('Alex Probe'));
  await getButton('common:delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('common:delete')})
    .click();
  await expect(getText('leads:list.emptyTitle')).toBeVisible();
  await getButton('common:undo').click();

  await expect(getRow('Alex Probe')).toBeVisible();
});

test('a deleted lead is restored from Recently deleted', async ({openDevice, team}) => {
  await team.admin.api.createLead({eventId: team.event.id, ...CONTACT});
  const device = await openDevice(team.admin);
  const {chooseMenuAction, getButton, getRow, getText, openTab} = createLeadScreens(device);
  await getRow('Alex Probe').click();
  await chooseMenuAction('leads:menu.delete');
  await getButton('common:delete').click();
  await expect(getText('leads:list.emptyTitle')).toBeVisible();

  await openTab('settings');
  await getRow(device.t('leads:recentlyDeleted.title')).click();
  await getButton('leads:recentlyDeleted.restore', {name: 'Alex Probe'}).click();

  await getButton('common:back').click();
  await openTab('leads');
  await expect(getRow('Alex Probe')).toBeVisible();
});

test('an erased lead disappears from a second device that has it open', async ({
  openDevice,
  team,
}) => {
  const member = await team.addMember({displayName: 'Tom Berger'});
  await member.api.createLead({eventId: team.event.id, ...CONTACT});
  const adminScreens = createLeadScreens(await openDevice(team.admin));
  const memberScreens = createLeadScreens(await openDevice(member));
  await memberScreens.getRow('Alex Probe').click();

  await adminScreens.getRow('Alex Probe').click();
  await adminScreens.chooseMenuAction('leads:menu.erase');
  await adminScreens.getButton('leads:erasure.confirm').click();

  await memberScreens.getButton('leads:erased.action').click();
  await expect(memberScreens.getText('leads:list.emptyTitle')).toBeVisible();
  await expect(adminScreens.getText('leads:list.emptyTitle')).toBeVisible();
});

test('a double tap on "Save and check next" reviews one card', async ({openDevice, team}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, openTab, takePhoto} = createLeadScreens(device);
  await device.setOffline(true);
  await openTab('scan');
  await page.getByRole('tab', {name: t('scan:mode.batch')}).click();
  for (const count of [1, 2]) {
    await takePhoto(CARD_NAME);
    await getButton('scan:batchCount', {count}).waitFor();
  }
  await getButton('scan:batchCount', {count: 2}).click();
  await getRow(t('leads:filters.toReview')).first().click();

  await getButton('leads:form.saveAndCheck').dblclick({delay: 100});

  await getButton('leads:form.saveAndScan').waitFor();
  await getButton('common:close').click();
  await getButton('leads:leave.keep').click();
  await expect(getRow(t('leads:filters.toReview'))).toHaveCount(1);
});
