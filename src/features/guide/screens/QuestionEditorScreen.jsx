import {CHOICE_QUESTION_TYPES, QUESTION_TYPES} from '@fairjot/domain';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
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
import {SaveFooter} from '../../../forms';
import ConditionFields from '../components/ConditionFields';
import DeleteQuestionButton from '../components/DeleteQuestionButton';
import OptionFields from '../components/OptionFields';
import {createEmptyOptions} from '../questionForm';
import {QUESTION_TYPE_ICONS} from '../questionTypeIcons';
import {useQuestionForm} from '../useQuestionForm';

const countConditions = (questions, excludedId) =>
  questions.filter(({id, condition}) => condition && id !== excludedId).length;

function LostConditionsWarning({control, questions, savedId, previewGuide}) {
  const {t} = useTranslation('guide');
  const values = useWatch({control});
  const count =
    countConditions(questions, savedId) - countConditions(previewGuide(values), values.id);
  return count > 0 ? <Banner message={t('condition.lost', {count})} /> : null;
}

export default function QuestionEditorScreen({navigation, route}) {
  const {t} = useTranslation('guide');
  const {showSuccess} = useToast();
  const {eventId, questionId: editedId} = route.params;
  const {form, questions, savedId, conditionSources, previewGuide, rewordingSheet} =
    useQuestionForm({
      eventId,
      editedId,
      onSaved() {
        showSuccess(t('question.saved'));
        closeScreen();
      },
    });
  const {control} = form;
  const {field: typeField} = useController({control, name: 'type'});
  const {field: requiredField} = useController({control, name: 'required'});
  const {guardSheet, allowLeave} = useUnsavedChangesGuard(form.isDirty);

  function closeScreen() {
    allowLeave();
    navigation.goBack();
  }

  function changeType(type) {
    typeField.onChange(type);
    if (CHOICE_QUESTION_TYPES.includes(type) && form.getValues('options').length === 0) {
      form.setValue('options', createEmptyOptions());
    }
  }

  const isTypeChanged = form.initialValues && typeField.value !== form.initialValues.type;
  const deleteButton = editedId && (
    <DeleteQuestionButton
      eventId={eventId}
      questions={questions}
      questionId={savedId ?? editedId}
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
        onChange={changeType}
      />
      {isTypeChanged && <Banner tone="neutral" message={t('question.typeChanged')} />}
      {CHOICE_QUESTION_TYPES.includes(typeField.value) && <OptionFields form={form} />}
      <LostConditionsWarning
        control={control}
        questions={questions}
        savedId={savedId}
        previewGuide={previewGuide}
      />
      <ListGroup>
        <SwitchRow
          label={t('required')}
          description={t('question.requiredHint')}
          value={requiredField.value}
          onChange={requiredField.onChange}
        />
      </ListGroup>
      <ConditionFields control={control} sources={conditionSources} />
      {rewordingSheet}
      {guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  questionText: {minHeight: 70},
});
