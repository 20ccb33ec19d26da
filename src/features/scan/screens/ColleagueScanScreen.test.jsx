import {screen} from '@testing-library/react-native';
import {buildLead, buildScan} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import ColleagueScanScreen from './ColleagueScanScreen';

const renderScanner = lead =>
  renderScreen(ColleagueScanScreen, {leads: [lead], params: {leadId: lead.id}});

test('names the first visitor', async () => {
  await renderScanner(buildLead());
  expect(screen.getByText('Came with Alex Probe')).toBeOnTheScreen();
});

test('names nobody while the first card is unread', async () => {
  await renderScanner(buildScan());
  expect(screen.getByText('In the same conversation')).toBeOnTheScreen();
});

test.each([
  ['Probe AG', 'Starts with the same company, answers and rating'],
  ['', 'Starts with the same answers and rating'],
])('with the company "%s", announces "%s"', async (company, expectedHint) => {
  await renderScanner(buildLead({company}));
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});
