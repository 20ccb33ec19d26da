import {seedPreviousEvent} from '../dev/seed/seedPreviousEvent.mjs';
import {seedStandWork} from '../dev/seed/seedStandWork.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens} from './support/leads.mjs';

test('the demo team has a badge that waits for its details', async ({demoTeam, openDevice}) => {
  await seedStandWork(demoTeam);

  const device = await openDevice(demoTeam.admin);

  await expect(createLeadScreens(device).getText('leads:badge.awaiting')).toBeVisible();
});

test('the demo team has met a visitor at its previous event', async ({demoTeam, openDevice}) => {
  await seedPreviousEvent(demoTeam);
  const device = await openDevice(demoTeam.admin);

  await createLeadScreens(device).getRow('Tomás Herrera').click();

  await expect(device.page.getByText(/Robotics Forum/).filter({visible: true})).toBeVisible();
});
