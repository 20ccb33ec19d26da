import {getAttendeeName} from '@fairjot/domain';
import {Avatar, ListGroup, ListRow, SectionHeader} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {useImportTexts} from '../hooks/useImportTexts';

const joinValues = (values, separator) => values.filter(Boolean).join(separator);

function PreviewRow({attendee}) {
  const {formatDayMonth} = useFormatters();
  const {academicTitle, company, meetingDate, meetingTime} = attendee;
  const name = getAttendeeName(attendee);
  const meeting = joinValues([meetingDate && formatDayMonth(meetingDate), meetingTime], ', ');
  const lines = [
    joinValues([attendee.title, name !== company && company], ' · '),
    attendee.email ?? attendee.phone,
    joinValues([meeting, attendee.badgeCode], ' · '),
  ];
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={joinValues([academicTitle, name], ' ')}
      subtitle={joinValues(lines, '\n')}
    />
  );
}

export default function FirstAttendees({attendees}) {
  const {t} = useImportTexts();
  if (attendees.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('firstRows')} />
      <ListGroup>
        {attendees.map((attendee, index) => (
          <PreviewRow key={index} attendee={attendee} />
        ))}
      </ListGroup>
    </>
  );
}
