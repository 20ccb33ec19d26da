import {addDays, createDayFormatter} from '@fairjot/domain';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {usePlatform} from '../../contexts';
import {useRequestForm} from '../../forms';
import {useSession} from '../../sync';
import {saveEvent} from './api';
import {eventSchema} from './eventSchema';

const DEFAULT_DAY_COUNT = 3;

// The id is fixed when the form opens, so a retry after a lost response creates no second event.
function createEventDraft(timeZone) {
  const today = createDayFormatter(timeZone)(Date.now());
  return {
    id: createUuid(),
    name: '',
    startDate: today,
    endDate: addDays(today, DEFAULT_DAY_COUNT - 1),
    timeZone,
    archived: false,
    guideSourceEventId: null,
  };
}

/** `initialValues` is an existing event, or overrides for a new one. `onSaved` gets the event's id. */
export function useEventForm(initialValues, onSaved) {
  const session = useSession();
  const {locale} = usePlatform();
  const [defaultValues] = useState(() => ({
    ...createEventDraft(locale.getTimeZone()),
    ...initialValues,
  }));
  return useRequestForm({
    schema: eventSchema,
    defaultValues,
    async onSubmit(event) {
      await saveEvent(session, event);
      await onSaved(event.id);
    },
  });
}
