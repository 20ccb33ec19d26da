import {useEffect, useRef, useState} from 'react';
import {object} from 'yup';
import {usePlatform} from '../../../contexts';
import {emailSchema, useRequestForm} from '../../../forms';
import {selectOutboxItems, useSession} from '../../../sync';
import {eraseLead, searchLeadsByEmail} from '../api';

const schema = object({email: emailSchema});

/**
 * The search for a person's leads, and the choice among them. `result` is `{email, matches}`, or
 * null before a search has succeeded. With `initialEmail`, it searches at once.
 */
export function useContactSearch(initialEmail) {
  const session = useSession();
  const platform = usePlatform();
  const [result, setResult] = useState(null);
  // Nothing starts selected, since people can share an address such as info@.
  const [selectedIds, setSelectedIds] = useState([]);

  async function searchLeads({email}) {
    setResult(null);
    setSelectedIds([]);
    // The server finds only what it has received.
    if (selectOutboxItems(session.store.getState()).length > 0) {
      await session.syncNow();
    }
    setResult({email, matches: await searchLeadsByEmail(session.api, email)});
  }

  const form = useRequestForm({
    schema,
    defaultValues: {email: initialEmail ?? ''},
    onSubmit: searchLeads,
  });
  const submitInitialRef = useRef(initialEmail ? form.submitForm : null);
  useEffect(() => {
    submitInitialRef.current?.();
  }, []);

  function toggleLead(leadId) {
    setSelectedIds(ids =>
      ids.includes(leadId) ? ids.filter(id => id !== leadId) : [...ids, leadId],
    );
  }

  /** After a failure, the leads that have not been erased stay listed and selected. */
  async function eraseSelectedLeads() {
    const erasedIds = [];
    try {
      for (const leadId of selectedIds) {
        await eraseLead({session, platform}, leadId);
        erasedIds.push(leadId);
      }
    } finally {
      setSelectedIds(selectedIds.filter(id => !erasedIds.includes(id)));
      setResult({...result, matches: result.matches.filter(({id}) => !erasedIds.includes(id))});
    }
  }

  return {form, result, selectedIds, toggleLead, eraseSelectedLeads};
}
