import {
  addDays,
  createDayFormatter,
  DEFAULT_CURRENCY,
  listEventErrors,
  parseCost,
} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {object, string} from 'yup';
import {usePlatform} from '../../contexts';
import {lineSchema, useTeamForm, withDomainRules} from '../../forms';
import {useFormatters} from '../../i18n';
import {selectEventById} from '../../sync';
import {createEventRequest} from './api';

const DEFAULT_DAY_COUNT = 3;

/** An empty text means no cost. `€61,000` becomes `61000`, as it is saved. */
const costSchema = string()
  .trim()
  .transform(text => String(parseCost(text) ?? text))
  .test({message: 'events:form.invalidCost', test: text => !text || parseCost(text) !== null});

const schema = withDomainRules(object({name: lineSchema, cost: costSchema}), listEventErrors);

function createEventDraft(timeZone) {
  const today = createDayFormatter(timeZone)(Date.now());
  return {
    name: '',
    startDate: today,
    endDate: addDays(today, DEFAULT_DAY_COUNT - 1),
    timeZone,
    archived: false,
    cost: '',
    currency: DEFAULT_CURRENCY,
    guideSourceEventId: null,
  };
}

function getEventValues({name, startDate, endDate, timeZone, archived, cost, currency}) {
  return {name, startDate, endDate, timeZone, archived, cost: String(cost ?? ''), currency};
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
    createRequest: values => createEventRequest(id, {...values, cost: parseCost(values.cost)}),
    onSaved: () => onSaved(id),
  });
}
