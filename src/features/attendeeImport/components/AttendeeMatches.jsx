import {ATTENDEE_FIELDS, CHOICE_FIELDS, getAttendeeName} from '@fairjot/domain';
import {useSelector} from 'react-redux';
import {OptionRow, SectionHeader, Text} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {selectEventById} from '../../../sync';
import {useImportTexts} from '../hooks/useImportTexts';

const DETAIL_FIELDS = ATTENDEE_FIELDS.filter(
  field => !['firstName', 'lastName', 'email'].includes(field),
);

function AttendeeMatchRow({match: {eventId, receivedAt, attendee}, ...props}) {
  const {t, getFieldLabel} = useImportTexts();
  const {formatDate} = useFormatters();
  const event = useSelector(state => selectEventById(state, eventId));
  const formatValue = field => {
    if (field === 'meetingDate') {
      return formatDate(attendee.meetingDate);
    }
    return CHOICE_FIELDS.includes(field)
      ? t(`common:choices.${field}.${attendee[field]}`)
      : attendee[field];
  };
  const lines = [
    [event?.name, formatDate(receivedAt)].filter(Boolean).join(' · '),
    ...DETAIL_FIELDS.filter(field => attendee[field]).map(
      field => `${getFieldLabel(field)}: ${formatValue(field)}`,
    ),
  ];
  return (
    <OptionRow
      role="checkbox"
      label={getAttendeeName(attendee)}
      description={lines.join('\n')}
      {...props}
    />
  );
}

/** The listed people that the search by email found, with everything that is stored on them. */
export default function AttendeeMatches({matches, selectedIds, onToggle}) {
  const {t} = useImportTexts();
  return (
    <>
      <SectionHeader title={t('search.matches', {count: matches.length})} />
      <Text variant="bodySmall" color="textSecondary">
        {t('search.hint')}
      </Text>
      {matches.map(match => (
        <AttendeeMatchRow
          key={match.attendee.id}
          match={match}
          isSelected={selectedIds.includes(match.attendee.id)}
          onPress={() => onToggle(match.attendee.id)}
        />
      ))}
    </>
  );
}
