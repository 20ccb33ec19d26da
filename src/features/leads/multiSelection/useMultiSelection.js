import {useMemo, useState} from 'react';

function toggleId(ids, id) {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) {
    nextIds.add(id);
  }
  return nextIds;
}

/**
 * `checkedIds` is null while the selection is off, and outlasts a change of the search or filters.
 * The functions are stable, so that a tick renders only its own row.
 */
export function useMultiSelection() {
  const [checkedIds, setCheckedIds] = useState(null);
  const actions = useMemo(
    () => ({
      startSelection: () => setCheckedIds(new Set()),
      endSelection: () => setCheckedIds(null),
      toggleLead: lead => setCheckedIds(ids => toggleId(ids, lead.id)),
      checkLeads: leads => setCheckedIds(ids => new Set([...ids, ...leads.map(({id}) => id)])),
    }),
    [],
  );
  return {checkedIds, ...actions};
}
