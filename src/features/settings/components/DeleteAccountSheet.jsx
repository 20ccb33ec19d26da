import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, Sheet} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentEvent, selectTeam} from '../../../sync';
import {DeleteAccountForm} from '../../auth';
import {selectUnsentCount} from '../../syncStatus';
import {selectAccountDeletionCase} from '../selectors';

export default function DeleteAccountSheet({isOpen, onClose}) {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const team = useSelector(selectTeam);
  const deletionCase = useSelector(selectAccountDeletionCase);
  const unsentCount = useSelector(selectUnsentCount);
  const canOpenMembers = useSelector(selectCurrentEvent) !== null;

  function openMembers() {
    onClose();
    navigation.navigate(ROUTES.MEMBERS);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(`deletion.${deletionCase}.title`)}
      message={t(`deletion.${deletionCase}.message`, {teamName: team.name})}
      onClose={onClose}>
      {deletionCase !== 'lastAdmin' && (
        <DeleteAccountForm
          scope={deletionCase === 'onlyMember' ? 'team' : 'account'}
          unsentCount={unsentCount}
          confirmLabel={t(`deletion.${deletionCase}.confirm`)}
        />
      )}
      {deletionCase === 'lastAdmin' && canOpenMembers && (
        <Button label={t('deletion.lastAdmin.openMembers')} onPress={openMembers} />
      )}
      <Button variant="secondary" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
