import {SAMPLE_CARDS} from '../dev/stack/sampleCards.mjs';
import {readDeviceStorage} from './support/deviceStorage.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens, RECOGNITION_TIMEOUT} from './support/leads.mjs';

const BADGE_CODE = '4711081542';
const NOTE = 'Renewal is due in May';
const LIST = [
  'First Name,Last Name,Company,Email,Barcode #,Note',
  `Kim,Olsen,Veltron,kim@veltron.example,${BADGE_CODE},${NOTE}`,
  'Noor,Haddad,Dovaris,noor@dovaris.example,4711081543,',
].join('\n');

async function countListEntries(device) {
  return (await readDeviceStorage(device)).filter(({key}) => /^attendees:/.test(key)).length;
}

async function openDeviceWithList({team, openDevice}) {
  await team.admin.api.importAttendees(team.event.id, LIST);
  const device = await openDevice(await team.addMember());
  await expect.poll(() => countListEntries(device)).toBeGreaterThan(0);
  return device;
}

test('offline, a listed visitor becomes a lead in three taps', async ({team, openDevice}) => {
  const device = await openDeviceWithList({team, openDevice});
  const {page, t} = device;
  const {getButton, getRow} = createLeadScreens(device);
  await device.setOffline(true);
  await device.restart();

  await getButton('attendees:search.label').click();
  await expect(page.getByRole('searchbox', {name: t('attendees:search.label')})).toBeFocused();
  await page.keyboard.type('ols');
  await getRow('Kim Olsen').click();
  await getButton('attendees:sheet.start').click();

  await expect(page.getByRole('link', {name: 'kim@veltron.example'})).toBeVisible();
  await device.setOffline(false);
  await expect
    .poll(async () => (await team.admin.api.get(`/leads?eventId=${team.event.id}`)).leads)
    .toMatchObject([{lastName: 'Olsen', company: 'Veltron', badgeCode: BADGE_CODE}]);
});

test("a listed badge fills the form and shows the list's note", async ({team, openDevice}) => {
  const device = await openDeviceWithList({team, openDevice});
  const {getField, openTab, takePhoto} = createLeadScreens(device);

  await openTab('scan');
  await takePhoto('badge');

  await expect(getField('lastName')).toHaveValue('Olsen', RECOGNITION_TIMEOUT);
  await expect(device.page.getByText(NOTE)).toBeVisible();
});

test('a card that is added later completes a badge lead', async ({team, openDevice}) => {
  const {firstName, lastName} = SAMPLE_CARDS.voltahorn.fields;
  const device = await openDevice(team.admin);
  const {getButton, getText, openTab, takePhoto} = createLeadScreens(device);
  await openTab('scan');
  await takePhoto('badge');
  await getText('leads:badge.read').waitFor(RECOGNITION_TIMEOUT);
  await getButton('common:save').click();

  await getButton('leads:badge.addCard').click();
  await takePhoto('voltahorn');

  const heading = device.page.getByRole('heading', {name: `${firstName} ${lastName}`});
  await expect(heading).toBeVisible(RECOGNITION_TIMEOUT);
  await expect(getText('leads:badge.code', {code: BADGE_CODE})).toBeVisible();
});

test('a removed list vanishes from a phone', async ({team, openDevice}) => {
  const device = await openDeviceWithList({team, openDevice});

  await team.admin.api.delete(`/events/${team.event.id}/attendees`);

  await expect(createLeadScreens(device).getText('attendees:title')).toBeHidden();
  await expect.poll(() => countListEntries(device)).toBe(0);
});
