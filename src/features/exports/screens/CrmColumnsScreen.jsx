import {applyCrmPreset, CRM_LIMITS, CRM_PRESETS, findPresetColumn} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {array, object, string} from 'yup';
import {LoadingScreen} from '../../../components';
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
import {TeamSettingsForm} from '../../../forms';
import {useFieldErrorMessage} from '../../../i18n';
import {useEventGuide} from '../../../sync';
import CrmColumnForm from '../components/CrmColumnForm';
import {useColumnDescriber} from '../hooks/useColumnDescriber';
import {selectCrmSettings} from '../selectors';

const NO_SETTINGS = {preset: '', columns: []};
const PRESET_OPTIONS = Object.entries(CRM_PRESETS).map(([value, {name}]) => ({value, label: name}));

// `CrmColumnForm` validates each column.
const schema = object({preset: string().required('exports:crm.presetRequired'), columns: array()});

const selectValues = state => selectCrmSettings(state) ?? NO_SETTINGS;
const createRequest = crmSettings => ({method: 'patch', url: '/team', body: {crmSettings}});

function CrmFields({form, eventId, questions}) {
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

/** The team's CRM and its columns. Constants and questions are those of the route's event. */
export default function CrmColumnsScreen({route}) {
  const {eventId} = route.params;
  const {t} = useTranslation('exports');
  const guide = useEventGuide(eventId);

  function describeValue(field, value) {
    if (field === 'preset') {
      return {label: t('formats.crm.name'), text: CRM_PRESETS[value]?.name};
    }
    const describe = ({header, source, valuesByEventId}) =>
      [header, source === 'constant' && valuesByEventId?.[eventId]].filter(Boolean).join(': ');
    return {label: t('crm.column.edit'), text: [value].flat().map(describe).join(', ')};
  }

  if (guide.isMissing) {
    const request = {error: guide.error, reload: guide.retryLoading};
    return <LoadingScreen title={t('crm.title')} request={request} />;
  }
  return (
    <TeamSettingsForm
      title={t('crm.title')}
      savedMessage={t('crm.saved')}
      schema={schema}
      selectValues={selectValues}
      describeValue={describeValue}
      createRequest={createRequest}
      renderFields={form => <CrmFields form={form} eventId={eventId} questions={guide.questions} />}
    />
  );
}

const styles = StyleSheet.create({
  presets: {gap: spacing.sm},
});
