import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAuth, usePreferences} from '../../../contexts';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  Sheet,
  spacing,
} from '../../../design-system';
import {CloudUpload, LogOut, Trash2, UserRoundX} from '../../../design-system/icons';
import {SubmitButton, useRequestForm} from '../../../forms';
import DeleteAccountForm from '../components/DeleteAccountForm';
import InviteCodeField from '../components/InviteCodeField';
import {rejoinSchema} from '../schemas';
import {useConfirmedInvitation} from '../useConfirmedInvitation';

/** What a removed member can do after signing in: join a team, or delete the account. */
export default function RemovedMemberScreen() {
  const {t} = useTranslation('auth');
  const {unsentCount, rejoinTeam, signOut} = useAuth();
  const {currentOrigin} = usePreferences().preferences.servers;
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const closeDeletion = () => setIsDeletionOpen(false);
  const form = useRequestForm({
    schema: rejoinSchema,
    defaultValues: {inviteCode: ''},
    onSubmit: ({inviteCode}) => rejoinTeam(inviteCode),
  });
  useConfirmedInvitation(
    ({serverOrigin}) => serverOrigin === currentOrigin,
    ({inviteCode}) => form.reset({inviteCode}),
  );

  return (
    <Screen>
      <EmptyState icon={UserRoundX} title={t('removed.title')} message={t('removed.message')} />
      {unsentCount > 0 && (
        <Banner icon={CloudUpload} message={t('removed.unsent', {count: unsentCount})} />
      )}
      <Card style={styles.card}>
        <InviteCodeField
          control={form.control}
          serverOrigin={currentOrigin}
          {...form.submitProps}
        />
        <SubmitButton form={form} label={t('joinTeam')} />
      </Card>
      <ListGroup>
        <ListRow icon={LogOut} title={t('signOut')} hasChevron={false} onPress={signOut} />
        <ListRow
          icon={Trash2}
          tone="danger"
          title={t('settings:deletion.action')}
          hasChevron={false}
          onPress={() => setIsDeletionOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isDeletionOpen}
        title={t('settings:deletion.member.title')}
        message={t('removed.deletionMessage')}
        onClose={closeDeletion}>
        <DeleteAccountForm
          scope="account"
          unsentCount={unsentCount}
          confirmLabel={t('settings:deletion.member.confirm')}
        />
        <Button variant="secondary" label={t('cancel')} onPress={closeDeletion} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
