import {completeDemoTeam} from '../dev/seed/completeDemoTeam.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens} from './support/leads.mjs';

// The tests only read, so they run in one worker and share one team.
test.describe.configure({mode: 'default'});

let admin;
test.beforeAll(async ({demoTeam, stack}) => {
  await completeDemoTeam(demoTeam, stack);
  admin = demoTeam.admin;
});

test('the demo team has a badge that waits for its details', async ({openDevice}) => {
  const device = await openDevice(admin);

  await expect(createLeadScreens(device).getText('leads:badge.awaiting')).toBeVisible();
});

for (const {feature, leadName, text} of [
  {feature: 'an earlier encounter', leadName: 'Tomás Herrera', text: /Robotics Forum/},
  {feature: 'a confirmed double opt-in', leadName: 'Annika Sjöberg', text: /^Confirmed \d/},
  {feature: 'a forwarded lead', leadName: 'Katharina Brandl', text: /Kim Sommer/},
]) {
  test(`the demo team shows ${feature}`, async ({openDevice}) => {
    const device = await openDevice(admin);

    await createLeadScreens(device).getRow(leadName).click();

    await expect(device.page.getByText(text).filter({visible: true}).first()).toBeVisible();
  });
}
