import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatHost} from '../../../api/serverAddress';
import {Button, radius, Row, sizes, spacing, Text, useTheme} from '../../../design-system';
import {Server} from '../../../design-system/icons';

/** Names a server. The host wraps and is never cut, because its end tells whose it is. */
export default function ServerBox({origin, isDisabled, onChange}) {
  const {t} = useTranslation('auth');
  const {colors} = useTheme();
  return (
    <Row style={[styles.box, {backgroundColor: colors.neutralTintSubtle}]}>
      <Server size={20} color={colors.textSecondary} />
      <View accessible style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {t('server.label')}
        </Text>
        <Text variant="bodyStrong">{formatHost(origin)}</Text>
      </View>
      {onChange && (
        <Button
          variant="text"
          size="small"
          label={t('server.change')}
          aria-label={t('server.title')}
          isDisabled={isDisabled}
          onPress={onChange}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
  },
  texts: {flex: 1, paddingVertical: spacing.sm},
});
