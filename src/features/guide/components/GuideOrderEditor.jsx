import {orderQuestions, swapQuestions} from '@fairjot/domain';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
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
import {SaveFooter, useTeamForm} from '../../../forms';
import {selectEventQuestions} from '../../../sync';
import {createGuideRequest} from '../api';
import QuestionRow from './QuestionRow';

const schema = object();
const listIds = questions => questions.map(({id}) => id);

/** The draft holds only ids, so saving it keeps another admin's concurrent edits. */
export default function GuideOrderEditor({eventId, questions: savedQuestions, onClose}) {
  const {t} = useTranslation('guide');
  const {showInfo, showSuccess} = useToast();
  const [initialQuestions] = useState(savedQuestions);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const form = useTeamForm({
    schema,
    // A question that is added or deleted meanwhile leaves the order of these as it is.
    selectValues: state => ({
      order: listIds(
        orderQuestions(initialQuestions, listIds(selectEventQuestions(state, eventId))),
      ),
    }),
    describeValue: (_, ids) => ({
      label: t('order.label'),
      text: orderQuestions(savedQuestions, ids)
        .map(({text}, index) => `${index + 1}. ${text}`)
        .join('\n'),
    }),
    createRequest: ({order}, _, state) =>
      createGuideRequest(eventId, orderQuestions(selectEventQuestions(state, eventId), order)),
    onSaved() {
      showSuccess(t('order.saved'));
      onClose();
    },
  });
  const {field: orderField} = useController({control: form.control, name: 'order'});
  const questions = orderQuestions(savedQuestions, orderField.value);
  const {isDirty} = form;
  const {guardSheet} = useUnsavedChangesGuard(isDirty);
  const requestClose = isDirty ? () => setIsDiscardOpen(true) : onClose;
  useBackHandler(true, requestClose);

  function swapWithNext(index) {
    const swappedQuestions = swapQuestions(questions, index);
    if (swappedQuestions) {
      orderField.onChange(listIds(swappedQuestions));
    } else {
      showInfo(t('order.blocked'));
    }
  }

  const renderControls = ({text}, index) => (
    <Row gap="xs">
      <IconButton
        isRepeatable
        icon={ArrowUp}
        label={t('order.moveUp', {text})}
        haptic="selection"
        isDisabled={index === 0}
        onPress={() => swapWithNext(index - 1)}
      />
      <IconButton
        isRepeatable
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
      footer={<SaveFooter label={t('order.save')} form={form} />}>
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
