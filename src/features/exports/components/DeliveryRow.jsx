import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListGroup, ListRow, SwitchRow} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentMember} from '../../../sync';

/** `value` is 'download' or 'email'. */
export default function DeliveryRow({value, onChange}) {
  const {t} = useTranslation('exports');
  const navigation = useNavigation();
  const {email, isEmailConfirmed} = useSelector(selectCurrentMember);
  return (
    <ListGroup>
      {isEmailConfirmed ? (
        <SwitchRow
          label={t('delivery.title')}
          description={t('delivery.description', {email})}
          value={value === 'email'}
          onChange={isMailed => onChange(isMailed ? 'email' : 'download')}
        />
      ) : (
        <ListRow
          title={t('delivery.title')}
          subtitle={t('errors.EMAIL_UNCONFIRMED')}
          onPress={() => navigation.navigate(ROUTES.ACCOUNT_EMAIL)}
        />
      )}
    </ListGroup>
  );
}
