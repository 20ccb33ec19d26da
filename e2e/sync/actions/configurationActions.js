import {randomUUID} from 'node:crypto';
import {addDays, removeQuestion, upsertQuestion} from '@fairjot/domain';
import {createEventRequest} from '../../../src/features/events/api';
import {createCriteriaRequest, createGuideRequest} from '../../../src/features/guide/api';
import {adoptRemoteChanges, listRemoteChanges} from '../../../src/forms/remoteChanges';
import {selectCriteria, selectCurrentEvent, selectEventQuestions} from '../../../src/sync';

const CRITERIA_FORM = {
  selectValues: state => ({
    criteria: selectCriteria(state).map(({id, name, weight}) => ({id, name, weight})),
  }),
  createRequest: createCriteriaRequest,
  readChange: ({after}) => ({field: 'criterion', value: after?.name}),
};

const EVENT_FORM = {
  selectValues(state) {
    const {name, startDate, endDate, timeZone} = selectCurrentEvent(state);
    return {name, startDate, endDate, timeZone};
  },
  createRequest: (values, state) => createEventRequest(selectCurrentEvent(state).id, values),
  readChange: ({field, after}) => ({field, value: after}),
};

/** A save that an injected fault has failed may or may not be stored, so its entry is optional. */
async function saveConfiguration({device, journal}, createRequest, entries = []) {
  try {
    await device.session.saveConfiguration(createRequest);
    journal.entries.push(...entries);
  } catch (error) {
    if (error.name !== 'HttpRequestError' || error.isRefusal) {
      throw error;
    }
  }
}

/** Does what `useTeamForm` does. The admin sees the contested changes, and saves again. */
function saveForm(context, form, changedValues, entries) {
  let baseValues = form.selectValues(context.device.getState());
  let values = {...baseValues, ...changedValues};
  function createRequest(state) {
    const savedValues = form.selectValues(state);
    const changes = listRemoteChanges(baseValues, savedValues, [values]);
    const contestedChanges = changes.filter(change => change.isContested);
    context.journal.replacements.push(...contestedChanges.map(form.readChange));
    values = adoptRemoteChanges(values, changes);
    baseValues = savedValues;
    return form.createRequest(values, state);
  }
  return saveConfiguration(context, createRequest, entries);
}

function saveGuide(context, editGuide, entries) {
  const {eventId} = context;
  const createRequest = state =>
    createGuideRequest(eventId, editGuide(selectEventQuestions(state, eventId)));
  return saveConfiguration(context, createRequest, entries);
}

function editGuide(context) {
  const {device, journal, eventId, choose} = context;
  const question = choose([null, ...selectEventQuestions(device.getState(), eventId)]);
  if (question) {
    journal.replacements.push({field: 'question', value: question.text});
    return saveGuide(context, questions => removeQuestion(questions, question.id));
  }
  const text = `Question ${journal.createNumber()}`;
  const values = {id: randomUUID(), text, type: 'text', options: [], required: false};
  const addQuestion = questions => upsertQuestion(questions, {...values, condition: null});
  return saveGuide(context, addQuestion, [{field: 'question', value: text}]);
}

/** Renames one criterion, or adds one. */
function editCriteria(context) {
  const {device, journal, choose} = context;
  const {criteria} = CRITERIA_FORM.selectValues(device.getState());
  const {id, name: displayedName} = choose([{id: randomUUID()}, ...criteria]);
  const name = `Criterion ${journal.createNumber()}`;
  journal.replacements.push({field: 'criterion', value: displayedName});
  const changedCriteria = [...criteria.filter(other => other.id !== id), {id, name, weight: 1}];
  const entries = [{field: 'criterion', value: name}];
  return saveForm(context, CRITERIA_FORM, {criteria: changedCriteria}, entries);
}

function editEvent(context) {
  const {device, journal, choose} = context;
  const event = selectCurrentEvent(device.getState());
  const number = journal.createNumber();
  const {field, value} = choose([
    {field: 'name', value: `Event ${number}`},
    {field: 'endDate', value: addDays(event.startDate, number)},
  ]);
  journal.replacements.push({field, value: event[field]});
  return saveForm(context, EVENT_FORM, {[field]: value}, [{field, value}]);
}

/** Lets all admins make `edit` at the same time, each on the snapshot of their own device. */
function createConcurrentAction(edit) {
  return {
    weight: 1,
    run(context) {
      const adminDevices = context.devices.filter(device => device.actor.isAdmin);
      return Promise.all(adminDevices.map(device => edit({...context, device})));
    },
  };
}

export const CONFIGURATION_ACTIONS = {
  editGuide: createConcurrentAction(editGuide),
  editCriteria: createConcurrentAction(editCriteria),
  editEvent: createConcurrentAction(editEvent),
};
