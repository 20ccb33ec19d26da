import {LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {object} from 'yup';
import {CharacterCounter} from '../../../../components';
import {
  Button,
  DiscardChangesSheet,
  FormTextField,
  Sheet,
  useToast,
  withLazyMount,
} from '../../../../design-system';
import {createParagraphsSchema, useRequestForm} from '../../../../forms';
import {useDraft} from '../../../../hooks';
import {selectLeadById} from '../../../../sync';
import {useConversationChanges} from '../../hooks/useConversationChanges';
import {useUnmountEffect} from '../../hooks/useLifecycleEffects';

const schema = object({text: createParagraphsSchema(LIMITS.noteLength)});

function NoteCounter({control}) {
  const text = useWatch({control, name: 'text'});
  return <CharacterCounter text={text} maxLength={LIMITS.noteLength} />;
}

function NoteSheet({leadId, isOpen, onClose}) {
  const {t} = useTranslation('conversation');
  const store = useStore();
  const {showSuccess} = useToast();
  const {addNote} = useConversationChanges(leadId);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const draft = useDraft('note', leadId);
  const defaultValues = draft.restoredDraft?.values ?? {text: ''};
  const form = useRequestForm({schema, defaultValues, onSubmit: saveNote});
  const hasText = () => form.getValues('text').trim() !== '';

  function closeSheet() {
    setIsDiscardOpen(false);
    form.reset({text: ''});
    draft.deleteDraft();
    onClose();
  }

  async function saveNote({text}) {
    if (await addNote(text)) {
      showSuccess(t('notes.saved'), {position: 'bottom'});
      closeSheet();
    }
  }

  const updateDraft = text => (hasText() ? draft.saveDraft({values: {text}}) : draft.deleteDraft());

  // A teammate who deletes the lead removes this sheet. The note is there if the lead is restored.
  useUnmountEffect(() => {
    if (hasText() && !form.isSubmitting && selectLeadById(store.getState(), leadId)?.deleted) {
      addNote(form.getValues('text')).then(isSaved => isSaved && draft.deleteDraft());
    }
  });

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t('notes.new')}
        onOpened={() => form.setFocus('text')}
        onClose={() => (hasText() ? setIsDiscardOpen(true) : closeSheet())}>
        <FormTextField
          control={form.control}
          name="text"
          label={t('notes.text')}
          placeholder={t('notes.placeholder')}
          isLabelHidden
          multiline
          onChangeText={updateDraft}
        />
        <NoteCounter control={form.control} />
        <Button label={t('notes.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Sheet>
      <DiscardChangesSheet
        isOpen={isDiscardOpen}
        title={t('notes.discardTitle')}
        onConfirm={closeSheet}
        onClose={() => setIsDiscardOpen(false)}
      />
    </>
  );
}

export default withLazyMount(NoteSheet);
