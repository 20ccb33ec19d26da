import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {X} from '../icons';
import {mediaColors} from '../tokens/colors';
import {spacing} from '../tokens/layout';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';
import ZoomableImage from './ZoomableImage';

/** A full-screen zoomable image, with a spinner while `uri` is null. `actions` are media IconButtons. */
export default function ImageViewer({isOpen, uri, label, actions, onClose}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay isOpen label={label} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={styles.background}>
        {uri ? (
          <ZoomableImage key={uri} uri={uri} label={label} />
        ) : (
          <ActivityIndicator aria-label={t('loading')} color={mediaColors.foreground} />
        )}
      </View>
      <Row style={[styles.toolbar, {top: insets.top + spacing.sm}]}>
        <IconButton variant="media" icon={X} label={t('close')} onPress={onClose} />
        <Row>{actions}</Row>
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {flex: 1, justifyContent: 'center', backgroundColor: mediaColors.background},
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'space-between',
  },
});
