import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {DiscardChangesSheet, FormTextField, Sheet, useToast} from '../../../design-system';
import {nameSchema, SaveFooter, urlSchema, useTeamForm} from '../../../forms';
import {selectMaterials} from '../../../sync';
import {createMaterialRequest} from '../api';

const SCHEMAS_BY_KIND = {
  document: object({title: nameSchema}),
  link: object({title: nameSchema, url: urlSchema.required('REQUIRED')}),
};

/** Renames a document, or edits a link. The form reads `material` once, when it mounts. */
export default function MaterialFormSheet({material, title, isOpen, onClose}) {
  const {t} = useTranslation('materials');
  const toast = useToast();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isLink = material.kind === 'link';
  const form = useTeamForm({
    schema: SCHEMAS_BY_KIND[material.kind],
    defaultValues: {title: material.title, url: material.url},
    selectValues(state) {
      const savedMaterial = selectMaterials(state).find(({id}) => id === material.id);
      return savedMaterial ? {title: savedMaterial.title, url: savedMaterial.url} : null;
    },
    describeValue: (field, text) => ({label: t(`form.${field}`), text}),
    createRequest: values => createMaterialRequest({...material, ...values}),
    onSaved() {
      toast.showSuccess(t('saved'));
      onClose();
    },
  });

  function discardChanges() {
    setIsDiscardOpen(false);
    onClose();
  }

  return (
    <>
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={form.isDirty ? () => setIsDiscardOpen(true) : onClose}>
        <FormTextField
          control={form.control}
          name="title"
          label={t('form.title')}
          hint={t('form.titleHint')}
          {...(isLink ? form.getNextProps('url') : form.submitProps)}
        />
        {isLink && (
          <FormTextField
            control={form.control}
            name="url"
            type="url"
            label={t('form.url')}
            placeholder={t('form.urlExample')}
            {...form.submitProps}
          />
        )}
        <SaveFooter form={form} />
      </Sheet>
      <DiscardChangesSheet
        isOpen={isDiscardOpen}
        onConfirm={discardChanges}
        onClose={() => setIsDiscardOpen(false)}
      />
    </>
  );
}
