import {addDays, createDayFormatter, listEventErrors} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {object} from 'yup';
import {usePlatform} from '../../contexts';
import {lineSchema, useTeamForm, withDomainRules} from '../../forms';
import {useFormatters} from '../../i18n';
import {selectEventById} from '../../sync';
import {createEventRequest} from './api';

const DEFAULT_DAY_COUNT = 3;

const schema = withDomainRules(object({name: lineSchema}), listEventErrors);

function createEventDraft(timeZone) {
  const today = createDayFormatter(timeZone)(Date.now());
  return {
    name: '',
    startDate: today,
    endDate: addDays(today, DEFAULT_DAY_COUNT - 1),
    timeZone,
    archived: false,
    guideSourceEventId: null,
  };
}

function getEventValues({name, startDate, endDate, timeZone, archived}) {
  return {name, startDate, endDate, timeZone, archived};
}

/** Without `eventId` the form creates an event, from `draftValues`. `onSaved` gets the event's id. */
export function useEventForm({eventId, draftValues, onSaved}) {
  const {t} = useTranslation('events');
  const {formatDate} = useFormatters();
  const {locale} = usePlatform();
  // The id is fixed when the form opens, so a retry after a lost response creates no second event.
  const [id] = useState(() => eventId ?? createUuid());
  const [defaultValues] = useState(() => ({
    ...createEventDraft(locale.getTimeZone()),
    ...draftValues,
  }));
  const formatters = {
    startDate: formatDate,
    endDate: formatDate,
    archived: isArchived => t(isArchived ? 'yes' : 'no'),
  };

  return useTeamForm({
    schema,
    defaultValues,
    selectValues(state) {
      const event = selectEventById(state, id);
      return event && getEventValues(event);
    },
    describeValue: (field, value) => ({
      label: t(`form.${field}`),
      text: formatters[field]?.(value) ?? value,
    }),
    createRequest: values => createEventRequest(id, values),
    onSaved: () => onSaved(id),
  });
}
