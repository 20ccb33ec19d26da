import {readConsent} from '@fairjot/domain';
import {useSelector} from 'react-redux';
import {selectOptOutLookup} from '../sync';

export function useConsent(lead) {
  return readConsent(lead, useSelector(selectOptOutLookup));
}
