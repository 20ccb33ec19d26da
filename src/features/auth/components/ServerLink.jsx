import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatHost} from '../../../api/serverAddress';
import {Pressable, sizes, spacing, Text, useTheme} from '../../../design-system';
import {ChevronDown} from '../../../design-system/icons';

/** Names the built-in server in one caption line, since most users never change it. */
export default function ServerLink({origin, isDisabled, onChange}) {
  const {t} = useTranslation('auth');
  const {colors} = useTheme();
  const text = `${t('server.label')}: ${formatHost(origin)}`;
  return (
    <Pressable
      aria-label={`${text}. ${t('server.title')}`}
      isDisabled={isDisabled}
      onPress={onChange}
      style={styles.link}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      <ChevronDown size={14} color={colors.textSecondary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.md,
  },
  text: {flexShrink: 1},
});
