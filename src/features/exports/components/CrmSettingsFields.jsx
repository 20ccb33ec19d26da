import {applyCrmPreset, CRM_LIMITS, CRM_PRESETS, findPresetColumn} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {
  Field,
  ListGroup,
  ListRow,
  OptionRow,
  SectionHeader,
  SelectField,
  Sheet,
  spacing,
} from '../../../design-system';
import {useFieldErrorMessage} from '../../../i18n';
import {useColumnDescriber} from '../hooks/useColumnDescriber';
import CrmColumnForm from './CrmColumnForm';

const PRESET_OPTIONS = Object.entries(CRM_PRESETS).map(([value, {name}]) => ({value, label: name}));

/** Edits the `preset` and `columns` of `form`. */
export default function CrmSettingsFields({form, eventId, questions}) {
  const {t} = useTranslation('exports');
  const getFieldErrorMessage = useFieldErrorMessage();
  const describeColumn = useColumnDescriber(eventId, questions);
  const [editedColumn, setEditedColumn] = useState(null);
  const settings = form.watch();
  const {preset, columns} = settings;
  const isListed = columns.some(({id}) => id === editedColumn?.id);

  function setColumns(newColumns) {
    form.setValue('columns', newColumns, {shouldDirty: true});
    setEditedColumn(null);
  }

  function changePreset(newPreset) {
    if (newPreset !== preset) {
      setColumns(applyCrmPreset(settings, newPreset).columns);
      form.setValue('preset', newPreset, {shouldDirty: true, shouldValidate: true});
    }
  }

  function applyColumn(column) {
    const replaceColumn = other => (other.id === column.id ? column : other);
    setColumns(isListed ? columns.map(replaceColumn) : [...columns, column]);
  }

  if (!preset) {
    return (
      <Field label={t('crm.choose')} error={getFieldErrorMessage(form.formState.errors.preset)}>
        <View role="radiogroup" aria-label={t('crm.choose')} style={styles.presets}>
          {PRESET_OPTIONS.map(({value, label}) => (
            <OptionRow key={value} label={label} onPress={() => changePreset(value)} />
          ))}
        </View>
      </Field>
    );
  }
  const presetColumn = editedColumn && findPresetColumn(preset, editedColumn.id);
  return (
    <>
      <SelectField
        label={t('formats.crm.name')}
        hint={t(`crm.presetHints.${preset}`)}
        options={PRESET_OPTIONS}
        value={preset}
        onChange={changePreset}
      />
      <SectionHeader
        title={t('crm.columnCount', {count: columns.length})}
        actionLabel={columns.length < CRM_LIMITS.columnCount && t('crm.column.add')}
        onAction={() => setEditedColumn({id: createUuid(), source: '', header: ''})}
      />
      <ListGroup>
        {columns.map(column => (
          <ListRow
            key={column.id}
            title={column.header}
            subtitle={describeColumn(preset, column)}
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </ListGroup>
      <Sheet
        isOpen={editedColumn !== null}
        title={t(isListed ? 'crm.column.edit' : 'crm.column.add')}
        message={presetColumn && describeColumn(preset, editedColumn)}
        onClose={() => setEditedColumn(null)}>
        <CrmColumnForm
          column={editedColumn}
          settings={settings}
          eventId={eventId}
          questions={questions}
          onApply={applyColumn}
          onRemove={
            isListed && (() => setColumns(columns.filter(({id}) => id !== editedColumn.id)))
          }
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  presets: {gap: spacing.sm},
});
