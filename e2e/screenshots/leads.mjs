import {expect, test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

const getName = ({firstName, lastName}) => `${firstName} ${lastName}`;

test('lead list', async ({openDevice, demoTeam, saveScreenshot}) => {
  const device = await openDevice(demoTeam.admin);
  const {page, t} = device;
  const {getButton, getRow, swipeRow} = createLeadScreens(device);
  await getRow(getName(demoTeam.leads[0])).waitFor();
  await saveScreenshot(page, 'leads-list');

  await getButton('leads:filters.rating').click();
  await saveScreenshot(page, 'leads-rating-filter');
  await page.getByRole('radio', {name: t('leads:filters.ratingOption', {score: 75})}).click();
  await getButton('leads:sort.title').click();
  await saveScreenshot(page, 'leads-sort');
  await page.getByRole('radio', {name: t('leads:sort.score')}).click();
  await page.getByRole('searchbox').fill('Quasimodo');
  await saveScreenshot(page, 'leads-no-results');

  await device.restart();
  await device.setOffline(true);
  await swipeRow(getRow(getName(demoTeam.leads[0])));
  await getButton('leads:followUp').waitFor();
  await getButton('leads:favorite').or(getButton('leads:unfavorite')).click();
  await swipeRow(getRow(getName(demoTeam.leads[1])));
  await saveScreenshot(page, 'leads-offline-swipe');
});

test('lead list filters and search', async ({openDevice, demoTeam, saveScreenshot}) => {
  const device = await openDevice(demoTeam.admin);
  const {page, t} = device;
  const {getButton, openTab} = createLeadScreens(device);
  await page.getByRole('checkbox', {name: t('leads:tiles.incomplete')}).click();
  await saveScreenshot(page, 'leads-incomplete');

  await getButton('common:all').click();
  await getButton('leads:filters.answer').click();
  await saveScreenshot(page, 'leads-answer-filter');
  await page.getByRole('radio').first().click();
  await getButton('leads:filters.member').click();
  await saveScreenshot(page, 'leads-member-filter');
  await page.getByRole('radio', {name: t('common:you'), exact: true}).click();
  await saveScreenshot(page, 'leads-filtered');

  await getButton('common:all').click();
  await page.getByRole('searchbox').fill('service');
  await saveScreenshot(page, 'leads-search');

  await openTab('team');
  await page.getByRole('button', {name: `${t('followUps:open')}:`}).click();
  await saveScreenshot(page, 'leads-of-figure');
});

test('lead list without leads', async ({openDevice, team, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page} = device;
  const {getButton, getText} = createLeadScreens(device);
  await getText('leads:list.emptyTitle').waitFor();
  await saveScreenshot(page, 'leads-empty');

  await team.admin.api.createEvent({
    name: 'Packaging Days',
    startDate: '2099-09-28',
    endDate: '2099-10-01',
  });
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route('**/api/v1/leads?*', async route => {
    await failure;
    const json = {error: {code: 'INTERNAL_ERROR', message: 'Injected failure', requestId: 'test'}};
    await route.fulfill({status: 500, json, headers: {'Access-Control-Allow-Origin': '*'}});
  });
  await page.getByRole('button', {name: team.event.name}).click();
  await page.getByText('Packaging Days').click();
  await page.getByRole('progressbar').waitFor();
  await saveScreenshot(page, 'leads-loading');

  failRequests();
  await getButton('common:retry').waitFor();
  await saveScreenshot(page, 'leads-error');

  await device.setOffline(true);
  await getText('leads:list.offlineTitle').waitFor();
  await saveScreenshot(page, 'leads-offline-empty');
});

test('lead detail and deletion', async ({openDevice, demoTeam, saveScreenshot}) => {
  const {admin, leads} = demoTeam;
  const device = await openDevice(admin);
  const {page, t} = device;
  const {chooseMenuAction, getButton, getRow, getText, openTab} = createLeadScreens(device);
  await getRow(getName(leads[0])).click();
  await getButton('leads:card.zoom').locator('img').waitFor({state: 'attached'});
  await saveScreenshot(page, 'lead-detail');

  await getButton('leads:card.zoom').click();
  await page.getByRole('dialog').locator('img').waitFor({state: 'attached'});
  await saveScreenshot(page, 'lead-card-viewer');
  await getButton('common:close').click();

  await getButton('common:more').click();
  await saveScreenshot(page, 'lead-menu');
  await getButton('leads:menu.erase').click();
  await expect(getButton('leads:erasure.confirm')).toBeInViewport();
  await saveScreenshot(page, 'lead-erase');
  await getButton('common:cancel').click();
  await chooseMenuAction('leads:menu.delete');
  await expect(getButton('common:delete')).toBeInViewport();
  await saveScreenshot(page, 'lead-delete');
  await getButton('common:delete').click();
  await getButton('common:undo').waitFor();
  await saveScreenshot(page, 'lead-delete-undo');

  await admin.api.applyOperation(leads[1], 'lead.delete');
  await openTab('settings');
  await getRow(t('leads:recentlyDeleted.title')).click();
  await getRow(getName(leads[1])).waitFor();
  await saveScreenshot(page, 'leads-recently-deleted');

  await getRow(getName(leads[1])).click();
  await saveScreenshot(page, 'lead-deleted');
  await admin.api.post(`/leads/${leads[1].id}/erasure`);
  await getText('leads:erased.title').waitFor();
  await saveScreenshot(page, 'lead-erased');
});
