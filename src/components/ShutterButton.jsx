import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {mediaColors, Pressable, radius, spacing} from '../design-system';

export default function ShutterButton({isCapturing, isDisabled, onPress}) {
  const {t} = useTranslation('scan');
  return (
    <Pressable
      aria-label={t('shutter')}
      aria-busy={isCapturing}
      isDisabled={isDisabled || isCapturing}
      isRepeatable
      disabledOpacity={0.7}
      haptic="impact"
      pressedScale={0.9}
      onPress={onPress}
      style={styles.ring}>
      <View style={styles.disc}>
        {isCapturing && <ActivityIndicator aria-hidden color={mediaColors.background} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 78,
    height: 78,
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: mediaColors.foreground,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: mediaColors.foreground,
  },
});
