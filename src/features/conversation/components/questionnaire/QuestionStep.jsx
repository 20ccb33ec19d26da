import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CharacterCounter} from '../../../../components';
import {Badge, Banner, FieldError, Row, Text, TextField} from '../../../../design-system';
import {History} from '../../../../design-system/icons';
import {formatAnswerValue} from '../../answers';
import ChoiceInput from './ChoiceInput';
import ScaleInput from './ScaleInput';

const MAX_TITLE_LENGTH = 70;

/** `onChange` receives the typed text, or a choice's value, which is null when it is cleared. */
export default function QuestionStep({
  question,
  positionText,
  answer,
  draftInput,
  isMissing,
  isTooLong,
  onChange,
}) {
  const {t} = useTranslation('conversation');
  const hasSameType = answer?.questionType === question.type;
  const value = hasSameType ? answer.value : null;
  const isQuestionEdited = answer && !(hasSameType && answer.questionText === question.text);
  const isText = question.type === 'text';

  function renderInput() {
    if (!isText) {
      const Input = question.type === 'scale' ? ScaleInput : ChoiceInput;
      return <Input question={question} value={value} onChange={onChange} />;
    }
    const text = draftInput ?? value ?? '';
    return (
      <>
        <TextField
          multiline
          isLabelHidden
          label={question.text}
          placeholder={t('questionnaire.textPlaceholder')}
          value={text}
          error={isTooLong ? t('errors:TOO_LONG') : undefined}
          onChangeText={onChange}
        />
        <CharacterCounter text={text} maxLength={LIMITS.answerLength} />
      </>
    );
  }

  return (
    <>
      <Row style={styles.meta}>
        <Text aria-live="polite" variant="label" color="textSecondary">
          {positionText}
        </Text>
        {question.required && (
          <Badge tone={isMissing ? 'danger' : 'primary'} label={t('required')} />
        )}
      </Row>
      <Text role="heading" variant={question.text.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
        {question.text}
      </Text>
      {isMissing && (
        <FieldError
          message={t(isText ? 'questionnaire.missingText' : 'questionnaire.missingChoice')}
        />
      )}
      {isQuestionEdited && (
        <Banner
          tone="neutral"
          icon={History}
          message={t('questionnaire.earlierAnswer', {
            question: answer.questionText,
            answer: formatAnswerValue(answer.value, t),
          })}
        />
      )}
      {renderInput()}
    </>
  );
}

const styles = StyleSheet.create({
  meta: {minHeight: 22, justifyContent: 'space-between'},
});
