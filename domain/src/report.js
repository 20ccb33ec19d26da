import {readConsent} from './consent.js';
import {hasFollowUp} from './followUps.js';
import {listMissingQuestions, readAnswer, readAnswers} from './readAnswers.js';
import {calculateScore, isRated} from './score.js';

/** The stages of a visit report, in the order of the guided flow. */
export const REPORT_STAGES = Object.freeze([
  'questions',
  'rating',
  'nextStep',
  'consent',
  'material',
]);
/** The stages that depend on the visitor's wishes. An admin can disable them. */
export const OPTIONAL_REPORT_STAGES = Object.freeze(['nextStep', 'consent', 'material']);

function areQuestionsDone({answers}, questions) {
  const isCounted = ({questionId}) =>
    readAnswer(answers, questions, questionId).status !== 'withdrawn';
  return listMissingQuestions(answers, questions).length === 0 && answers.some(isCounted);
}

function readQuestionsStage(lead, {questions}) {
  const {readings, visibleQuestions, missingQuestions} = readAnswers(lead.answers, questions);
  return {
    isDone: areQuestionsDone(lead, questions),
    answerCount: readings.filter(({status}) => status === 'current').length,
    questionCount: visibleQuestions.length,
    missingCount: missingQuestions.length,
  };
}

function readRatingStage({ratings}, {criteria}) {
  return {isDone: isRated(ratings, criteria), score: calculateScore(ratings, criteria)};
}

function readConsentStage(lead, {getOptOutTime}) {
  const {status} = readConsent(lead, getOptOutTime);
  return {isDone: status !== 'none', status};
}

/** A lead without an address stays open, since recognition or a member can still add one. */
function readMaterialStage(lead, {getOptOutTime}) {
  const lastMail = lead.sentMails.filter(({status}) => status !== 'cancelled').at(-1);
  if (lastMail && lastMail.status !== 'failed') {
    return {isDone: true, status: lastMail.status === 'sent' ? 'sent' : 'queued'};
  }
  if (!lead.email) {
    return {isDone: false, status: 'noAddress'};
  }
  if (getOptOutTime(lead.email)) {
    return {isDone: true, status: 'optedOut'};
  }
  return {isDone: false, status: lastMail ? 'failed' : 'none'};
}

const STAGE_READERS = {
  questions: readQuestionsStage,
  rating: readRatingStage,
  nextStep: lead => ({isDone: hasFollowUp(lead)}),
  consent: readConsentStage,
  material: readMaterialStage,
};

function isStageUsed(name, {questions, criteria, templates, materials, disabledStages = []}) {
  const isConfigured = {
    questions: questions.length > 0,
    rating: criteria.length > 0,
    material: templates.length > 0 && materials.length > 0,
  };
  return (isConfigured[name] ?? true) && !disabledStages.includes(name);
}

/**
 * Returns `{name, isDone, ...details}` for each stage that the team uses. Without a checklist, a
 * report is only the questionnaire.
 * @param setup `{hasChecklist, questions, criteria, templates, materials, disabledStages,
 *   getOptOutTime}`, where `questions` is the ordered guide of the lead's event
 */
export function readReportStages(lead, setup) {
  const names = setup.hasChecklist ? REPORT_STAGES : ['questions'];
  return names
    .filter(name => isStageUsed(name, setup))
    .map(name => ({name, ...STAGE_READERS[name](lead, setup)}));
}

/**
 * A report is complete once its questions and its rating are done, as far as the team has any. The
 * optional stages do not count: a visitor may want no follow-up, signature or mail.
 */
export function isReportComplete(lead, {questions, criteria}) {
  return (
    (criteria.length === 0 || isRated(lead.ratings, criteria)) &&
    (questions.length === 0 || areQuestionsDone(lead, questions))
  );
}
