import {selectActiveMembers, selectIsAdmin, selectMemberId} from '../../sync';

/** @returns {'member' | 'onlyMember' | 'lastAdmin'} what deleting the account means for the team */
export function selectAccountDeletionCase(state) {
  const otherMembers = selectActiveMembers(state).filter(({id}) => id !== selectMemberId(state));
  if (otherMembers.length === 0) {
    return 'onlyMember';
  }
  const hasOtherAdmin = otherMembers.some(({role}) => role === 'admin');
  return selectIsAdmin(state) && !hasOtherAdmin ? 'lastAdmin' : 'member';
}
