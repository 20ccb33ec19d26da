import {StyleSheet, View} from 'react-native';
import {useIosAnnouncement} from '../hooks/useIosAnnouncement';
import {ChevronRight, CircleAlert, CircleCheck, Info} from '../icons';
import {useTheme} from '../ThemeProvider';
import {radius, sizes, spacing} from '../tokens/layout';
import Pressable from './Pressable';
import Text from './Text';

const ICONS_BY_TONE = {
  primary: Info,
  neutral: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

/** An inline notice with the role 'alert', or a button if `onPress` is set. */
export default function Banner({message, tone = 'warning', icon, onPress, style}) {
  const {tint, text} = useTheme().tones[tone];
  useIosAnnouncement(tone === 'danger' ? message : null);
  const Icon = icon ?? ICONS_BY_TONE[tone];
  const bannerStyle = [styles.banner, {backgroundColor: tint}, style];
  const content = (
    <>
      <Icon size={18} color={text} />
      <Text variant="label" color={text} style={styles.message}>
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Pressable aria-live="polite" onPress={onPress} pressedScale={0.985} style={bannerStyle}>
      {content}
      <ChevronRight size={18} color={text} />
    </Pressable>
  ) : (
    <View accessible role="alert" aria-live="polite" style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  message: {flex: 1},
});
