import {applyRecognition} from '@fairjot/domain';
import {act} from '@testing-library/react-native';
import {selectOperationItems} from '../../sync';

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
