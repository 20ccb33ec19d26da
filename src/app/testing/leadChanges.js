import {applyRecognition} from '@fairjot/domain';
import {act} from '@testing-library/react-native';
import {selectOperationItems} from '../../sync';
import {markFailed} from '../../sync/retryPolicy';
import {itemsStored} from '../../sync/state/outboxSlice';

/** Stores the next version of `lead`, as a pull does. */
export function receiveLead(session, lead) {
  return act(() => session.storeLeads([{...lead, version: lead.version + 1}]));
}

export function receiveRecognition(session, scan, fields, uncertainFields = []) {
  const {cardImageId} = scan;
  return receiveLead(session, applyRecognition(scan, {cardImageId, fields, uncertainFields}));
}

/** Saves `change`, and marks it as failed with `failure`, which is `{code, field}`. */
export function refuseChange(session, change, failure) {
  return act(async () => {
    await session.saveChanges([change]);
    const item = selectOperationItems(session.store.getState()).at(-1);
    session.store.dispatch(itemsStored([markFailed(item, failure)]));
  });
}

export function listOperations(state) {
  return selectOperationItems(state).map(item => item.operation);
}
