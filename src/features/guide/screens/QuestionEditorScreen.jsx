import {CHOICE_QUESTION_TYPES, QUESTION_TYPES} from '@fairjot/domain';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {
  Banner,
  FormTextField,
  Header,
  ListGroup,
  Screen,
  SelectField,
  SwitchRow,
  useToast,
  useUnsavedChangesGuard,
} from '../../../design-system';
import {SaveFooter, useRequestForm} from '../../../forms';
import {selectEventQuestions, useSession} from '../../../sync';
import {saveGuide} from '../api';
import ConditionFields from '../components/ConditionFields';
import DeleteQuestionButton from '../components/DeleteQuestionButton';
import OptionFields from '../components/OptionFields';
import {getConditionSources, getDependents} from '../guideEdits';
import {applyFormValues, createFormValues, questionSchema} from '../questionForm';
import {QUESTION_TYPE_ICONS} from '../questionTypeIcons';

function LostConditionsWarning({control, questions, questionId}) {
  const {t} = useTranslation('guide');
  const newQuestions = applyFormValues(questions, questionId, useWatch({control}));
  const count =
    getDependents(questions, questionId).length - getDependents(newQuestions, questionId).length;
  return count > 0 ? <Banner message={t('condition.lost', {count})} /> : null;
}

export default function QuestionEditorScreen({navigation, route}) {
  const {t} = useTranslation('guide');
  const session = useSession();
  const {showSuccess} = useToast();
  const {eventId, questionId: editedId} = route.params;
  // A new question keeps one id, so that repeating a request cannot add it twice.
  const [questionId] = useState(() => editedId ?? createUuid());
  const questions = useSelector(state => selectEventQuestions(state, eventId));
  const form = useRequestForm({
    schema: questionSchema,
    defaultValues: createFormValues(questions.find(({id}) => id === editedId)),
    onSubmit: saveQuestion,
  });
  const {control} = form;
  const {field: typeField} = useController({control, name: 'type'});
  const {field: requiredField} = useController({control, name: 'required'});
  const {guardSheet, allowLeave} = useUnsavedChangesGuard(form.isDirty);

  function closeScreen() {
    allowLeave();
    navigation.goBack();
  }

  async function saveQuestion(values) {
    await saveGuide(session, eventId, applyFormValues(questions, questionId, values));
    showSuccess(t('question.saved'));
    closeScreen();
  }

  const deleteButton = editedId && (
    <DeleteQuestionButton
      eventId={eventId}
      questions={questions}
      questionId={editedId}
      onDeleted={closeScreen}
    />
  );

  return (
    <Screen
      header={
        <Header
          leading="close"
          title={t(editedId ? 'question.editTitle' : 'question.newTitle')}
          actions={deleteButton}
        />
      }
      footer={<SaveFooter form={form} />}>
      <FormTextField
        control={control}
        name="text"
        label={t('question.text')}
        placeholder={t('question.textPlaceholder')}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        inputStyle={styles.questionText}
      />
      <SelectField
        label={t('question.type')}
        options={QUESTION_TYPES.map(type => ({
          value: type,
          label: t(`types.${type}`),
          icon: QUESTION_TYPE_ICONS[type],
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {CHOICE_QUESTION_TYPES.includes(typeField.value) && <OptionFields form={form} />}
      <LostConditionsWarning control={control} questions={questions} questionId={questionId} />
      <ListGroup>
        <SwitchRow
          label={t('required')}
          description={t('question.requiredHint')}
          value={requiredField.value}
          onChange={requiredField.onChange}
        />
      </ListGroup>
      <ConditionFields control={control} sources={getConditionSources(questions, questionId)} />
      {guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  questionText: {minHeight: 70},
});
