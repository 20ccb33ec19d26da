import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, Row, spacing, Text, useTheme} from '../../../design-system';
import {ClipboardList} from '../../../design-system/icons';
import {selectLeadAttendee} from '../selectors';
import AttendeeDetails, {hasDetails} from './AttendeeDetails';

/** What the visitor list adds to the lead, if anything. `filledFields` came from that list. */
export default function AttendeeCard({lead, filledFields = []}) {
  const {t} = useTranslation('attendees');
  const {colors} = useTheme();
  const attendee = useSelector(state => selectLeadAttendee(state, lead));
  if (!attendee || (!hasDetails(attendee) && filledFields.length === 0)) {
    return null;
  }
  const fields = filledFields.map(field => t(`common:fields.${field}`)).join(', ');

  return (
    <Card style={styles.card}>
      <Row>
        <ClipboardList size={18} color={colors.textSecondary} />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {t('match.title')}
        </Text>
      </Row>
      <AttendeeDetails attendee={attendee} />
      {fields !== '' && (
        <Text variant="caption" color="textSecondary">
          {t('match.filled', {fields})}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  title: {flex: 1},
});
