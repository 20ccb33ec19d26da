import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {usePlatform} from '../../../../contexts';
import {
  Banner,
  Button,
  Header,
  Overlay,
  QrCode,
  Screen,
  spacing,
  Text,
  useTheme,
} from '../../../../design-system';
import {CloudOff} from '../../../../design-system/icons';
import {selectIsOnline} from '../../../../sync';

function NoticeAddress({url}) {
  const {t} = useTranslation('consent');
  return (
    <>
      <Text role="heading" variant="heading" align="center">
        {t('privacy.scanTitle')}
      </Text>
      <QrCode value={url} label={t('privacy.code')} size={220} style={styles.code} />
      <Text color="textSecondary" align="center">
        {url}
      </Text>
    </>
  );
}

function NoticeScreen({url, onClose}) {
  const {t} = useTranslation('consent');
  const {colors} = useTheme();
  const {WebViewer} = usePlatform();
  const isOnline = useSelector(selectIsOnline);
  const [status, setStatus] = useState('loading');
  const [isCodeChosen, setIsCodeChosen] = useState(false);
  const isUnavailable = status === 'failed' || (!isOnline && status !== 'loaded');
  const isCodeShown = isUnavailable || isCodeChosen;

  function showPage() {
    setStatus('loading');
    setIsCodeChosen(false);
  }

  const footer = (
    <>
      {!isCodeShown && (
        <Button
          variant="text"
          label={t('privacy.showCode')}
          onPress={() => setIsCodeChosen(true)}
        />
      )}
      {isCodeShown && isOnline && (
        <Button variant="text" label={t('privacy.showPage')} onPress={showPage} />
      )}
      <Button label={t('privacy.back')} onPress={onClose} />
    </>
  );
  return (
    <Screen
      isScrollable={isCodeShown}
      isFullWidth={!isCodeShown}
      header={<Header title={t('privacy.title')} onBack={onClose} />}
      footer={footer}
      contentStyle={isCodeShown && styles.address}>
      {isUnavailable && (
        <Banner tone="neutral" icon={CloudOff} message={t('privacy.unavailable')} />
      )}
      {isCodeShown ? (
        <NoticeAddress url={url} />
      ) : (
        <WebViewer
          url={url}
          onLoad={() => setStatus(current => (current === 'failed' ? current : 'loaded'))}
          onError={() => setStatus('failed')}
          style={styles.page}
        />
      )}
      {!isCodeShown && status === 'loading' && (
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.primaryText}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Screen>
  );
}

/**
 * Lies above the signature screen, which keeps its ticks and strokes. It opens no other app, since
 * the visitor holds the device. Their own phone can read the QR code when this one is offline.
 */
export default function PrivacyNotice({url, onClose}) {
  const {t} = useTranslation('consent');
  return (
    <Overlay isOpen label={t('privacy.title')} onClose={onClose}>
      <NoticeScreen url={url} onClose={onClose} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  address: {gap: spacing.lg},
  code: {alignSelf: 'center'},
});
