import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, ConfirmSheet, IconButton} from '../../../design-system';
import {getDependents, removeQuestion} from '../guideEdits';
import {useGuideRequest} from '../useGuideRequest';

export default function DeleteQuestionButton({eventId, questions, questionId, onDeleted}) {
  const {t} = useTranslation('guide');
  const {isSaving, submitGuide} = useGuideRequest(eventId);
  const [isOpen, setIsOpen] = useState(false);
  const dependentCount = getDependents(questions, questionId).length;

  async function deleteQuestion() {
    if (await submitGuide(removeQuestion(questions, questionId), t('question.deleted'))) {
      setIsOpen(false);
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        variant="danger"
        icon={Trash2}
        label={t('question.delete')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        isLoading={isSaving}
        title={t('question.deleteTitle')}
        message={t('question.deleteMessage')}
        confirmLabel={t('delete')}
        onConfirm={deleteQuestion}
        onClose={() => setIsOpen(false)}>
        {dependentCount > 0 && <Banner message={t('condition.lost', {count: dependentCount})} />}
      </ConfirmSheet>
    </>
  );
}
