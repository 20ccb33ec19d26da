import {CRM_PRESETS} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {array, object, string} from 'yup';
import {LoadingScreen} from '../../../components';
import {Header, IconButton, Screen, useToast, useUnsavedChangesGuard} from '../../../design-system';
import {Trash2} from '../../../design-system/icons';
import {RequestConfirmSheet, SaveFooter, useTeamForm} from '../../../forms';
import {useEventGuide, useSession} from '../../../sync';
import {createCrmSettingsRequest} from '../api';
import CrmSettingsFields from '../components/CrmSettingsFields';
import {selectCrmSettings} from '../selectors';

// `CrmColumnForm` validates each column.
const schema = object({preset: string().required('exports:crm.presetRequired'), columns: array()});

/** The team's CRM and its columns. Constants and questions are those of the route's event. */
export default function CrmColumnsScreen({navigation, route}) {
  const {eventId} = route.params;
  const {t} = useTranslation('exports');
  const session = useSession();
  const toast = useToast();
  const guide = useEventGuide(eventId);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const form = useTeamForm({
    schema,
    defaultValues: {preset: '', columns: []},
    selectValues: selectCrmSettings,
    describeValue,
    createRequest: createCrmSettingsRequest,
    onSaved: () => closeScreen(t('crm.saved')),
  });
  const {guardSheet, allowLeave} = useUnsavedChangesGuard(form.isDirty);

  function describeValue(field, value) {
    if (field === 'preset') {
      return {label: t('formats.crm.name'), text: CRM_PRESETS[value]?.name};
    }
    const describe = ({header, source, valuesByEventId}) =>
      [header, source === 'constant' && valuesByEventId?.[eventId]].filter(Boolean).join(': ');
    return {label: t('crm.column.edit'), text: [value].flat().map(describe).join(', ')};
  }

  function closeScreen(message) {
    toast.showSuccess(message);
    allowLeave();
    navigation.goBack();
  }

  async function removeCrm() {
    await session.saveConfiguration(() => createCrmSettingsRequest(null));
    closeScreen(t('crm.removal.done'));
  }

  if (guide.isMissing) {
    const request = {error: guide.error, reload: guide.retryLoading};
    return <LoadingScreen title={t('crm.title')} request={request} />;
  }
  const removeButton = form.initialValues && (
    <IconButton
      variant="danger"
      icon={Trash2}
      label={t('crm.removal.action')}
      onPress={() => setIsRemovalOpen(true)}
    />
  );
  return (
    <Screen
      header={<Header title={t('crm.title')} actions={removeButton} />}
      footer={<SaveFooter form={form} />}>
      <CrmSettingsFields form={form} eventId={eventId} questions={guide.questions} />
      <RequestConfirmSheet
        isDestructive
        isOpen={isRemovalOpen}
        title={t('crm.removal.title')}
        message={t('crm.removal.message')}
        confirmLabel={t('crm.removal.confirm')}
        onConfirm={removeCrm}
        onClose={() => setIsRemovalOpen(false)}
      />
      {guardSheet}
    </Screen>
  );
}
