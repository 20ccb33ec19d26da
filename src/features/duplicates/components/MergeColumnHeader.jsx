import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ZoomableCard} from '../../../components';
import {Avatar, Badge, Card, spacing, Text} from '../../../design-system';
import {useLeadName, useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';

const MAX_CARD_WIDTH = 140;

/** Identifies one of the two leads above its column of values. */
export default function MergeColumnHeader({lead, isSurvivor}) {
  const {t} = useTranslation('duplicates');
  const {formatDayMonth, formatTime} = useFormatters();
  const {width} = useWindowDimensions();
  const name = useLeadName()(lead);
  const ownerName = useMemberName()(lead.ownerId);

  return (
    <Card style={styles.column}>
      <Badge
        tone={isSurvivor ? 'success' : 'neutral'}
        label={t(isSurvivor ? 'survivor' : 'source')}
      />
      {lead.cardImageId ? (
        <ZoomableCard lead={lead} width={Math.min(width * 0.36, MAX_CARD_WIDTH)} />
      ) : (
        <Avatar name={name} size={56} />
      )}
      <Text variant="bodyStrong" align="center" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {`${ownerName}\n${formatDayMonth(lead.createdAt)}, ${formatTime(lead.createdAt)}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, alignItems: 'center', padding: spacing.md, paddingHorizontal: spacing.sm},
});
