import {OPERATION_NAMES} from '@fairjot/domain';
import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead} from '../../app/testing/factories';
import {refuseChange} from '../../app/testing/leadChanges';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl} from '../../app/testing/userActions';
import {i18n} from '../../i18n';
import {selectOutboxItems} from '../../sync';
import {SyncBanner} from '.';
import SyncStatusScreen from './screens/SyncStatusScreen';

const LEAD = buildLead();

async function renderWithFailedChange(op, payload, failure) {
  const app = await renderScreen(SyncStatusScreen, {leads: [LEAD]});
  await refuseChange(app.session, {op, leadId: LEAD.id, payload}, failure);
  return {...app, getItems: () => selectOutboxItems(app.getState())};
}

function renderWithFailedEdit() {
  const failure = {code: 'INVALID_EMAIL', field: 'email'};
  return renderWithFailedChange('lead.update', {fields: {email: 'alex@probe.example'}}, failure);
}

function renderWithFailedFollowUp() {
  const fields = {nextStep: 'Call', assigneeId: createUuid(), dueDate: null, isFollowUpDone: false};
  const failure = {code: 'MEMBER_NOT_FOUND', field: 'assigneeId'};
  return renderWithFailedChange('lead.update', {fields}, failure);
}

test('counts a photo and its upload as one change while offline', async () => {
  const {session, platform} = await renderScreen(SyncBanner, {leads: [LEAD], isOnline: false});
  const file = {uri: platform.controls.createTemporaryFile(), mimeType: 'image/jpeg'};
  const payload = {attachmentId: createUuid(), kind: 'photo'};
  await act(() => session.saveChanges([{op: 'attachment.add', leadId: LEAD.id, payload, file}]));
  expect(screen.getByText('Offline. 1 change is safe on this phone.')).toBeOnTheScreen();
});

test('has a description for each operation', () => {
  // The kind of its file describes an attachment.
  const names = OPERATION_NAMES.filter(name => name !== 'attachment.add');
  expect(names.filter(name => !i18n.exists(`sync:operations.${name}`))).toEqual([]);
});

test('names the field and the cause of a failed change', async () => {
  await renderWithFailedEdit();
  expect(screen.getByText(/^Email: Enter an email address/)).toBeOnTheScreen();
});

test('queues a failed change again', async () => {
  const {getItems} = await renderWithFailedEdit();
  await pressControl('Try again');
  expect(getItems()).toMatchObject([{status: 'queued'}]);
});

test('discards a failed change after a confirmation', async () => {
  const {getItems} = await renderWithFailedEdit();
  await pressControl('Discard');
  await pressControl('Discard for good');
  expect(getItems()).toEqual([]);
});

test('leads to the field that needs correcting', async () => {
  const {getCurrentRoute} = await renderWithFailedEdit();
  await pressControl('Correct');
  expect(getCurrentRoute()).toMatchObject({name: 'LeadEdit', params: {focusField: 'email'}});
});

test.each([
  ['lead.update', {fields: {city: 'Bonn', title: ''}}, /City\s*Bonn.*Empty/],
  ['note.add', {noteId: createUuid(), text: 'Wants a quote'}, /Note\s*Wants a quote/],
  [
    'rating.set',
    {criterionId: createUuid(), criterionName: 'Budget', stars: 4},
    /Budget\s*4 stars/,
  ],
])('shows the values of %s before it is discarded', async (op, payload, expectedText) => {
  await renderWithFailedChange(op, payload, {code: 'FORBIDDEN'});
  await pressControl('Discard');
  expect(screen.getByLabelText('Discard this change?')).toHaveTextContent(expectedText);
});

test('offers no correction for a value without a form', async () => {
  await renderWithFailedChange('lead.update', {fields: {favorite: true}}, {code: 'FORBIDDEN'});
  expect(screen.queryByRole('button', {name: 'Correct'})).toBeNull();
});

test('opens a refused follow-up in its sheet', async () => {
  await renderWithFailedFollowUp();
  await pressControl('Correct');
  expect(screen.getByLabelText('Next step')).toHaveDisplayValue('Call');
});

test('replaces a refused follow-up with one without the unknown assignee', async () => {
  const {getItems} = await renderWithFailedFollowUp();
  await pressControl('Correct');
  await pressControl('Save');
  expect(getItems()).toMatchObject([
    {status: 'queued', operation: {payload: {fields: {nextStep: 'Call', assigneeId: null}}}},
  ]);
});
