import {readConsent} from '@fairjot/domain';
import {useSelector} from 'react-redux';
import {selectOptOutLookup, selectTeam} from '../sync';

export function useConsent(lead) {
  const purposes = useSelector(state => selectTeam(state).consentPurposes);
  return readConsent(lead, useSelector(selectOptOutLookup), purposes);
}
