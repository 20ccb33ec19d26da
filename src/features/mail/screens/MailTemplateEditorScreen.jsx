import {PLACEHOLDERS} from '@fairjot/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {ChoiceField} from '../../../components';
import {
  Chip,
  ChipRow,
  FormTextField,
  Header,
  IconButton,
  Screen,
  useToast,
  useUnsavedChangesGuard,
} from '../../../design-system';
import {Plus, Trash2} from '../../../design-system/icons';
import {RequestConfirmSheet, SaveFooter, useTeamForm} from '../../../forms';
import {selectMaterials, selectTeam, selectTemplates, useSession} from '../../../sync';
import {createTemplateRequest, deleteTemplate} from '../api';
import MaterialPicker from '../components/MaterialPicker';
import SamplePreview from '../components/SamplePreview';
import {createTemplateSchema} from '../createTemplateSchema';
import {usePlaceholderInsertion} from '../hooks/usePlaceholderInsertion';

export default function MailTemplateEditorScreen({navigation, route}) {
  const {t} = useTranslation('mail');
  const session = useSession();
  const toast = useToast();
  const team = useSelector(selectTeam);
  const materials = useSelector(selectMaterials);
  const isNew = !route.params?.templateId;
  const [id] = useState(() => route.params?.templateId ?? createUuid());
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const form = useTeamForm({
    schema: createTemplateSchema(t),
    defaultValues: {name: '', subject: '', body: '', language: team.language, materialIds: []},
    selectValues(state) {
      const template = selectTemplates(state).find(item => item.id === id);
      if (!template) {
        return null;
      }
      const {name, subject, body, language, materialIds} = template;
      return {name, subject, body, language, materialIds};
    },
    describeValue: (field, value) => ({
      label: t(`editor.${field}`),
      text: formatValue(field, value),
    }),
    createRequest: values => createTemplateRequest({id, ...values}),
    onSaved: () => closeScreen(t('editor.saved')),
  });
  const draft = useWatch({control: form.control});
  const {insertPlaceholder, getInputProps} = usePlaceholderInsertion(form);
  const {guardSheet, allowLeave} = useUnsavedChangesGuard(form.isDirty);

  const listMaterials = ids => materials.filter(material => ids.includes(material.id));
  const setField = (field, value) => form.setValue(field, value, {shouldDirty: true});

  function formatValue(field, value) {
    if (field === 'materialIds') {
      return listMaterials(value)
        .map(({title}) => title)
        .join(', ');
    }
    return field === 'language' ? t(`common:choices.language.${value}`) : value;
  }

  /** Keeps the order of the team's materials, as the server does. */
  function toggleMaterial(materialId) {
    const ids = draft.materialIds.includes(materialId)
      ? draft.materialIds.filter(otherId => otherId !== materialId)
      : [...draft.materialIds, materialId];
    setField(
      'materialIds',
      listMaterials(ids).map(material => material.id),
    );
  }

  function closeScreen(message) {
    toast.showSuccess(message);
    allowLeave();
    navigation.goBack();
  }

  const deleteButton = !isNew && (
    <IconButton
      variant="danger"
      icon={Trash2}
      label={t('editor.delete')}
      onPress={() => setIsDeletionOpen(true)}
    />
  );
  // In the footer, the placeholders stay above the keyboard.
  const footer = (
    <>
      <ChipRow>
        {PLACEHOLDERS.map(placeholder => (
          <Chip
            key={placeholder}
            icon={Plus}
            label={t(`editor.placeholders.${placeholder}`)}
            accessibilityHint={t('editor.insertHint')}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </ChipRow>
      <SaveFooter form={form} />
    </>
  );

  return (
    <Screen
      header={<Header title={t(isNew ? 'templates.add' : 'editor.title')} actions={deleteButton} />}
      footer={footer}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        hint={t('editor.nameHint')}
        {...form.getNextProps('subject')}
      />
      <ChoiceField
        isRequired
        field="language"
        hint={t('editor.languageHint')}
        value={draft.language}
        onChange={language => setField('language', language)}
      />
      <FormTextField
        control={form.control}
        name="subject"
        label={t('editor.subject')}
        {...form.getNextProps('body')}
        {...getInputProps('subject')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label={t('editor.body')}
        hint={t('editor.bodyHint')}
        inputStyle={styles.body}
        {...getInputProps('body')}
      />
      <MaterialPicker
        title={t('editor.materialIds')}
        materialIds={draft.materialIds}
        onToggle={toggleMaterial}
      />
      <SamplePreview template={draft} />
      <RequestConfirmSheet
        isDestructive
        title={t('editor.deletionTitle')}
        message={t('editor.deletionMessage')}
        confirmLabel={t('delete')}
        isOpen={isDeletionOpen}
        onConfirm={() => deleteTemplate(session, id).then(() => closeScreen(t('editor.deleted')))}
        onClose={() => setIsDeletionOpen(false)}
      />
      {guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {minHeight: 220},
});
