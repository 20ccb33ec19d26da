import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAuth, usePreferences} from '../../../contexts';
import {Banner, Button, Row} from '../../../design-system';
import {CloudUpload} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import LoadingNotice from '../components/LoadingNotice';
import StartLayout from '../components/StartLayout';
import {useConfirmedInvitation} from '../useConfirmedInvitation';

const NOTICE_TONES_BY_END_REASON = {
  SESSION_EXPIRED: 'warning',
  MEMBER_REMOVED: 'warning',
  ACCOUNT_DELETED: 'success',
};

export default function StartScreen({navigation}) {
  const {t} = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const {status, endReason, unsentCount, requestError, restoreSession} = useAuth();
  const {memberId} = usePreferences().preferences;
  const noticeTone = NOTICE_TONES_BY_END_REASON[endReason];
  const openSignIn = mode => navigation.navigate(ROUTES.SIGN_IN, {mode});

  // This screen stays mounted below the sign-in and password reset screens.
  useConfirmedInvitation(
    () => status === 'signedOut',
    invitation => navigation.navigate(ROUTES.SIGN_IN, {mode: 'joinTeam', invitation}, {pop: true}),
  );

  return (
    <StartLayout>
      {status === 'loading' && <LoadingNotice message={t('loading')} />}
      {status === 'failed' && (
        <>
          <Banner
            tone="danger"
            message={requestError ? getErrorMessage(requestError) : t('restoreFailed')}
          />
          <Button label={t('retry')} onPress={() => restoreSession(memberId)} />
        </>
      )}
      {status === 'signedOut' && (
        <>
          {noticeTone && <Banner tone={noticeTone} message={t(`notices.${endReason}`)} />}
          {endReason === 'MEMBER_REMOVED' && unsentCount > 0 && (
            <Banner icon={CloudUpload} message={t('removed.unsent', {count: unsentCount})} />
          )}
          <Button label={t('signIn')} onPress={() => openSignIn('signIn')} />
          <Row align="stretch">
            {['newTeam', 'joinTeam'].map(mode => (
              <Button
                key={mode}
                variant="secondary"
                label={t(`modes.${mode}`)}
                onPress={() => openSignIn(mode)}
                style={styles.half}
              />
            ))}
          </Row>
        </>
      )}
    </StartLayout>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
