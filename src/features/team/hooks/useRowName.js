import {useTranslation} from 'react-i18next';
import {useMemberName} from '../../../hooks';

/** Returns `getRowName(row)` for the rows of `rankMembers`. */
export function useRowName() {
  const {t} = useTranslation('team');
  const getMemberName = useMemberName();
  return ({member}) => (member ? getMemberName(member.id) : t('formerMembers'));
}
