import {randomUUID} from 'node:crypto';
import {CONTACTS} from '../../dev/seed/contacts.mjs';
import {seedPreviousEvent} from '../../dev/seed/seedPreviousEvent.mjs';
import {createOperation} from '../../dev/stack/apiClient.mjs';
import {createTeam, getRelativeDate} from '../../dev/stack/createTeam.mjs';
import {openAdminScreen} from '../support/adminScreens.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

const LONG_NAME = 'Maximiliane Freifrau von Hohenstein-Wittgendorf';

function scrollToHeading({page, t}, key) {
  const heading = page.getByRole('heading', {name: t(key), exact: true});
  return heading.evaluate(element => element.parentElement.parentElement.scrollIntoView());
}

/** Spreads `leadCount` leads unevenly over the days from `firstDayOffset` until today. */
function createLeads(member, {eventId, leadCount, firstDayOffset}) {
  const operations = Array.from({length: leadCount}, (_, index) => {
    const dayOffset = -Math.floor(
      Math.abs(Math.sin(index + leadCount)) ** 2 * (1 - firstDayOffset),
    );
    const fields = {lastName: randomUUID(), isReviewed: true};
    const createdAt = `${getRelativeDate(dayOffset)}T00:00:00.000Z`;
    return createOperation('lead.create', randomUUID(), {eventId, fields}, {createdAt});
  });
  return member.api.sync(operations);
}

test('team', async ({openDevice, saveScreenshot, demoTeam}) => {
  const device = await openDevice(demoTeam.admin);
  const {page, t} = device;
  const {getButton, openTab} = createLeadScreens(device);
  await openTab('team');
  await saveScreenshot(page, 'team');
  await scrollToHeading(device, 'team:leads.perDay');
  await saveScreenshot(page, 'team-charts');

  await getButton('team:invite.title').click();
  await saveScreenshot(page, 'team-invite');
  await device.restart();

  await openTab('team');
  await getButton('team:targets.edit').click();
  await page.getByLabel(t('team:teamTarget'), {exact: true}).fill('20000');
  await getButton('common:save').click();
  await saveScreenshot(page, 'team-targets');
  await getButton('team:targets.setAll').click();
  await saveScreenshot(page, 'team-targets-all');
});

test('results', async ({openDevice, saveScreenshot, demoTeam}) => {
  const {admin, event} = demoTeam;
  await admin.api.put(`/events/${event.id}`, {...event, cost: 24000});
  await seedPreviousEvent(demoTeam);
  const device = await openDevice(admin);
  const {page, t} = device;
  const {getButton, openTab} = createLeadScreens(device);
  await openTab('team');
  await page.getByRole('tab', {name: t('team:results.title')}).click();
  await page.getByText(t('team:results.allLeads')).waitFor();
  await saveScreenshot(page, 'team-results');
  await scrollToHeading(device, 'team:results.comparison');
  await saveScreenshot(page, 'team-results-comparison');

  await openAdminScreen(device, 'team:audience.title');
  await page.getByRole('radio', {name: t('team:audience.nobody.name')}).click();
  await saveScreenshot(page, 'team-audience');
  await getButton('common:save').click();
  await page.getByText(t('team:audience.saved')).waitFor();
  await admin.api.put(`/events/${event.id}`, {...event, cost: null});
  await device.restart();
  await openTab('team');
  await saveScreenshot(page, 'team-own-figures');
  await page.getByRole('tab', {name: t('team:results.title')}).click();
  await page.getByText(t('team:results.addCost')).click();
  await saveScreenshot(page, 'team-event-cost');
});

test('one member and one day', async ({openDevice, saveScreenshot, stack}) => {
  const today = getRelativeDate(0);
  const {admin, event} = await createTeam(stack.apiUrl, {
    event: {startDate: today, endDate: today},
  });
  const device = await openDevice(admin);
  await createLeadScreens(device).openTab('team');
  await device.page.getByText(device.t('team:leads.emptyTitle'), {exact: true}).waitFor();
  await saveScreenshot(device.page, 'team-empty');

  const targets = [null, admin.id].map(memberId => ({memberId, metric: 'leads', goal: 5}));
  await admin.api.put(`/events/${event.id}/targets`, {targets});
  await createLeads(admin, {eventId: event.id, leadCount: 6, firstDayOffset: 0});
  await device.page
    .getByText(device.t('team:percent', {value: 120}))
    .first()
    .waitFor();
  await saveScreenshot(device.page, 'team-reached');
});

test('60 members and 14 days', async ({openDevice, saveScreenshot, stack}) => {
  const team = await createTeam(stack.apiUrl, {
    event: {startDate: getRelativeDate(-11), endDate: getRelativeDate(2)},
  });
  const eventId = team.event.id;
  const names = CONTACTS.map(({firstName, lastName}) => `${firstName} ${lastName}`).slice(0, 59);
  const members = [team.admin];
  for (const displayName of [LONG_NAME, ...names]) {
    members.push(await team.addMember({displayName}));
  }
  for (const [index, member] of members.entries()) {
    const leadCount = index === 0 ? 17 : Math.round(260 / (index + 1));
    await createLeads(member, {eventId, leadCount, firstDayOffset: -12});
  }
  const targets = members.slice(0, 4).map(({id}) => ({memberId: id, metric: 'leads', goal: 100}));
  await team.admin.api.put(`/events/${eventId}/targets`, {
    targets: [...targets, {memberId: null, metric: 'leads', goal: 10000}],
  });
  await team.admin.api.delete(`/members/${members.at(-1).id}`);

  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, openTab} = createLeadScreens(device);
  await openTab('team');
  await page.getByRole('button', {name: `${LONG_NAME}: 130`}).waitFor();
  await saveScreenshot(page, 'team-large');
  await page.getByRole('img', {name: t('team:leads.perDay')}).click();
  await getButton('team:showAll', {count: 60}).click();
  await page.getByText(t('team:formerMembers')).evaluate(element => element.scrollIntoView());
  await saveScreenshot(page, 'team-large-charts');

  await getButton('team:manage').click();
  await saveScreenshot(page, 'team-members');
  await page.getByRole('button', {name: LONG_NAME}).click();
  await saveScreenshot(page, 'team-member-menu');
  await getButton('team:members.remove.action').click();
  await expect(getButton('common:cancel')).toBeInViewport({ratio: 1});
  await saveScreenshot(page, 'team-member-removal');
});
