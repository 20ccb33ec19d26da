import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  IconButton,
  MAX_COMPACT_FONT_SCALE,
  mediaColors,
  Row,
  Screen,
  sizes,
  spacing,
  Text,
} from '../../../../design-system';
import {X} from '../../../../design-system/icons';

/** A screen that is dark in both themes, for a camera image or a photo. */
export default function MediaScreen({title, action, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const header = (
    <Row style={styles.header}>
      <IconButton variant="media" icon={X} label={t('close')} onPress={navigation.goBack} />
      <Text
        role="heading"
        aria-live="polite"
        variant="subheading"
        color={mediaColors.foreground}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
  return (
    <Screen
      header={header}
      isScrollable={false}
      isFullWidth
      isStatusBarLight
      backgroundColor={mediaColors.background}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  title: {flex: 1},
  action: {width: sizes.touchTarget},
});
