import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, IconButton, useToast} from '../../../design-system';
import {Trash2} from '../../../design-system/icons';
import {RequestConfirmSheet} from '../../../forms';
import {useSession} from '../../../sync';
import {saveGuide} from '../api';
import {getDependents, removeQuestion} from '../guideEdits';

export default function DeleteQuestionButton({eventId, questions, questionId, onDeleted}) {
  const {t} = useTranslation('guide');
  const session = useSession();
  const {showSuccess} = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const dependentCount = getDependents(questions, questionId).length;

  async function deleteQuestion() {
    await saveGuide(session, eventId, removeQuestion(questions, questionId));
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
