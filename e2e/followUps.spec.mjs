import {getRelativeDate} from '../dev/stack/createTeam.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens} from './support/leads.mjs';

test('a follow-up that is assigned on one device appears under "My follow-ups" on the other', async ({
  openDevice,
  team,
}) => {
  const member = await team.addMember({displayName: 'Tom Berger'});
  await team.admin.api.createLead({eventId: team.event.id, lastName: 'Probe'});
  await team.admin.api.createLead({eventId: team.event.id, lastName: 'Muster'});
  const adminDevice = await openDevice(team.admin);
  const memberDevice = await openDevice(member);
  const {page, t} = adminDevice;
  const {getButton, getRow} = createLeadScreens(adminDevice);
  const memberScreens = createLeadScreens(memberDevice);

  await getRow('Probe').click();
  await getButton('followUps:plan').click();
  await getButton('followUps:steps.quote').click();
  await page.getByRole('button', {name: t('followUps:assignee')}).click();
  await page.getByRole('radio', {name: 'Tom Berger'}).click();
  await getButton('followUps:dates.tomorrow').click();
  await getButton('common:save').click();
  await memberDevice.page.getByLabel(t('leads:filters.myFollowUps')).click();

  await expect(memberScreens.getRow(t('followUps:steps.quote'))).toContainText('Probe');
  await expect(memberScreens.getRow('Muster')).toBeHidden();
});

test('a follow-up from an event that the device has never selected is counted as due', async ({
  openDevice,
  team,
}) => {
  const dates = {startDate: getRelativeDate(-60), endDate: getRelativeDate(-58)};
  const device = await openDevice(team.admin);
  const earlierEvent = await team.admin.api.createEvent({name: 'Spring Fair', ...dates});
  const followUp = {nextStep: 'Call back', assigneeId: team.admin.id, dueDate: getRelativeDate(-2)};

  await team.admin.api.createLead({eventId: earlierEvent.id, lastName: 'Probe', ...followUp});
  await device.page.getByLabel(`${device.t('leads:tiles.followUpsDue')}: 1`).click();

  await expect(createLeadScreens(device).getRow('Call back')).toContainText('Spring Fair');
});
