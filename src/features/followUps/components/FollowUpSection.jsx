import {findAssignee, getFollowUp, getFollowUpStatus} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Badge, Button, Card, OptionRow, Row, SectionHeader, Text} from '../../../design-system';
import {CalendarClock, CalendarPlus, UserRound} from '../../../design-system/icons';
import {useMemberName, useSaveChange} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {selectMembers} from '../../../sync';
import {getToday} from '../getToday';
import FollowUpSheet from './FollowUpSheet';

function FollowUpDetails({lead, status}) {
  const {t} = useTranslation('followUps');
  const {formatDate} = useFormatters();
  const saveChange = useSaveChange();
  const getMemberName = useMemberName();
  const assignee = findAssignee(lead, useSelector(selectMembers));

  function toggleDone() {
    const payload = {fields: {...getFollowUp(lead), isFollowUpDone: !lead.isFollowUpDone}};
    saveChange({op: 'lead.update', leadId: lead.id, version: lead.version, payload});
  }

  return (
    <>
      {lead.nextStep !== '' && <Text selectable>{lead.nextStep}</Text>}
      <Row isWrapping>
        <Badge
          icon={UserRound}
          tone={assignee ? 'neutral' : 'warning'}
          label={assignee ? getMemberName(assignee.id) : t('unassigned')}
        />
        {lead.dueDate && (
          <Badge
            icon={CalendarClock}
            tone={status === 'overdue' ? 'danger' : 'neutral'}
            label={t(status === 'overdue' ? 'overdueSince' : 'dueOn', {
              date: formatDate(lead.dueDate),
            })}
          />
        )}
      </Row>
      <OptionRow
        role="checkbox"
        label={t('isDone')}
        isSelected={lead.isFollowUpDone}
        onPress={toggleDone}
      />
    </>
  );
}

export default function FollowUpSection({lead}) {
  const {t} = useTranslation('followUps');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = getFollowUpStatus(lead, getToday());
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Card>
      <SectionHeader
        title={t('title')}
        actionLabel={status === 'none' ? null : t('change')}
        onAction={openSheet}
      />
      {status === 'none' ? (
        <Button
          size="small"
          variant="secondary"
          icon={CalendarPlus}
          label={t('plan')}
          onPress={openSheet}
        />
      ) : (
        <FollowUpDetails lead={lead} status={status} />
      )}
      <FollowUpSheet lead={lead} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}
