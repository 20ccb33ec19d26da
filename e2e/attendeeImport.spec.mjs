import {createConversationScreens} from './support/conversation.mjs';
import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens, RECOGNITION_TIMEOUT} from './support/leads.mjs';

// The preview camera's badge holds the first code.
const ORGANIZER_LIST = `Besucherliste

Besucher-ID;Vorname;Name;Firma
4711081542;Jörg;Müller;Nordwerk GmbH
4711081543;Renée;Weiß;Weiß & Söhne`;

test("the organizer's list names a lead that was scanned from a badge with only an id", async ({
  team,
  openDevice,
}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, openTab, openTeamAdmin, takePhoto} = createLeadScreens(device);
  await openTab('scan');
  await takePhoto('badge');
  await expect(page.getByText(/4711081542/).first()).toBeVisible(RECOGNITION_TIMEOUT);
  await getButton('common:save').click();
  await createConversationScreens(device).addNote('Wants a quote');
  await getButton('common:back').click();

  await openTeamAdmin();
  await getRow(t('attendeeImport:title')).click();
  const file = {
    name: 'Besucher.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(ORGANIZER_LIST, 'latin1'),
  };
  await device.pickFiles(getRow(t('attendeeImport:sources.organizer.title')), file);
  await getButton('attendeeImport:import').click();
  await getButton('attendeeImport:removal.action').waitFor();

  await getButton('common:back').click();
  await getButton('common:back').click();
  await openTab('leads');
  await getRow('Jörg Müller').click();
  await expect(page.getByText('Wants a quote')).toBeVisible();
});
