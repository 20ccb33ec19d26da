import {createSelector} from '@reduxjs/toolkit';
import {selectRecipients} from '../../sync';

export const selectConfirmedRecipients = createSelector([selectRecipients], recipients =>
  recipients.filter(({status}) => status === 'confirmed'),
);

export const selectCanForward = state => selectConfirmedRecipients(state).length > 0;
