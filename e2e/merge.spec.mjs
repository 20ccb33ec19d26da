import {SAMPLE_CARDS} from '../dev/stack/sampleCards.mjs';
import {createConversationScreens} from './support/conversation.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens, RECOGNITION_TIMEOUT} from './support/leads.mjs';

const CARD_NAME = 'voltahorn';
const {firstName, lastName} = SAMPLE_CARDS[CARD_NAME].fields;
const CARD_HOLDER = `${firstName} ${lastName}`;
const NOTES = ['Needs two lines', 'Visits us in May'];

/** Leaves the device offline, on the detail of the scanned lead. */
async function scanOfflineWithNote(device, note) {
  const screens = {...device, ...createConversationScreens(device)};
  await screens.setOffline(true);
  await screens.openTab('scan');
  await screens.takePhoto(CARD_NAME);
  await screens.getButton('common:save').click();
  await screens.addNote(note);
  return screens;
}

test('a merge of two offline scans leaves one lead with both notes on both devices', async ({
  openDevice,
  team,
}) => {
  test.slow();
  const first = await scanOfflineWithNote(await openDevice(team.admin), NOTES[0]);
  const second = await scanOfflineWithNote(await openDevice(await team.addMember()), NOTES[1]);
  await first.setOffline(false);
  await second.setOffline(false);
  await expect(first.getText('duplicates:possibleDuplicate').first()).toBeVisible(
    RECOGNITION_TIMEOUT,
  );

  await second.getButton('duplicates:compare').click();
  await second.getButton('duplicates:merge.submit').click();

  for (const {page, t, getButton, getRow, openTab} of [first, second]) {
    for (const note of NOTES) {
      await expect(page.getByText(note, {exact: true})).toBeVisible();
    }
    await getButton('common:back').click();
    await openTab('leads');
    await expect(getRow(CARD_HOLDER)).toHaveCount(1);
    await openTab('team');
    await expect(page.getByLabel(new RegExp(`^${t('team:teamTotal')}\\W+1 lead\\b`))).toBeVisible();
  }
});

test('"Open existing" while offline merges the scan, whose card is read later', async ({
  openDevice,
  team,
}) => {
  const {api} = team.admin;
  const {email, city} = SAMPLE_CARDS[CARD_NAME].fields;
  const lead = await api.createLead({eventId: team.event.id, firstName, lastName, email});
  const device = await openDevice(await team.addMember());
  const {getButton, getField, getRow, openTab, takePhoto} = createLeadScreens(device);
  await getRow(CARD_HOLDER).waitFor();
  await device.setOffline(true);
  await openTab('scan');
  await takePhoto(CARD_NAME);
  await getField('email').fill(email);
  await getButton('common:save').click();
  await getButton('leads:duplicate.openExisting').click();

  await device.setOffline(false);

  await expect
    .poll(
      async () => (await api.listLeads(team.event.id)).filter(({erased}) => !erased),
      RECOGNITION_TIMEOUT,
    )
    .toMatchObject([{id: lead.id, city, isReviewed: false}]);
});
