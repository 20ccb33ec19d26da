import {createAnswerPayload} from './answers.js';
import {createLeadFilter, FORMER_MEMBERS} from './leadFilter.js';
import {buildLead, COLLEAGUE, OWNER} from './testing/factories.js';

const [yes, no] = [true, false].map(value => ({id: value, label: value}));
const project = {id: 'project', text: 'Project?', type: 'yesno', required: true};
const urgency = {
  id: 'urgency',
  text: 'Urgency',
  type: 'scale',
  condition: {questionId: project.id, values: [true]},
};
const context = {
  memberId: OWNER.memberId,
  members: [
    {id: OWNER.memberId, active: true},
    {id: COLLEAGUE.memberId, active: false},
  ],
  questions: [project, urgency],
  criteria: [{id: 'budget', weight: 1}],
  timeZone: 'Europe/Berlin',
  today: '2027-04-20',
};

const createRating = stars => ({ratings: [{criterionId: 'budget', stars}]});
const createAnswers = (option, value = 3) => ({
  answers: [createAnswerPayload(project, [option]), createAnswerPayload(urgency, value)],
});
const createMail = overrides => ({
  sentMails: [
    {status: 'sent', sentBy: OWNER.memberId, sentAt: '2027-04-21T10:00:00Z', ...overrides},
  ],
});
const ofColleague = {ownerId: COLLEAGUE.memberId};
const completeReport = {...createRating(3), ...createAnswers(yes)};
const afterMidnight = {createdAt: '2027-04-19T22:10:00Z'};
const beforeMidnight = {createdAt: '2027-04-19T21:50:00Z'};

test.each([
  [{leadIds: ['listed']}, {id: 'listed'}, {}],
  [{mine: true}, {}, ofColleague],
  [{mine: true}, {...ofColleague, coCapturerIds: [OWNER.memberId]}, ofColleague],
  [{favorites: true}, {favorite: true}, {}],
  [{mine: true, favorites: true}, {favorite: true}, {favorite: true, ...ofColleague}],
  [{toReview: true}, {}, {isReviewed: true}],
  [{mailFailed: true}, createMail({status: 'failed'}), createMail()],
  [{minScore: 80}, createRating(4), createRating(3)],
  [{maxScore: 60}, createRating(3), createRating(4)],
  [{minScore: 0, maxScore: 24}, createRating(1), {}],
  [{unrated: true}, {}, createRating(1)],
  [{report: 'complete'}, completeReport, createRating(3)],
  [{report: 'incomplete'}, createAnswers(yes), completeReport],
  [{followUp: 'open'}, {dueDate: '2027-04-19'}, {nextStep: 'Call', isFollowUpDone: true}],
  [{followUp: 'overdue'}, {dueDate: '2027-04-19'}, {dueDate: '2027-04-20'}],
  [{followUp: 'missing'}, createRating(4), {...createRating(4), nextStep: 'Call'}],
  [{answer: {questionId: 'project', optionId: false}}, createAnswers(no), createAnswers(yes)],
  [{answer: {questionId: 'project'}}, createAnswers(no), {}],
  [{answer: {questionId: 'urgency', optionId: 5}}, createAnswers(yes, 5), createAnswers(yes, 4)],
  [{answer: {questionId: 'urgency', optionId: 5}}, createAnswers(yes, 5), createAnswers(no, 5)],
  [{memberId: OWNER.memberId}, {}, ofColleague],
  [{memberId: FORMER_MEMBERS}, ofColleague, {}],
  [{memberId: FORMER_MEMBERS}, {ownerId: 'deleted account'}, {}],
  [{fromDay: '2027-04-20'}, afterMidnight, beforeMidnight],
  [{toDay: '2027-04-19'}, beforeMidnight, afterMidnight],
  [{hour: 0}, afterMidnight, beforeMidnight],
  [{mailsSent: true}, createMail(), createMail({status: 'queued'})],
  [
    {mailsSent: true, memberId: OWNER.memberId},
    {...ofColleague, ...createMail()},
    createMail({sentBy: COLLEAGUE.memberId}),
  ],
  [
    {mailsSent: true, fromDay: '2027-04-21'},
    createMail(),
    createMail({sentAt: '2027-04-20T10:00:00Z'}),
  ],
])('%j keeps only the matching lead (case %#)', (filters, matchingValues, otherValues) => {
  const leads = [buildLead(matchingValues), buildLead(otherValues)];

  expect(leads.filter(createLeadFilter(filters, context))).toEqual([leads[0]]);
});

test('ignores a filter whose value is undefined', () => {
  expect(createLeadFilter({favorites: undefined}, context)(buildLead())).toBe(true);
});
