import {LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ListGroup,
  Screen,
  SectionHeader,
  SelectField,
  SkeletonList,
  Text,
} from '../../../design-system';
import {ClipboardList, CloudOff, Eye, Plus} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentEventId, selectEvents, selectIsOnline, useEventGuide} from '../../../sync';
import CopyGuideButton from '../components/CopyGuideButton';
import GuideOrderEditor from '../components/GuideOrderEditor';
import QuestionRow from '../components/QuestionRow';

export default function GuideEditorScreen({navigation, route}) {
  const {t} = useTranslation('guide');
  const getErrorMessage = useErrorMessage();
  const events = useSelector(selectEvents);
  const isOnline = useSelector(selectIsOnline);
  const currentEventId = useSelector(selectCurrentEventId);
  const [eventId, setEventId] = useState(route.params?.eventId ?? currentEventId);
  const [isReordering, setIsReordering] = useState(false);
  const {questions, isMissing, error, retryLoading} = useEventGuide(eventId);
  const isEmpty = questions.length === 0;
  const isFull = questions.length >= LIMITS.questionsPerEvent;
  const openQuestion = questionId =>
    navigation.navigate(ROUTES.QUESTION_EDITOR, {eventId, questionId});

  if (isReordering) {
    return (
      <GuideOrderEditor
        eventId={eventId}
        questions={questions}
        onClose={() => setIsReordering(false)}
      />
    );
  }

  const previewButton = !isEmpty && (
    <IconButton
      icon={Eye}
      label={t('preview.title')}
      onPress={() => navigation.navigate(ROUTES.GUIDE_PREVIEW, {eventId})}
    />
  );
  const footer = (
    <>
      {isFull && <Banner message={t('guide.full', {limit: LIMITS.questionsPerEvent})} />}
      <Button
        icon={Plus}
        label={t('guide.add')}
        isDisabled={isFull || isMissing}
        onPress={() => openQuestion()}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('guide.title')} actions={previewButton} />} footer={footer}>
      {!isOnline && <Banner icon={CloudOff} message={t('guide.offline')} />}
      <SelectField
        label={t('guide.event')}
        options={events.map(({id, name}) => ({value: id, label: name}))}
        value={eventId}
        onChange={setEventId}
      />
      {isMissing &&
        (error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={retryLoading} />
        ) : (
          <SkeletonList />
        ))}
      {isEmpty && !isMissing && (
        <EmptyState
          icon={ClipboardList}
          title={t('guide.emptyTitle')}
          message={t('guide.emptyMessage')}
        />
      )}
      {!isEmpty && (
        <>
          <SectionHeader
            title={t('guide.questionCount', {count: questions.length})}
            actionLabel={questions.length > 1 && t('order.title')}
            onAction={() => setIsReordering(true)}
          />
          <ListGroup>
            {questions.map(question => (
              <QuestionRow
                key={question.id}
                question={question}
                questions={questions}
                onPress={() => openQuestion(question.id)}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="textSecondary">
            {t('guide.answersStay')}
          </Text>
        </>
      )}
      {!isMissing && <CopyGuideButton eventId={eventId} questions={questions} />}
    </Screen>
  );
}
