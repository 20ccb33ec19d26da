import {getAttendeeName} from '@fairjot/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GroupedRowSurface} from '../../../components';
import {
  Avatar,
  Badge,
  MAX_COMPACT_FONT_SCALE,
  Pressable,
  spacing,
  Text,
} from '../../../design-system';
import {Check} from '../../../design-system/icons';
import {joinAttendeeFields} from '../joinAttendeeFields';

const AVATAR_SIZE = 40;

/** With `isMeeting`, the time takes the avatar's position. */
function AttendeeRow({attendee, hasCome, isMeeting, isFirst, isLast, onPress}) {
  const {t} = useTranslation('attendees');
  const name = getAttendeeName(attendee);
  const subtitle = joinAttendeeFields(
    attendee,
    isMeeting ? ['company', 'accountOwner'] : ['company', 'city'],
  );

  return (
    <GroupedRowSurface isFirst={isFirst} isLast={isLast}>
      <Pressable pressedScale={0.99} onPress={() => onPress(attendee)} style={styles.row}>
        {isMeeting ? (
          <Text
            variant="label"
            color={hasCome ? 'textSecondary' : 'primaryText'}
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.time}>
            {attendee.meetingTime ?? '–'}
          </Text>
        ) : (
          <Avatar name={name} size={AVATAR_SIZE} />
        )}
        <View style={styles.lines}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          {subtitle !== '' && (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {hasCome && <Badge tone="success" icon={Check} label={t('hasCome')} />}
      </Pressable>
    </GroupedRowSurface>
  );
}

export default memo(AttendeeRow);

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  time: {minWidth: AVATAR_SIZE, fontVariant: ['tabular-nums']},
  lines: {flex: 1},
});
