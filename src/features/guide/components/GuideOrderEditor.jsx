import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DiscardChangesSheet,
  Header,
  IconButton,
  ListGroup,
  Row,
  Screen,
  useBackHandler,
  useToast,
  useUnsavedChangesGuard,
} from '../../../design-system';
import {ArrowDown, ArrowUp} from '../../../design-system/icons';
import {SaveFooter} from '../../../forms';
import {orderQuestions, swapQuestions} from '../guideEdits';
import {useGuideRequest} from '../useGuideRequest';
import QuestionRow from './QuestionRow';

/** The draft holds only ids, so saving it keeps another admin's concurrent edits. */
export default function GuideOrderEditor({eventId, questions: savedQuestions, onClose}) {
  const {t} = useTranslation('guide');
  const {showInfo} = useToast();
  const {isSaving, submitGuide} = useGuideRequest(eventId);
  const [orderedIds, setOrderedIds] = useState([]);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const questions = orderQuestions(savedQuestions, orderedIds);
  const isDirty = questions.some(({id}, index) => id !== savedQuestions[index].id);
  const {guardSheet} = useUnsavedChangesGuard(isDirty);
  const requestClose = isDirty ? () => setIsDiscardOpen(true) : onClose;
  useBackHandler(true, requestClose);

  function swapWithNext(index) {
    const swappedQuestions = swapQuestions(questions, index);
    if (swappedQuestions) {
      setOrderedIds(swappedQuestions.map(({id}) => id));
    } else {
      showInfo(t('order.blocked'));
    }
  }

  async function saveOrder() {
    if (!isDirty || (await submitGuide(questions, t('order.saved')))) {
      onClose();
    }
  }

  const renderControls = ({text}, index) => (
    <Row gap="xs">
      <IconButton
        icon={ArrowUp}
        label={t('order.moveUp', {text})}
        haptic="selection"
        isDisabled={index === 0}
        onPress={() => swapWithNext(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('order.moveDown', {text})}
        haptic="selection"
        isDisabled={index === questions.length - 1}
        onPress={() => swapWithNext(index)}
      />
    </Row>
  );

  return (
    <Screen
      header={<Header leading="close" title={t('order.title')} onBack={requestClose} />}
      footer={
        <SaveFooter
          label={t('order.save')}
          form={{isSubmitting: isSaving, submitForm: saveOrder}}
        />
      }>
      <ListGroup>
        {questions.map((question, index) => (
          <QuestionRow
            key={question.id}
            question={question}
            questions={questions}
            controls={renderControls(question, index)}
          />
        ))}
      </ListGroup>
      <DiscardChangesSheet
        isOpen={isDiscardOpen}
        onConfirm={onClose}
        onClose={() => setIsDiscardOpen(false)}
      />
      {guardSheet}
    </Screen>
  );
}
