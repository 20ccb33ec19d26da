import {createAnswerPayload, getAnswerOptions, readAnswers} from '@fairjot/domain';
import {randomUUID} from 'node:crypto';
import {getRelativeDate} from '../stack/createTeam.mjs';

const NOTES = [
  'Plans to automate palletizing on two lines next spring. Needs 12 cycles a minute.',
  'Has a competing offer, but is unhappy with its service times.',
  'Liked the gripper demo. Wants to bring the maintenance lead tomorrow.',
  'Budget is approved for this year. Purchasing needs three quotes.',
  'Asked about cleanroom certification and washdown options.',
];
const TEXT_ANSWERS = ['Short changeover times', 'Service within 24 hours', 'Payback in two years'];
const NEXT_STEPS = [
  'Send a quote for two palletizing cells',
  'Arrange a site visit',
  'Call about the pilot project',
  'Send the cleanroom certificate',
  'Book an online demo with the engineering team',
];
// Stars by criterion, from a strong lead to a weak one. An empty row leaves the lead unrated.
const STAR_ROWS = [[5, 5, 4], [4, 3, 4], [5, 4, 3], [3, 2, 3], [4, 4, 5], [], [2, 1, 2]];

function getCyclicItem(items, index) {
  return items[index % items.length];
}

function getAnswerInput(question, index) {
  const options = getAnswerOptions(question);
  const inputsByType = {
    single: () => [getCyclicItem(options, getCyclicItem([0, 0, 1, 0, 2], index))],
    multi: () => [getCyclicItem(options, index), getCyclicItem(options, index + 2)],
    yesno: () => [getCyclicItem(options, getCyclicItem([0, 0, 1], index))],
    scale: () => 5 - (index % 4),
    text: () => getCyclicItem(TEXT_ANSWERS, index),
  };
  return inputsByType[question.type]();
}

function createAnswers(questions, index) {
  const answers = questions.map(question =>
    createAnswerPayload(question, getAnswerInput(question, index)),
  );
  const visibleIds = readAnswers(answers, questions).visibleQuestions.map(({id}) => id);
  return answers.filter(answer => visibleIds.includes(answer.questionId));
}

function createRatings(criteria, index) {
  return getCyclicItem(STAR_ROWS, index).map((stars, criterionIndex) => ({
    criterionId: criteria[criterionIndex].id,
    criterionName: criteria[criterionIndex].name,
    stars,
  }));
}

function createFollowUp(assigneeId, index) {
  return {
    nextStep: getCyclicItem(NEXT_STEPS, index),
    assigneeId,
    dueDate: getRelativeDate(getCyclicItem([0, 3, -1, 7, 1, 14, -1], index)),
    isFollowUpDone: index % 7 === 6,
  };
}

/** Returns the `[op, payload]` pairs that record the conversation with the contact at `index`. */
export function createConversation({questions, criteria}, owner, index) {
  const answers = index % 6 === 5 ? [] : createAnswers(questions, index);
  const notes = index % 2 === 0 ? [{noteId: randomUUID(), text: getCyclicItem(NOTES, index)}] : [];
  const followUps = index % 3 === 0 ? [{fields: createFollowUp(owner.id, index)}] : [];
  return [
    ...answers.map(payload => ['answer.set', payload]),
    ...createRatings(criteria, index).map(payload => ['rating.set', payload]),
    ...notes.map(payload => ['note.add', payload]),
    ...followUps.map(payload => ['lead.update', payload]),
  ];
}
