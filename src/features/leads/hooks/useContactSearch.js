import {useEffect, useRef, useState} from 'react';
import {object} from 'yup';
import {usePlatform} from '../../../contexts';
import {emailSchema, useRequestForm} from '../../../forms';
import {selectOutboxItems, useSession} from '../../../sync';
import {eraseAttendee} from '../../attendeeImport';
import {toggleId} from '../../conversation';
import {eraseLead, searchByEmail} from '../api';

const schema = object({email: emailSchema});

/**
 * The search for a person's leads and visitor list entries, and the choice among them. `result` is
 * `{email, matches, attendees}`, or null before a search has succeeded.
 * With `initialEmail`, it searches at once.
 */
export function useContactSearch(initialEmail) {
  const session = useSession();
  const platform = usePlatform();
  const [result, setResult] = useState(null);
  // Nothing starts selected, since people can share an address such as info@.
  const [selectedIds, setSelectedIds] = useState([]);

  async function searchLeads({email}) {
    setSelectedIds([]);
    setResult(null);
    // The server finds only what it has received.
    if (selectOutboxItems(session.store.getState()).length > 0) {
      await session.syncNow();
    }
    setResult({email, ...(await searchByEmail(session.api, email))});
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

  function toggleMatch(matchId) {
    setSelectedIds(ids => toggleId(ids, matchId));
  }

  const selectedLeadIds = selectedIds.filter(id => result.matches.some(match => match.id === id));

  /** After a failure, what has not been erased stays listed and selected. */
  async function eraseSelection() {
    const erasedIds = [];
    let {attendees} = result;
    try {
      for (const match of attendees.filter(({attendee}) => selectedIds.includes(attendee.id))) {
        await eraseAttendee({session, platform}, match);
        erasedIds.push(match.attendee.id);
      }
      for (const leadId of selectedLeadIds) {
        await eraseLead({session, platform}, leadId);
        erasedIds.push(leadId);
      }
      // The server erases a lead's own entry with it.
      if (selectedLeadIds.length > 0 && attendees.length > 0) {
        ({attendees} = await searchByEmail(session.api, result.email).catch(() => result));
      }
    } finally {
      setSelectedIds(selectedIds.filter(id => !erasedIds.includes(id)));
      setResult({
        ...result,
        matches: result.matches.filter(({id}) => !erasedIds.includes(id)),
        attendees: attendees.filter(({attendee}) => !erasedIds.includes(attendee.id)),
      });
    }
  }

  return {form, result, selectedIds, selectedLeadIds, toggleMatch, eraseSelection};
}
