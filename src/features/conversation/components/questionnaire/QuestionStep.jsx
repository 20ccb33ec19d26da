import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CharacterCounter} from '../../../../components';
import {Badge, FieldError, Row, Text, TextField} from '../../../../design-system';
import ChoiceInput from './ChoiceInput';
import ScaleInput from './ScaleInput';

const MAX_TITLE_LENGTH = 70;

/** `onChange` receives the typed text, a scale value or the selected options, or null when cleared. */
export default function QuestionStep({
  question,
  positionText,
  reading,
  draftInput,
  isMissing,
  isTooLong,
  onChange,
}) {
  const {t} = useTranslation('conversation');
  const value = reading?.value ?? null;
  const isText = question.type === 'text';

  function renderInput() {
    if (question.type === 'scale') {
      return <ScaleInput question={question} value={value} onChange={onChange} />;
    }
    if (!isText) {
      return (
        <ChoiceInput
          question={question}
          selectedOptions={reading?.options ?? []}
          onChange={onChange}
        />
      );
    }
    const text = draftInput ?? value ?? '';
    return (
      <>
        <TextField
          multiline
          autoFocus={value === null}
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
          <Badge tone={isMissing ? 'danger' : 'neutral'} label={t('required')} />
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
      {renderInput()}
    </>
  );
}

const styles = StyleSheet.create({
  meta: {minHeight: 22, justifyContent: 'space-between'},
});
