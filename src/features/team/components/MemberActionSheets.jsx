import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionSheet, useToast} from '../../../design-system';
import {ShieldCheck, ShieldOff, UserMinus} from '../../../design-system/icons';
import {RequestConfirmSheet} from '../../../forms';
import {useErrorMessage} from '../../../i18n';
import {selectMemberId, useSession} from '../../../sync';
import {changeMemberRole, removeMember} from '../api';
import {selectAdminCount} from '../selectors';

const ACTIONS = {
  promote: {
    icon: ShieldCheck,
    sendRequest: (session, memberId) => changeMemberRole(session, memberId, 'admin'),
  },
  demote: {
    icon: ShieldOff,
    sendRequest: (session, memberId) => changeMemberRole(session, memberId, 'member'),
  },
  remove: {icon: UserMinus, isDestructive: true, sendRequest: removeMember},
};

/** An admin's menu for `member`, open while that is not null, and each action's confirmation. */
export default function MemberActionSheets({member, onClose}) {
  const {t} = useTranslation('team');
  const getErrorMessage = useErrorMessage();
  const session = useSession();
  const {showSuccess} = useToast();
  const currentMemberId = useSelector(selectMemberId);
  const adminCount = useSelector(selectAdminCount);
  const [request, setRequest] = useState(null);

  const isAdmin = member?.role === 'admin';
  const isLastAdmin = isAdmin && adminCount === 1;
  // A member leaves by deleting the account, which asks for the password.
  const isRemovable = member?.id !== currentMemberId;

  const createMenuItem = name => ({
    label: t(`members.${name}.action`),
    icon: ACTIONS[name].icon,
    isDestructive: ACTIONS[name].isDestructive,
    isDisabled: isLastAdmin,
    onPress: () => setRequest({name, member}),
  });
  const getRequestText = key =>
    request && t(`members.${request.name}.${key}`, {name: request.member.displayName});

  async function confirmRequest() {
    await ACTIONS[request.name].sendRequest(session, request.member.id);
    showSuccess(getRequestText('done'));
  }

  return (
    <>
      <ActionSheet
        isOpen={member !== null}
        title={member?.displayName}
        message={isLastAdmin ? getErrorMessage('LAST_ADMIN') : member?.email}
        actions={[
          createMenuItem(isAdmin ? 'demote' : 'promote'),
          isRemovable && createMenuItem('remove'),
        ]}
        onClose={onClose}
      />
      <RequestConfirmSheet
        isOpen={request !== null}
        isDestructive={ACTIONS[request?.name]?.isDestructive}
        title={getRequestText('title')}
        message={getRequestText('message')}
        confirmLabel={getRequestText('confirm')}
        onConfirm={confirmRequest}
        onClose={() => setRequest(null)}
      />
    </>
  );
}
