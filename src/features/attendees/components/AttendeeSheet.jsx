import {getAttendeeLeadFields, getAttendeeName} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Banner, Button, Card, Sheet, spacing, useToast} from '../../../design-system';
import {CircleCheck, UserPlus} from '../../../design-system/icons';
import {useMemberName} from '../../../hooks';
import {useErrorMessage, useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {useSession} from '../../../sync';
import {joinAttendeeFields} from '../joinAttendeeFields';
import AttendeeDetails, {hasDetails} from './AttendeeDetails';

function StartLeadButton({catalog, attendee, onCreated}) {
  const {t} = useTranslation('attendees');
  const session = useSession();
  const {showSuccess} = useToast();
  const getErrorMessage = useErrorMessage();
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState(null);

  async function createLead() {
    const leadId = createUuid();
    const fields = {...getAttendeeLeadFields(catalog, attendee), isReviewed: true};
    setIsSaving(true);
    try {
      await session.saveChanges([
        {op: 'lead.create', leadId, payload: {eventId: catalog.eventId, fields}},
      ]);
    } catch (saveError) {
      setError(saveError);
      setIsSaving(false);
      return;
    }
    showSuccess(t('leads:form.saved'));
    onCreated(leadId);
  }

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button icon={UserPlus} label={t('sheet.start')} isLoading={isSaving} onPress={createLead} />
    </>
  );
}

/** Is open while it has an `attendee`. It starts their lead, or opens `lead` if they have one. */
export default function AttendeeSheet({catalog, attendee, lead, onClose}) {
  const {t} = useTranslation('attendees');
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const {formatDateTime} = useFormatters();

  function openLead(leadId) {
    onClose();
    navigation.navigate(ROUTES.LEAD_DETAIL, {leadId});
  }

  return (
    <Sheet
      isOpen={Boolean(attendee)}
      title={attendee && getAttendeeName(attendee)}
      message={attendee && joinAttendeeFields(attendee, ['title', 'company', 'email'])}
      onClose={onClose}>
      {attendee && hasDetails(attendee) && (
        <Card style={styles.details}>
          <AttendeeDetails attendee={attendee} />
        </Card>
      )}
      {lead ? (
        <>
          <Banner
            tone="success"
            icon={CircleCheck}
            message={t('sheet.captured', {
              name: getMemberName(lead.ownerId),
              time: formatDateTime(lead.createdAt),
            })}
          />
          <Button label={t('sheet.open')} onPress={() => openLead(lead.id)} />
        </>
      ) : (
        <StartLeadButton catalog={catalog} attendee={attendee} onCreated={openLead} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({details: {gap: spacing.sm}});
