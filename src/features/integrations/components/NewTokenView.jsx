import {useTranslation} from 'react-i18next';
import {getApiUrl} from '../../../api/serverAddress';
import {usePlatform, usePreferences} from '../../../contexts';
import {
  Banner,
  Button,
  Card,
  Header,
  Screen,
  SectionHeader,
  Text,
  useToast,
} from '../../../design-system';
import {Share} from '../../../design-system/icons';

/** Shows a token's secret, which the server returns only once and the device never stores. */
export default function NewTokenView({token, secret, onDone}) {
  const {t} = useTranslation('integrations');
  const {share} = usePlatform();
  const apiUrl = getApiUrl(usePreferences().preferences.servers.currentOrigin);
  const {showError} = useToast();

  async function shareSecret() {
    try {
      await share.shareText(secret);
    } catch {
      showError(t('created.shareFailed'));
    }
  }

  const footer = (
    <>
      <Button icon={Share} label={t('created.share')} onPress={shareSecret} />
      <Button variant="secondary" label={t('common:done')} onPress={onDone} />
    </>
  );
  return (
    <Screen header={<Header title={token.name} onBack={onDone} />} footer={footer}>
      <Banner message={t('created.warning')} />
      <SectionHeader title={t('created.token')} />
      <Card>
        <Text selectable variant="bodyStrong">
          {secret}
        </Text>
      </Card>
      <SectionHeader title={t('created.address')} />
      <Card>
        <Text selectable>{`${apiUrl}/feed`}</Text>
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('created.usage')}
      </Text>
    </Screen>
  );
}
