import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider, Pressable, sizes, spacing, Text, useTheme} from '../../../../design-system';
import {Pencil} from '../../../../design-system/icons';
import {useFormatters} from '../../../../i18n';

export default function SignerCaption({name, onPress}) {
  const {t} = useTranslation('conversation');
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  return (
    <>
      <Divider />
      <Pressable
        accessibilityHint={t('signature.changeName')}
        onPress={onPress}
        style={styles.caption}>
        <Text
          variant="bodySmall"
          color={name ? 'textSecondary' : 'primaryText'}
          align="center"
          numberOfLines={2}
          style={styles.text}>
          {`${name || t('signature.addName')} · ${formatDate(Date.now())}`}
        </Text>
        <Pencil size={14} color={colors.primaryText} />
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: {flexShrink: 1},
});
