import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {LoadingScreen} from '../../../components';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  ListGroup,
  Screen,
  Text,
  useToast,
} from '../../../design-system';
import {CloudOff, KeyRound, Plus} from '../../../design-system/icons';
import {RequestConfirmSheet} from '../../../forms';
import {useServerData} from '../../../hooks';
import {selectIsOnline, useSession} from '../../../sync';
import {createApiToken, loadApiTokens, revokeApiToken} from '../api';
import NewTokenView from '../components/NewTokenView';
import TokenNameSheet from '../components/TokenNameSheet';
import TokenRow from '../components/TokenRow';

export default function ApiTokensScreen() {
  const {t} = useTranslation('integrations');
  const {api} = useSession();
  const {showSuccess} = useToast();
  const isOnline = useSelector(selectIsOnline);
  const request = useServerData(loadApiTokens);
  const [isNaming, setIsNaming] = useState(false);
  const [creation, setCreation] = useState(null);
  const [tokenToRevoke, setTokenToRevoke] = useState(null);
  const tokens = request.data;

  // The server can have acted although its response was lost, so a failure reloads the list too.
  async function createToken(name) {
    setCreation(await createApiToken(api, name).finally(request.reload));
    setIsNaming(false);
  }

  async function revokeToken() {
    await revokeApiToken(api, tokenToRevoke.id).finally(request.reload);
    showSuccess(t('revoke.done'));
  }

  if (creation) {
    return <NewTokenView {...creation} onDone={() => setCreation(null)} />;
  }
  if (!tokens) {
    return <LoadingScreen title={t('title')} request={request} />;
  }
  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button icon={Plus} label={t('create.title')} onPress={() => setIsNaming(true)} />}>
      {!isOnline && <Banner icon={CloudOff} message={t('offline')} />}
      {isOnline && request.error && <Banner message={t('outdated')} onPress={request.reload} />}
      {tokens.length === 0 ? (
        <EmptyState icon={KeyRound} title={t('emptyTitle')} message={t('introduction')} />
      ) : (
        <>
          <Text variant="bodySmall" color="textSecondary">
            {t('introduction')}
          </Text>
          <ListGroup>
            {tokens.map(token => (
              <TokenRow key={token.id} token={token} onRevoke={() => setTokenToRevoke(token)} />
            ))}
          </ListGroup>
          <Text variant="caption" color="textSecondary">
            {t('hint')}
          </Text>
        </>
      )}
      <TokenNameSheet isOpen={isNaming} onSubmit={createToken} onClose={() => setIsNaming(false)} />
      <RequestConfirmSheet
        isDestructive
        isOpen={tokenToRevoke !== null}
        title={t('revoke.title', {name: tokenToRevoke?.name})}
        message={t('revoke.message')}
        confirmLabel={t('revoke.confirm')}
        onConfirm={revokeToken}
        onClose={() => setTokenToRevoke(null)}
      />
    </Screen>
  );
}
