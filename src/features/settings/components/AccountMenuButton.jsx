import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionSheet, IconButton} from '../../../design-system';
import {CircleUser, LogOut, Trash2} from '../../../design-system/icons';
import {selectCurrentMember} from '../../../sync';
import DeleteAccountSheet from './DeleteAccountSheet';
import SignOutSheet from './SignOutSheet';

/** The account actions for a member without an event, who cannot reach the Settings tab. */
export default function AccountMenuButton() {
  const {t} = useTranslation('settings');
  const member = useSelector(selectCurrentMember);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <IconButton
        icon={CircleUser}
        label={t('sections.account')}
        onPress={() => setSheetName('menu')}
      />
      <ActionSheet
        isOpen={sheetName === 'menu'}
        title={member?.displayName}
        message={member?.email}
        onClose={closeSheet}
        actions={[
          {label: t('signOut.action'), icon: LogOut, onPress: () => setSheetName('signOut')},
          {
            label: t('deletion.action'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => setSheetName('deletion'),
          },
        ]}
      />
      <SignOutSheet isOpen={sheetName === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={sheetName === 'deletion'} onClose={closeSheet} />
    </>
  );
}
