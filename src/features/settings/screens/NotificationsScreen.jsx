import {ASSIGNMENT_MAIL_DELAY_MINUTES, getHomeTimeZone, MORNING_MAIL_HOUR} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, Header, ListGroup, Screen, SwitchRow, Text} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentMember, selectEvents, useSession} from '../../../sync';
import {saveNotifications} from '../api';

export default function NotificationsScreen({navigation}) {
  const {t} = useTranslation('settings');
  const session = useSession();
  const getErrorMessage = useErrorMessage();
  const member = useSelector(selectCurrentMember);
  const timeZone = useSelector(state => getHomeTimeZone(selectEvents(state)));
  const [pendingSettings, setPendingSettings] = useState(null);
  const [error, setError] = useState(null);

  async function saveSettings(settings) {
    setPendingSettings(settings);
    setError(null);
    await saveNotifications(session, settings).catch(setError);
    setPendingSettings(null);
  }

  const getSwitchProps = name => ({
    value: pendingSettings?.[name] ?? member[name],
    isDisabled: pendingSettings !== null,
    onChange: value => saveSettings({[name]: value}),
  });

  return (
    <Screen header={<Header title={t('notifications.title')} />}>
      {member.isEmailConfirmed ? (
        <Text variant="bodySmall" color="textSecondary">
          {t('notifications.introduction', {email: member.email})}
        </Text>
      ) : (
        <Banner
          message={t('notifications.unconfirmed')}
          onPress={() => navigation.navigate(ROUTES.ACCOUNT_EMAIL)}
        />
      )}
      <ListGroup>
        <SwitchRow
          label={t('notifications.assignment')}
          description={t('notifications.assignmentHint', {minutes: ASSIGNMENT_MAIL_DELAY_MINUTES})}
          {...getSwitchProps('isAssignmentMailEnabled')}
        />
        <SwitchRow
          label={t('notifications.morning')}
          description={t('notifications.morningHint', {hour: MORNING_MAIL_HOUR, timeZone})}
          {...getSwitchProps('isMorningMailEnabled')}
        />
      </ListGroup>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </Screen>
  );
}
