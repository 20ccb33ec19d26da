import {randomUUID} from 'node:crypto';
import {addDays, getFollowUp, listEarlierValues, MAX_STARS, NO_FOLLOW_UP} from '@fairjot/domain';
import {getBadgeCode} from '../attendeeList.mjs';
import {
  formatFollowUp,
  listCurrentValues,
  readEarlierValue,
  readFields,
  TEXT_FIELDS,
} from '../oracle/readItems';
import {listLeads, listRecordTargets} from './targets';

const QUESTION = {questionId: randomUUID(), questionText: 'Topic?', questionType: 'text'};
const CRITERION = {criterionId: randomUUID(), criterionName: 'Fit'};

const createUpdate = fields => ({op: 'lead.update', payload: {fields}});

/** Saves `change`, which replaces the displayed value of `field`. A falsy `value` clears it. */
async function saveField({lead, journal, saveForm}, field, value, change) {
  await saveForm([{...change, leadId: lead.id, version: lead.version}]);
  journal.replacements.push({leadId: lead.id, field, value: readFields(lead)[field]});
  if (value) {
    journal.entries.push({leadId: lead.id, field, value});
  }
}

export function editText(context) {
  const field = context.choose(TEXT_FIELDS);
  const value = `Typed ${context.journal.createNumber()}`;
  return saveField(context, field, value, createUpdate({[field]: value}));
}

const VALUE_CREATORS = {
  salutation: ({choose}) => choose(['ms', 'mr', '']),
  language: ({choose}) => choose(['en', 'de', '']),
  academicTitle: ({journal}) => `Dr. ${journal.createNumber()}`,
  email: ({journal}) => `person${journal.createNumber()}@visitor.example`,
  phone: ({journal}) => `202-555-0142 x${journal.createNumber()}`,
  profileUrl: ({journal}) => `https://profile.example/${journal.createNumber()}`,
};

function editPersonField(context) {
  const field = context.choose(Object.keys(VALUE_CREATORS));
  const value = VALUE_CREATORS[field](context);
  return saveField(context, field, value, createUpdate({[field]: value}));
}

function editBadgeCode(context) {
  const badgeCode = getBadgeCode(context.journal.createNumber());
  return saveField(context, 'badgeCode', badgeCode, createUpdate({badgeCode}));
}

function saveAnswer(context, value) {
  return saveField(context, 'answers', value, {op: 'answer.set', payload: {...QUESTION, value}});
}

function saveFollowUp(context, fields) {
  return saveField(context, 'followUp', formatFollowUp(fields), createUpdate(fields));
}

/** Returns the change that marks the displayed values as reviewed. */
export function recordReview({lead, journal}) {
  journal.confirmations.push(...listCurrentValues(lead));
  return {...createUpdate({isReviewed: true}), leadId: lead.id, version: lead.version};
}

function resolveEarlierValue({lead, record, saveForm}, resolution) {
  const payload = {earlierValueId: record.id, shownValue: record.value, resolution};
  return saveForm([{op: 'earlierValue.resolve', leadId: lead.id, version: lead.version, payload}]);
}

export const FIELD_ACTIONS = {
  editText: {weight: 8, listTargets: listLeads(), run: editText},
  editPersonField: {weight: 5, listTargets: listLeads(), run: editPersonField},
  editBadgeCode: {weight: 3, listTargets: listLeads(), run: editBadgeCode},
  clearTitle: {
    weight: 1,
    listTargets: listLeads(lead => lead.title),
    run: context => saveField(context, 'title', '', createUpdate({title: ''})),
  },
  setAnswer: {
    weight: 2,
    listTargets: listLeads(),
    run: context => saveAnswer(context, `Answer ${context.journal.createNumber()}`),
  },
  clearAnswer: {
    weight: 1,
    listTargets: listLeads(lead => lead.answers.length > 0),
    run: context => saveAnswer(context, null),
  },
  setRating: {
    weight: 1,
    listTargets: listLeads(),
    run(context) {
      const stars = 1 + (context.journal.createNumber() % MAX_STARS);
      const change = {op: 'rating.set', payload: {...CRITERION, stars}};
      return saveField(context, 'ratings', stars, change);
    },
  },
  toggleFavorite: {
    weight: 1,
    listTargets: listLeads(),
    run(context) {
      const favorite = !context.lead.favorite;
      return saveField(context, 'favorite', favorite, createUpdate({favorite}));
    },
  },
  setFollowUp: {
    weight: 4,
    listTargets: listLeads(),
    run(context) {
      const number = context.journal.createNumber();
      return saveFollowUp(context, {
        nextStep: `Step ${number}`,
        // An assignee's device would pull the events of all earlier seeds.
        assigneeId: null,
        dueDate: addDays('2027-05-01', number),
        isFollowUpDone: false,
      });
    },
  },
  toggleFollowUpDone: {
    weight: 3,
    listTargets: listLeads(getFollowUp),
    run(context) {
      const followUp = getFollowUp(context.lead);
      return saveFollowUp(context, {...followUp, isFollowUpDone: !followUp.isFollowUpDone});
    },
  },
  removeFollowUp: {
    weight: 1,
    listTargets: listLeads(getFollowUp),
    run: context => saveFollowUp(context, NO_FOLLOW_UP),
  },
  reviewLead: {
    weight: 2,
    listTargets: listLeads(lead => !lead.isReviewed),
    run: context => context.saveForm([recordReview(context)]),
  },
  // A restore is no knowing replacement: the value that it displaces must stay restorable.
  restoreEarlierValue: {
    weight: 4,
    listTargets: listRecordTargets(listEarlierValues),
    run(context) {
      context.journal.confirmations.push(readEarlierValue(context.record));
      return resolveEarlierValue(context, 'restore');
    },
  },
  keepCurrentValue: {
    weight: 2,
    listTargets: listRecordTargets(lead => listEarlierValues(lead).filter(({isOpen}) => isOpen)),
    run: context => resolveEarlierValue(context, 'keep'),
  },
};
