import {getDependents, removeQuestion} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, IconButton, useToast} from '../../../design-system';
import {Trash2} from '../../../design-system/icons';
import {RequestConfirmSheet} from '../../../forms';
import {selectEventQuestions, useSession} from '../../../sync';
import {createGuideRequest} from '../api';

export default function DeleteQuestionButton({eventId, questions, questionId, onDeleted}) {
  const {t} = useTranslation('guide');
  const session = useSession();
  const {showSuccess} = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const dependentCount = getDependents(questions, questionId).length;

  async function deleteQuestion() {
    await session.saveConfiguration(state =>
      createGuideRequest(eventId, removeQuestion(selectEventQuestions(state, eventId), questionId)),
    );
    showSuccess(t('question.deleted'));
    onDeleted();
  }

  return (
    <>
      <IconButton
        variant="danger"
        icon={Trash2}
        label={t('question.delete')}
        onPress={() => setIsOpen(true)}
      />
      <RequestConfirmSheet
        isDestructive
        isOpen={isOpen}
        title={t('question.deleteTitle')}
        message={t('question.deleteMessage')}
        confirmLabel={t('delete')}
        onConfirm={deleteQuestion}
        onClose={() => setIsOpen(false)}>
        {dependentCount > 0 && <Banner message={t('condition.lost', {count: dependentCount})} />}
      </RequestConfirmSheet>
    </>
  );
}
