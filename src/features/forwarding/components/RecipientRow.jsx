import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Badge, Pressable, spacing, Text} from '../../../design-system';
import {Check, CircleAlert, Clock, MailX, Pause} from '../../../design-system/icons';

const APPEARANCES_BY_STATUS = {
  invited: {tone: 'neutral', icon: Clock},
  undeliverable: {tone: 'danger', icon: CircleAlert},
  confirmed: {tone: 'success', icon: Check},
  unsubscribed: {tone: 'warning', icon: MailX},
  paused: {tone: 'warning', icon: Pause},
};

export default function RecipientRow({recipient: {name, email, status}, onPress}) {
  const {t} = useTranslation('forwarding');
  return (
    <Pressable pressedScale={0.99} onPress={onPress} style={styles.row}>
      <Avatar name={name} size={40} />
      <View style={styles.lines}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {email}
        </Text>
        <Badge
          {...APPEARANCES_BY_STATUS[status]}
          label={t(`recipients.statuses.${status}.label`)}
          style={styles.badge}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  lines: {flex: 1},
  badge: {alignSelf: 'flex-start', marginTop: spacing.xs},
});
