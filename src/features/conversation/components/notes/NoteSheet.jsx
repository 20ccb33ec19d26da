import {LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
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
import {useConversationChanges} from '../../hooks/useConversationChanges';
import {useUnmountEffect} from '../../hooks/useLifecycleEffects';

const schema = object({text: createParagraphsSchema(LIMITS.noteLength)});

function NoteCounter({control}) {
  const text = useWatch({control, name: 'text'});
  return <CharacterCounter text={text} maxLength={LIMITS.noteLength} />;
}

function NoteSheet({leadId, isOpen, onClose}) {
  const {t} = useTranslation('conversation');
  const {showSuccess} = useToast();
  const {addNote} = useConversationChanges(leadId);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const form = useRequestForm({schema, defaultValues: {text: ''}, onSubmit: saveNote});
  const hasText = () => form.getValues('text').trim() !== '';

  function closeSheet() {
    setIsDiscardOpen(false);
    form.reset();
    onClose();
  }

  async function saveNote({text}) {
    if (await addNote(text)) {
      showSuccess(t('notes.saved'));
      closeSheet();
    }
  }

  // A teammate who deletes the lead removes this sheet. The text is there if the lead is restored.
  useUnmountEffect(() => hasText() && !form.isSubmitting && addNote(form.getValues('text')));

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
