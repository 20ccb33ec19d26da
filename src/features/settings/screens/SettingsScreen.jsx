import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {formatHost} from '../../../api/serverAddress';
import {usePlatform, usePreferences} from '../../../contexts';
import {LargeHeader, ListGroup, ListRow, Screen, SectionHeader, Text} from '../../../design-system';
import {
  ArchiveRestore,
  Bell,
  CalendarDays,
  KeyRound,
  Languages,
  LogOut,
  Mail,
  ShieldUser,
  SunMoon,
  Trash2,
} from '../../../design-system/icons';
import {LANGUAGES} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentEvent, selectCurrentMember, selectIsAdmin, selectTeam} from '../../../sync';
import DeleteAccountSheet from '../components/DeleteAccountSheet';
import PreferenceRow from '../components/PreferenceRow';
import ProfileCard from '../components/ProfileCard';
import SignOutSheet from '../components/SignOutSheet';
import SyncStatusRow from '../components/SyncStatusRow';

export default function SettingsScreen({navigation}) {
  const {t} = useTranslation('settings');
  const {appVersion} = usePlatform();
  const {currentOrigin} = usePreferences().preferences.servers;
  const team = useSelector(selectTeam);
  const member = useSelector(selectCurrentMember);
  const event = useSelector(selectCurrentEvent);
  const isAdmin = useSelector(selectIsAdmin);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  return (
    <Screen header={<LargeHeader title={t('tabs.settings')} subtitle={team.name} />}>
      <ProfileCard member={member} onPress={() => navigation.navigate(ROUTES.PROFILE)} />
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={t('currentEvent')}
          subtitle={event?.name}
          onPress={() => navigation.navigate(ROUTES.EVENT_PICKER)}
        />
        {isAdmin && (
          <ListRow
            icon={ShieldUser}
            title={t('admin.title')}
            subtitle={t('admin.summary')}
            onPress={() => navigation.navigate(ROUTES.TEAM_ADMIN)}
          />
        )}
        <SyncStatusRow onPress={() => navigation.navigate(ROUTES.SYNC_STATUS)} />
        <ListRow
          icon={ArchiveRestore}
          title={t('recentlyDeleted')}
          onPress={() => navigation.navigate(ROUTES.RECENTLY_DELETED)}
        />
      </ListGroup>

      <SectionHeader title={t('sections.device')} />
      <ListGroup>
        <PreferenceRow name="language" values={['system', ...LANGUAGES]} icon={Languages} />
        <PreferenceRow name="appearance" values={['system', 'light', 'dark']} icon={SunMoon} />
      </ListGroup>

      <SectionHeader title={t('sections.account')} />
      <ListGroup>
        <ListRow
          icon={Mail}
          title={t('email.title')}
          value={t(member.isEmailConfirmed ? 'email.confirmed.label' : 'email.unconfirmed.label')}
          onPress={() => navigation.navigate(ROUTES.ACCOUNT_EMAIL)}
        />
        <ListRow
          icon={Bell}
          title={t('notifications.title')}
          onPress={() => navigation.navigate(ROUTES.NOTIFICATIONS)}
        />
        <ListRow
          icon={KeyRound}
          title={t('password.title')}
          onPress={() => navigation.navigate(ROUTES.CHANGE_PASSWORD)}
        />
        <ListRow
          icon={LogOut}
          title={t('signOut.action')}
          hasChevron={false}
          onPress={() => setSheetName('signOut')}
        />
        <ListRow
          icon={Trash2}
          tone="danger"
          title={t('deletion.action')}
          hasChevron={false}
          onPress={() => setSheetName('deletion')}
        />
      </ListGroup>

      <Text variant="caption" color="textSecondary" align="center">
        {`${t('version', {version: appVersion})} · ${formatHost(currentOrigin)}`}
      </Text>
      <SignOutSheet isOpen={sheetName === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={sheetName === 'deletion'} onClose={closeSheet} />
    </Screen>
  );
}
