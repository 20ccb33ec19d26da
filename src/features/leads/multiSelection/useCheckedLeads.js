import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectEventLeads} from '../../../sync';

/** A lead that is deleted, erased or merged away meanwhile leaves the selection. */
export function useCheckedLeads(eventId, checkedIds) {
  const leads = useSelector(state => selectEventLeads(state, eventId));
  return useMemo(() => leads.filter(({id}) => checkedIds.has(id)), [leads, checkedIds]);
}
