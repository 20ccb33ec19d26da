import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Badge, Pressable, Row, spacing, Text, useTheme} from '../../../design-system';
import {ChevronRight} from '../../../design-system/icons';

/** With `onSelect(memberId)` the row is a button. */
function MemberRow({member: {id, displayName, email, role}, isCurrentMember, onSelect}) {
  const {t} = useTranslation('team');
  const {colors} = useTheme();
  const content = (
    <Row gap="md" style={styles.row}>
      <Avatar name={displayName} size={40} />
      <View style={styles.texts}>
        <Row isWrapping style={styles.title}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {isCurrentMember ? t('members.ownName', {name: displayName}) : displayName}
          </Text>
          {role === 'admin' && <Badge label={t('members.admin')} />}
        </Row>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {email}
        </Text>
      </View>
      {onSelect && <ChevronRight size={18} color={colors.textSecondary} />}
    </Row>
  );
  return onSelect ? (
    <Pressable pressedScale={0.99} onPress={() => onSelect(id)}>
      {content}
    </Pressable>
  ) : (
    content
  );
}

export default memo(MemberRow);

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
  texts: {flex: 1, gap: spacing.xxs},
  title: {rowGap: spacing.xxs},
  name: {maxWidth: '100%'},
});
