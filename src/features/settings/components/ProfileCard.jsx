import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Badge, Card, spacing, Text, useTheme} from '../../../design-system';
import {ChevronRight} from '../../../design-system/icons';

export default function ProfileCard({member, onPress}) {
  const {t} = useTranslation('settings');
  const {colors} = useTheme();
  return (
    <Card accessibilityHint={t('profile.open')} onPress={onPress} style={styles.card}>
      <Avatar name={member.displayName} size={56} />
      <View style={styles.details}>
        <Text variant="subheading" numberOfLines={2}>
          {member.displayName}
        </Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {member.email}
        </Text>
        <Badge
          tone={member.role === 'admin' ? 'primary' : 'neutral'}
          label={t(`roles.${member.role}`)}
          style={styles.badge}
        />
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  details: {flex: 1},
  badge: {alignSelf: 'flex-start', marginTop: spacing.xs},
});
