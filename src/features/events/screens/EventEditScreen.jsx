import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Header,
  ListGroup,
  Screen,
  SwitchRow,
  useToast,
  useUnsavedChangesGuard,
} from '../../../design-system';
import {Archive} from '../../../design-system/icons';
import {SaveFooter} from '../../../forms';
import {selectEventById} from '../../../sync';
import CostFields from '../components/CostFields';
import EventFields from '../components/EventFields';
import GuideSourceField from '../components/GuideSourceField';
import {selectEventsWithGuide} from '../selectors';
import {useEventForm} from '../useEventForm';

export default function EventEditScreen({navigation, route}) {
  const {t} = useTranslation('events');
  const toast = useToast();
  const event = useSelector(state => selectEventById(state, route.params?.eventId));
  const [newestEventWithGuide] = useSelector(selectEventsWithGuide);
  const form = useEventForm({
    eventId: event?.id,
    draftValues: {guideSourceEventId: event ? null : (newestEventWithGuide?.id ?? null)},
    onSaved: closeForm,
  });
  const {field: archivedField} = useController({control: form.control, name: 'archived'});
  const {guardSheet, allowLeave} = useUnsavedChangesGuard(form.isDirty);

  function closeForm() {
    toast.showSuccess(t('saved'));
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header leading="close" title={t(event ? 'editEvent' : 'newEvent')} />}
      footer={<SaveFooter form={form} />}>
      <EventFields control={form.control} />
      <CostFields control={form.control} />
      {event ? (
        <ListGroup>
          <SwitchRow
            icon={Archive}
            label={t('form.archived')}
            description={t('form.archivedHint')}
            value={archivedField.value}
            onChange={archivedField.onChange}
          />
        </ListGroup>
      ) : (
        <GuideSourceField control={form.control} />
      )}
      {guardSheet}
    </Screen>
  );
}
