import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, ListGroup, ListRow, SectionHeader, Text, useToast} from '../../../design-system';
import {RequestConfirmSheet} from '../../../forms';
import {useSession} from '../../../sync';
import {anonymizeMember} from '../api';

/** Lists removed `members` for an admin, who can anonymize each. */
export default function FormerMembers({members}) {
  const {t} = useTranslation('team');
  const session = useSession();
  const {showSuccess} = useToast();
  const [selectedMember, setSelectedMember] = useState(null);
  const getSheetText = key =>
    selectedMember && t(`members.anonymize.${key}`, {name: selectedMember.displayName});

  async function confirmAnonymization() {
    await anonymizeMember(session, selectedMember.id);
    showSuccess(getSheetText('done'));
  }

  const renderMember = member => (
    <ListRow
      key={member.id}
      leading={<Avatar name={member.displayName} size={40} />}
      title={member.displayName}
      accessory={
        <Text variant="label" color="primaryText">
          {t('members.anonymize.confirm')}
        </Text>
      }
      hasChevron={false}
      onPress={() => setSelectedMember(member)}
    />
  );

  return (
    <>
      {members.length > 0 && (
        <>
          <SectionHeader title={t('members.former')} />
          <ListGroup>{members.map(renderMember)}</ListGroup>
        </>
      )}
      <RequestConfirmSheet
        isOpen={selectedMember !== null}
        isDestructive
        title={getSheetText('title')}
        message={getSheetText('message')}
        confirmLabel={getSheetText('confirm')}
        onConfirm={confirmAnonymization}
        onClose={() => setSelectedMember(null)}
      />
    </>
  );
}
