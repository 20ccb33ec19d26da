import {randomUUID} from 'node:crypto';
import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';
import {overrideLeads} from '../support/overrideLeads.mjs';

test('crash screen', async ({openDevice, team, saveScreenshot, consoleErrors}) => {
  const {api} = team.admin;
  const device = await openDevice(team.admin);
  const {page} = device;
  const {getRow, getText} = createLeadScreens(device);
  // React throws when it has to render an object as text.
  const notes = [{id: randomUUID(), text: {}, createdAt: new Date().toISOString()}];
  await overrideLeads(page, lead => ({...lead, notes}));
  await api.createLead({eventId: team.event.id, lastName: 'Köhler'});

  await getRow('Köhler').click();
  await getText('common:crash.title').waitFor();
  await saveScreenshot(page, 'crash');
  await page.unrouteAll({behavior: 'ignoreErrors'});
  consoleErrors.length = 0;
});
