import {useTranslation} from 'react-i18next';
import {Avatar, Badge, ListRow} from '../../../design-system';
import {Check, CircleAlert, Clock, MailX} from '../../../design-system/icons';

const APPEARANCES_BY_STATUS = {
  invited: {tone: 'neutral', icon: Clock},
  undeliverable: {tone: 'danger', icon: CircleAlert},
  confirmed: {tone: 'success', icon: Check},
  unsubscribed: {tone: 'warning', icon: MailX},
};

export default function RecipientRow({recipient: {name, email, status}, onPress}) {
  const {t} = useTranslation('forwarding');
  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={email}
      accessory={
        <Badge
          {...APPEARANCES_BY_STATUS[status]}
          label={t(`recipients.statuses.${status}.label`)}
        />
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
