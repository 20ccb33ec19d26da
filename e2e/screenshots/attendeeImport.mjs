import {createVisitorList} from '../../dev/seed/attendees.mjs';
import {test} from '../support/fixtures.mjs';
import {createLeadScreens} from '../support/leads.mjs';

const createFile = (name, text) => ({name, mimeType: 'text/csv', buffer: Buffer.from(text)});

const FAULTY_LINES = [
  ';Assistant;;office@kessmann.example;;;;;;',
  'Lars Brodersen;Buyer;Förde Stahl;brodersen(at)foerde.example;4,71E+09;;;;;',
];
const ORGANIZER_LIST = `Order #,First Name,Last Name,Email,Barcode #,Attendee Status
1180042,Noor,Rahimi,noor@tessel.example,88120455,Attending
1180043,Piet,Claes,piet@claes.example,88120471,Attending
1180044,Eva,Roth,eva@roth.example,88120488,Refunded`;

test('visitor list import', async ({team, openDevice, saveScreenshot}) => {
  await team.admin.api.createLead({eventId: team.event.id, badgeCode: '88120455'});
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getField, getRow, getText, openTeamAdmin} = createLeadScreens(device);
  const getSource = name => getRow(t(`attendeeImport:sources.${name}.title`));
  await openTeamAdmin();
  await getRow(t('attendeeImport:title')).click();
  await saveScreenshot(page, 'visitor-list-empty');

  await device.pickFiles(getSource('invited'), createFile('Guests.pdf', '%PDF-1.7'));
  await getText('attendeeImport:unreadable').waitFor();
  await saveScreenshot(page, 'visitor-list-unreadable');

  const previewRoute = new Promise(resolve =>
    page.route('**/attendee-preview?*', resolve, {times: 1}),
  );
  const invitations = createFile(
    'Invitations 2027.csv',
    [createVisitorList(), ...FAULTY_LINES].join('\n'),
  );
  await device.pickFiles(getButton('attendeeImport:pickAnother'), invitations);
  await saveScreenshot(page, 'visitor-list-uploading');
  await (await previewRoute).continue();
  await getText('attendeeImport:firstRows').waitFor();
  await saveScreenshot(page, 'visitor-list-preview');
  await getRow('Customer no.').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'visitor-list-columns');
  await getRow('Customer no.').click();
  await saveScreenshot(page, 'visitor-list-column-choice');
  await page.getByRole('radio', {name: t('attendeeImport:fields.customerNumber')}).click();
  await getButton('attendeeImport:import').click();
  await getButton('attendeeImport:removal.action').waitFor();
  await saveScreenshot(page, 'visitor-list-imported');

  await device.pickFiles(getSource('organizer'), createFile('Attendees.csv', ORGANIZER_LIST));
  await getText('attendeeImport:firstRows').waitFor();
  await saveScreenshot(page, 'visitor-list-organizer');
  await getButton('common:back').click();
  await getButton('attendeeImport:removal.action').click();
  await saveScreenshot(page, 'visitor-list-removal');
  await getButton('common:cancel').click();

  await getButton('common:back').click();
  await getRow(t('leads:contactSearch.title')).click();
  await getField('email').fill('v.holzapfel@kessmann.example');
  await getButton('common:search').click();
  await page.getByRole('checkbox').click();
  await saveScreenshot(page, 'visitor-list-person-search');
});
