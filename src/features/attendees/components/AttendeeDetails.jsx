import {hasMeeting} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row, spacing, Text} from '../../../design-system';
import {useFormatters} from '../../../i18n';

export function hasDetails(attendee) {
  return (
    hasMeeting(attendee) ||
    Boolean(attendee.customerNumber || attendee.accountOwner || attendee.note)
  );
}

/** What the visitor list says beyond contact data: meeting, customer number, owner and note. */
export default function AttendeeDetails({attendee}) {
  const {t} = useTranslation('attendees');
  const {formatDayMonth} = useFormatters();
  const {meetingDate, meetingTime, customerNumber, accountOwner, note} = attendee;
  const meeting = [meetingDate && formatDayMonth(meetingDate), meetingTime]
    .filter(Boolean)
    .join(', ');
  const facts = Object.entries({meeting, customerNumber, accountOwner}).filter(
    ([, value]) => value,
  );

  return (
    <>
      {facts.length > 0 && (
        <Row align="flex-start" isWrapping style={styles.facts}>
          {facts.map(([name, value]) => (
            <View key={name} accessible style={styles.fact}>
              <Text variant="caption" color="textSecondary">
                {t(`fields.${name}`)}
              </Text>
              <Text selectable variant="label">
                {value}
              </Text>
            </View>
          ))}
        </Row>
      )}
      {note ? (
        <Text selectable variant="bodySmall">
          {note}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  facts: {columnGap: spacing.xl},
  fact: {flexShrink: 1},
});
