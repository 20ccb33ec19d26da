import {screen} from '@testing-library/react-native';
import {buildSnapshot} from '../../../app/testing/factories';
import {buildErrorResponse, mockHttp} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {buildRecipient} from '../testing/factories';
import RecipientEditScreen from './RecipientEditScreen';
import RecipientsScreen from './RecipientsScreen';

function mockRoute(method, path, response = {data: buildSnapshot()}) {
  const http = mockHttp();
  const handleRequest = jest.fn(() => response);
  http.respondTo(method, path, handleRequest);
  return {http, handleRequest};
}

async function addRecipient(http) {
  await renderScreen(RecipientEditScreen, {http});
  await fillFields({Name: ' Kim Vertrieb', Email: 'kim@acme.example '});
  await pressControl('Save');
}

test('invites a recipient', async () => {
  const {http, handleRequest} = mockRoute('PUT', '/recipients/');

  await addRecipient(http);

  expect(handleRequest.mock.lastCall[0].body).toEqual({
    name: 'Kim Vertrieb',
    email: 'kim@acme.example',
  });
});

test('says that the mail limit prevents an invitation', async () => {
  const {http} = mockRoute('PUT', '/recipients/', buildErrorResponse(409, 'DAILY_LIMIT_REACHED'));

  await addRecipient(http);

  expect(screen.getByRole('alert')).toHaveTextContent(/daily email limit/);
});

test('invites an unconfirmed recipient again', async () => {
  const recipient = buildRecipient({status: 'invited'});
  const {http, handleRequest} = mockRoute('POST', `/recipients/${recipient.id}/invitation`);
  await renderScreen(RecipientsScreen, {http, snapshot: buildSnapshot({recipients: [recipient]})});
  await pressControl(/Kim Vertrieb/);

  await pressControl('Send invitation again');

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('claims no invitation for a recipient who has confirmed meanwhile', async () => {
  const recipient = buildRecipient({status: 'invited'});
  const data = buildSnapshot({recipients: [{...recipient, status: 'confirmed'}]});
  const {http} = mockRoute('POST', `/recipients/${recipient.id}/invitation`, {data});
  await renderScreen(RecipientsScreen, {http, snapshot: buildSnapshot({recipients: [recipient]})});
  await pressControl(/Kim Vertrieb/);

  await pressControl('Send invitation again');

  expect(await screen.findByText('This address is already confirmed')).toBeOnTheScreen();
});

test('says that a renamed recipient was removed meanwhile', async () => {
  const recipient = buildRecipient();
  const {http} = mockRoute('PATCH', '/recipients/', buildErrorResponse(404, 'NOT_FOUND'));
  const snapshot = buildSnapshot({recipients: [recipient]});
  await renderScreen(RecipientEditScreen, {http, snapshot, params: {recipientId: recipient.id}});
  await fillFields({Name: 'Kim Weber'});

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/no longer exists/);
});

test('removes a recipient after a confirmation', async () => {
  const recipient = buildRecipient();
  const {http} = mockRoute('DELETE', `/recipients/${recipient.id}`);
  await renderScreen(RecipientsScreen, {http, snapshot: buildSnapshot({recipients: [recipient]})});
  await pressControl(/Kim Vertrieb/);
  await pressControl('Remove');

  await pressControl('Remove');

  expect(await screen.findByText('No recipients yet')).toBeOnTheScreen();
});
