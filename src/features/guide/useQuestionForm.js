import {
  assignQuestionIds,
  getConditionSources,
  listQuestionRewordings,
  upsertQuestion,
} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {useTeamForm} from '../../forms';
import {selectEventQuestions} from '../../sync';
import {createGuideRequest, getQuestionValues} from './api';
import {formatCondition} from './formatCondition';
import {convertToQuestion, createEmptyQuestion, createQuestionSchema} from './questionForm';
import {useRewordingSheet} from './useRewordingSheet';

/** Remembers which id has replaced which, for a save that fails or whose response is lost. */
function createIdHistory() {
  const currentIds = new Map();
  return {
    getCurrentId: id => currentIds.get(id) ?? id,
    recordReplacement(oldId, newId) {
      for (const [id, currentId] of currentIds) {
        currentIds.set(id, currentId === oldId ? newId : currentId);
      }
      currentIds.set(oldId, newId).set(newId, newId);
    },
  };
}

/** `editedId` is undefined for a new question. */
export function useQuestionForm({eventId, editedId, onSaved}) {
  const {t} = useTranslation('guide');
  const questions = useSelector(state => selectEventQuestions(state, eventId));
  // A new question keeps one id, so that repeating a request cannot add it twice.
  const [defaultValues] = useState(createEmptyQuestion);
  const [{getCurrentId, recordReplacement}] = useState(createIdHistory);
  const {askForNewMeanings, rewordingSheet} = useRewordingSheet();
  const findQuestion = guide =>
    guide.find(({id}) => getCurrentId(id) === getCurrentId(editedId ?? defaultValues.id));
  const savedId = findQuestion(questions)?.id;
  const conditionSources = getConditionSources(questions, savedId);

  async function prepareValues(values, savedQuestion) {
    const question = convertToQuestion(values);
    if (!savedQuestion) {
      return question;
    }
    const newMeaningIds = await askForNewMeanings(listQuestionRewordings(savedQuestion, question));
    if (!newMeaningIds) {
      return null;
    }
    const newQuestion = assignQuestionIds(savedQuestion, question, newMeaningIds, createUuid);
    recordReplacement(question.id, newQuestion.id);
    question.options.forEach(({id}, index) => recordReplacement(id, newQuestion.options[index].id));
    return newQuestion;
  }

  function describeValue(field, value) {
    const describers = {
      text: () => [t('question.text'), value],
      options: () => [
        t('question.options'),
        [value]
          .flat()
          .map(({label}) => label)
          .join(', '),
      ],
      required: () => [t('required'), t(value ? 'yes' : 'no')],
      condition: () => [t('condition.label'), formatCondition(value, questions, t)],
    };
    const [label, text] = describers[field]();
    return {label, text};
  }

  const form = useTeamForm({
    schema: createQuestionSchema(conditionSources),
    defaultValues,
    selectValues(state) {
      const question = findQuestion(selectEventQuestions(state, eventId));
      return question ? getQuestionValues(question) : null;
    },
    describeValue,
    prepareValues,
    createRequest: (question, _, state) =>
      createGuideRequest(
        eventId,
        upsertQuestion(selectEventQuestions(state, eventId), question, getCurrentId),
      ),
    onSaved,
  });

  const previewGuide = values => upsertQuestion(questions, convertToQuestion(values), getCurrentId);
  return {form, questions, savedId, conditionSources, previewGuide, rewordingSheet};
}
