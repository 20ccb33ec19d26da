import {SAMPLE_CARDS} from '../dev/stack/sampleCards.mjs';
import {readDeviceStorage} from './support/deviceStorage.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens} from './support/leads.mjs';

const LAST_NAMES = ['Köhler', 'Dubois', 'Romano', 'Nowak', 'Silva'];

/** Tells whether a CSS `rgb()` color is dominated by green. */
function isGreen(color) {
  const [red, green, blue] = color.match(/\d+/g).map(Number);
  return green > 1.5 * Math.max(red, blue);
}

const readStyle = (locator, property) =>
  locator.evaluate((element, name) => getComputedStyle(element)[name], property);

test('check 12: 5 leads against a member target of 5 show 100% in green', async ({
  openDevice,
  team,
}) => {
  const member = await team.addMember({displayName: 'Tom Berger'});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, openTab} = createLeadScreens(device);
  await openTab('team');
  await getButton('team:targets.edit').click();
  await page.getByLabel(t('team:targets.memberGoal', {name: 'Tom Berger'})).fill('5');
  await getButton('common:save').click();
  const row = page.getByRole('button', {name: /^Tom Berger: /});
  const bar = row.locator('rect').last();
  await expect(row).toContainText('0%');
  expect(isGreen(await readStyle(bar, 'fill'))).toBe(false);

  for (const lastName of LAST_NAMES) {
    await member.api.createLead({eventId: team.event.id, lastName});
  }

  await expect(row).toHaveAccessibleName('Tom Berger: 5 of 5 leads, 100%, Rank 1');
  expect(isGreen(await readStyle(row.getByText('100%'), 'color'))).toBe(true);
  expect(isGreen(await readStyle(bar, 'fill'))).toBe(true);
});

test('the Team tab shows its figures after an offline restart', async ({openDevice, team}) => {
  await team.admin.api.createLead({eventId: team.event.id, lastName: 'Köhler'});
  const device = await openDevice(team.admin);
  const {getRow, openTab} = createLeadScreens(device);
  await getRow('Köhler').waitFor();

  await device.setOffline(true);
  await device.restart();
  await openTab('team');

  await expect(device.page.getByRole('button', {name: 'You: 1 lead'})).toBeVisible();
});

test("removing a member signs their device out and deletes the team's data from it", async ({
  openDevice,
  team,
}) => {
  const member = await team.addMember({displayName: 'Tom Berger'});
  const cardImage = SAMPLE_CARDS.saltbush.content;
  const lead = await member.api.createLead({eventId: team.event.id, lastName: 'Köhler', cardImage});
  const memberDevice = await openDevice(member);
  const listStoredKeys = async () =>
    (await readDeviceStorage(memberDevice)).map(({store, key}) => `${store} ${key}`);
  await memberDevice.page.getByRole('button', {name: /Köhler/}).click();
  await expect.poll(listStoredKeys).toContainEqual(expect.stringContaining(lead.cardImageId));
  const adminDevice = await openDevice(team.admin);
  const {getButton, openTab} = createLeadScreens(adminDevice);

  await openTab('team');
  await getButton('team:manage').click();
  await adminDevice.page.getByRole('button', {name: /Tom Berger/}).click();
  await getButton('team:members.remove.action').click();
  await getButton('team:members.remove.confirm').click();

  const notice = memberDevice.t('auth:notices.MEMBER_REMOVED');
  await expect(memberDevice.page.getByText(notice)).toBeVisible();
  const memberKeys = (await listStoredKeys()).filter(key => key.includes(member.id));
  expect(memberKeys).toEqual([expect.stringMatching(/ deviceId$/)]);
});
