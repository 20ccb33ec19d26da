// An admin who edits a guide with the editor's own functions, and members who answer it on devices
// that can hold an outdated copy. Beside the leads, it records what each answer may be shown as.
import {randomUUID} from 'node:crypto';
import * as domain from '@fairjot/domain';
import {buildLead, CAPTURED_AT, MEMBER} from './reportFactories.js';

const LEAD_COUNT = 2;
const CONTEXT = {
  memberId: MEMBER.id,
  isAdmin: false,
  deviceId: randomUUID(),
  timestamp: CAPTURED_AT,
};

const pickItem = (items, number) => items[number % items.length];

export function createSimulation() {
  const state = {
    guide: [],
    offlineGuide: [],
    leads: Array.from({length: LEAD_COUNT}, () => buildLead()),
    // Every wording is unique, so these two need no ids. They are independent of the code under test.
    corrections: new Map(),
    shownAnswers: Array.from({length: LEAD_COUNT}, () => new Map()),
  };
  let wordingCount = 0;
  const createWording = prefix => `${prefix}${++wordingCount}`;
  const createOptions = type =>
    domain.CHOICE_QUESTION_TYPES.includes(type)
      ? [0, 1].map(() => ({id: domain.createOptionId(randomUUID), label: createWording('O')}))
      : [];

  function createCondition(questionId, number) {
    const source = pickItem([null, ...domain.getConditionSources(state.guide, questionId)], number);
    return source && {questionId: source.id, values: [domain.getAnswerOptions(source)[0].id]};
  }

  function saveQuestion(saved, changes, isCorrection) {
    const edited = {...saved, ...changes};
    const rewordings = domain.listQuestionRewordings(saved, edited);
    if (isCorrection) {
      rewordings.forEach(({before, after}) => state.corrections.set(before, after));
    }
    const newMeaningIds = isCorrection ? [] : rewordings.map(({id}) => id);
    const question = domain.assignQuestionIds(saved, edited, newMeaningIds, randomUUID);
    const newIds = new Map(edited.options.map(({id}, index) => [id, question.options[index].id]));
    newIds.set(saved.id, question.id);
    state.guide = domain.upsertQuestion(state.guide, question, id => newIds.get(id) ?? id);
  }

  function createInput(question, number) {
    const options = domain.getAnswerOptions(question);
    if (number % 7 === 6) {
      return null;
    }
    if (options.length === 0) {
      return question.type === 'text' ? createWording('T') : 1 + (number % domain.MAX_SCALE_VALUE);
    }
    return question.type === 'multi' && number % 3 === 0 ? options : [pickItem(options, number)];
  }

  function answerQuestions(guide, leadIndex, numbers) {
    guide.forEach((question, index) => {
      const lead = state.leads[leadIndex];
      const number = pickItem(numbers, index);
      const {visibleQuestions} = domain.readAnswers(lead.answers, guide);
      if (!visibleQuestions.includes(question) || number % 4 === 3) {
        return;
      }
      const payload = domain.createAnswerPayload(question, createInput(question, number));
      const envelope = {id: randomUUID(), leadId: lead.id, version: 0, createdAt: CAPTURED_AT};
      const operation = {...envelope, op: 'answer.set', payload};
      domain.validateOperation(operation);
      state.leads[leadIndex] = domain.applyOperation(lead, operation, CONTEXT);
      state.shownAnswers[leadIndex].set(question.id, {text: question.text, value: payload.value});
    });
  }

  const editQuestion =
    createChanges =>
    ([index, number, choice]) => {
      const saved = pickItem(state.guide, index);
      if (saved) {
        saveQuestion(saved, createChanges(saved, number), choice % 2 === 0);
      }
    };

  const actions = {
    addQuestion([typeIndex, sourceIndex]) {
      const [id, type] = [randomUUID(), pickItem(domain.QUESTION_TYPES, typeIndex)];
      const question = {id, text: createWording('Q'), type, options: createOptions(type)};
      const condition = createCondition(id, sourceIndex);
      state.guide = domain.upsertQuestion(state.guide, {...question, required: false, condition});
    },
    rewordQuestion: editQuestion(() => ({text: createWording('Q')})),
    rewordOption: editQuestion(({options}, number) => ({
      options: options.map(option =>
        option === pickItem(options, number) ? {...option, label: createWording('O')} : option,
      ),
    })),
    removeOption: editQuestion(({options}) => ({options: options.slice(-1)})),
    changeType: editQuestion((_, number) => {
      const type = pickItem(domain.QUESTION_TYPES, number);
      return {text: createWording('Q'), type, options: createOptions(type)};
    }),
    changeCondition: editQuestion(({id}, number) => ({condition: createCondition(id, number)})),
    deleteQuestion([index]) {
      state.guide = domain.removeQuestion(state.guide, pickItem(state.guide, index)?.id ?? null);
    },
    copySameGuide() {
      const otherGuide = domain.copyQuestions(state.guide, [], randomUUID);
      state.guide = domain.copyQuestions(otherGuide, state.guide, randomUUID);
    },
    goOffline() {
      state.offlineGuide = state.guide;
    },
    answerOnline: ([index, ...numbers]) =>
      answerQuestions(state.guide, index % LEAD_COUNT, numbers),
    answerOffline: ([index, ...numbers]) =>
      answerQuestions(state.offlineGuide, index % LEAD_COUNT, numbers),
  };
  return {state, actions};
}
