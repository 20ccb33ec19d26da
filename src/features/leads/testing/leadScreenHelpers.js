import {applyRecognition} from '@fairjot/domain';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead} from '../../../app/testing/factories';
import {selectOperationItems} from '../../../sync';

/** Returns an unreviewed scan whose card the server has yet to read. */
export function buildScan(overrides) {
  const cardImageId = createUuid();
  return buildLead({
    firstName: '',
    lastName: '',
    company: '',
    isReviewed: false,
    cardImageId,
    uploadedMediaIds: [cardImageId],
    ocrStatus: 'pending',
    ...overrides,
  });
}

/** Stores the next version of `lead`, as a pull does. */
export function receiveLead(session, lead) {
  return act(() => session.storeLeads([{...lead, version: lead.version + 1}]));
}

export function receiveRecognition(session, scan, fields, uncertainFields = []) {
  const {cardImageId} = scan;
  return receiveLead(session, applyRecognition(scan, {cardImageId, fields, uncertainFields}));
}

export function listOperations(state) {
  return selectOperationItems(state).map(item => item.operation);
}

/** Presses a control, and waits for the promises that its handler starts. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

export function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
