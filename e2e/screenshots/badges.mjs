import {getRelativeDate} from '../../dev/stack/createTeam.mjs';
import {SAMPLE_CARDS} from '../../dev/stack/sampleCards.mjs';
import {test} from '../support/fixtures.mjs';
import {createLeadScreens, RECOGNITION_TIMEOUT} from '../support/leads.mjs';

const [today, tomorrow] = [0, 1].map(getRelativeDate);
const card = SAMPLE_CARDS.voltahorn.fields;
const NOTE = 'Contract ends in May. Asked for a demo of the new line.';
const LIST = [
  'First Name,Last Name,Company,Mobile,Email,Customer number,Account owner,Note,Meeting date,Meeting time',
  `Noor,Haddad,Dovaris,,,K-1877,Lena Fischer,,${today},09:30`,
  `Kim,Olsen,Veltron Robotics,,kim@veltron.example,K-2041,Tom Berger,${NOTE},${today},11:00`,
  `Annegret,Hohenberg-Wittkamp,Elbtal Verpackungsmaschinen GmbH & Co. KG,,,,,,${today},14:15`,
  `Piet,Verbeek,Maasland Koeling,,,,Lena Fischer,,${tomorrow},10:00`,
  `${card.firstName},${card.lastName},,+49 171 5550199,${card.email},K-3310,Tom Berger,${NOTE},,`,
  'Sanna,Lindqvist,Norrvik,,,,,,,',
].join('\n');

test('a badge without details', async ({openDevice, team, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page} = device;
  const {getButton, getText, openTab, takePhoto} = createLeadScreens(device);
  await openTab('scan');
  await device.setCameraImage('badge');
  await saveScreenshot(page, 'badge-scan');

  await takePhoto('badge');
  await getText('leads:badge.read').waitFor(RECOGNITION_TIMEOUT);
  await saveScreenshot(page, 'badge-edit');

  await getButton('common:save').click();
  await getButton('leads:badge.addCard').waitFor();
  await saveScreenshot(page, 'badge-detail');

  await getButton('common:back').click();
  await openTab('leads');
  await saveScreenshot(page, 'badge-list');
});

test('a visitor list at the stand', async ({openDevice, team, saveScreenshot}) => {
  const eventId = team.event.id;
  await team.admin.api.importAttendees(eventId, LIST);
  await team.admin.api.createLead({
    eventId,
    firstName: 'Noor',
    lastName: 'Haddad',
    company: 'Dovaris',
  });
  const device = await openDevice(team.admin);
  const {page, t} = device;
  const {getButton, getRow, getText, openTab, takePhoto} = createLeadScreens(device);
  await page.getByLabel(t('attendees:summary.meetings', {count: 3})).waitFor();
  await saveScreenshot(page, 'expected-entry');

  await getRow(t('attendees:title')).click();
  await getRow('Kim Olsen').waitFor();
  await saveScreenshot(page, 'expected');

  const searchBox = page.getByRole('searchbox', {name: t('attendees:search.label')});
  await searchBox.fill('xq');
  await saveScreenshot(page, 'expected-no-match');
  await searchBox.fill('ve');
  await saveScreenshot(page, 'expected-search');

  await getRow('Kim Olsen').click();
  await saveScreenshot(page, 'expected-sheet');
  await getButton('attendees:sheet.start').click();
  await getText('attendees:match.title').waitFor();
  await saveScreenshot(page, 'expected-lead');

  await device.restart();
  await openTab('scan');
  await device.setCameraImage('voltahorn');
  await saveScreenshot(page, 'expected-scan');
  await takePhoto('voltahorn');
  await getText('attendees:match.title').waitFor(RECOGNITION_TIMEOUT);
  await saveScreenshot(page, 'expected-match');
});

test('a visitor list that is not on the phone', async ({openDevice, team, saveScreenshot}) => {
  const device = await openDevice(team.admin);
  const {page, t} = device;
  await page.route('**/attendees?*', () => {});
  await team.admin.api.importAttendees(team.event.id, LIST);

  await createLeadScreens(device).getRow(t('attendees:title')).click();
  await saveScreenshot(page, 'expected-loading');

  await device.setOffline(true);
  await saveScreenshot(page, 'expected-offline');
});
