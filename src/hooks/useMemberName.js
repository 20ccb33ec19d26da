import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectMemberId, selectMembers} from '../sync';

/** Returns `getMemberName(memberId)`: the display name, "You" or "Former member". */
export function useMemberName() {
  const {t} = useTranslation();
  const members = useSelector(selectMembers);
  const currentMemberId = useSelector(selectMemberId);
  return useCallback(
    memberId =>
      memberId === currentMemberId
        ? t('you')
        : (members.find(member => member.id === memberId)?.displayName ?? t('formerMember')),
    [members, currentMemberId, t],
  );
}
