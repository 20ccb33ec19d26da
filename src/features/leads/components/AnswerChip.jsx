import {getAnswerOptions, MAX_SCALE_VALUE} from '@fairjot/domain';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Chip, Row, Sheet, Text} from '../../../design-system';
import {useFieldFormatter} from '../../../hooks';
import {selectEventQuestions} from '../../../sync';

const SCALE_OPTIONS = Array.from({length: MAX_SCALE_VALUE}, (_, index) => ({
  id: index + 1,
  label: index + 1,
}));

const listOptions = question =>
  question.type === 'scale' ? SCALE_OPTIONS : getAnswerOptions(question);

function QuestionOptions({question, answer, onSelect}) {
  const {formatValue} = useFieldFormatter();
  return (
    <Row role="radiogroup" aria-label={question.text} isWrapping style={styles.options}>
      <Text variant="bodyStrong" style={styles.question}>
        {question.text}
      </Text>
      {listOptions(question).map(({id, label}) => (
        <Chip
          key={String(id)}
          role="radio"
          label={formatValue(label)}
          isSelected={answer?.questionId === question.id && answer.optionId === id}
          onPress={() => onSelect({questionId: question.id, optionId: id})}
        />
      ))}
    </Row>
  );
}

/** Filters by one option of one question. Text answers are left to the search. */
function AnswerChip({eventId, answer, onChange}) {
  const {t} = useTranslation('leads');
  const {formatValue} = useFieldFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const questions = useSelector(state => selectEventQuestions(state, eventId)).filter(
    ({type}) => type !== 'text',
  );

  // An admin can remove the question or the option while the filter is applied.
  function getLabel() {
    const question = questions.find(({id}) => id === answer?.questionId);
    const option = question && listOptions(question).find(({id}) => id === answer.optionId);
    return option ? t('filters.answerIs', {text: formatValue(option.label)}) : t('filters.answer');
  }

  function selectAnswer(newAnswer) {
    setIsSheetOpen(false);
    onChange('answer', newAnswer);
  }

  if (questions.length === 0 && !answer) {
    return null;
  }
  return (
    <>
      <Chip
        hasChevron
        label={getLabel()}
        isSelected={answer !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('filters.answerTitle')}
        onClose={() => setIsSheetOpen(false)}>
        {answer && (
          <Button
            size="small"
            variant="secondary"
            label={t('filters.anyAnswer')}
            onPress={() => selectAnswer(undefined)}
          />
        )}
        {questions.map(question => (
          <QuestionOptions
            key={question.id}
            question={question}
            answer={answer}
            onSelect={selectAnswer}
          />
        ))}
      </Sheet>
    </>
  );
}

export default memo(AnswerChip);

const styles = StyleSheet.create({options: {rowGap: 0}, question: {width: '100%'}});
