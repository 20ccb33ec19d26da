import {getDisplayName} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Row, sizes, spacing, Text} from '../../../design-system';
import {useLeadName} from '../hooks/useLeadName';
import {getPositionText} from '../leadText';
import CardThumbnail from './CardThumbnail';
import ScoreBadge from './ScoreBadge';

const THUMBNAIL_WIDTH = 68;
const STATUS_KEYS = {pending: 'recognition.waiting', failed: 'recognition.unreadable'};

/**
 * The avatar, name, score and position of a lead, with `children` below. A scan without a name
 * shows its card and recognition status. `nameInset` keeps the name clear of a corner button.
 */
export default function LeadSummary({lead, nameInset = 0, children}) {
  const {t} = useTranslation('leads');
  const name = useLeadName()(lead);
  const isUnnamed = getDisplayName(lead) === '';
  const subtitle = isUnnamed
    ? t(STATUS_KEYS[lead.ocrStatus] ?? 'recognition.unnamed')
    : getPositionText(lead) || lead.email;

  return (
    <Row gap="md" align="flex-start">
      {isUnnamed ? (
        <CardThumbnail lead={lead} width={THUMBNAIL_WIDTH} height={sizes.touchTarget} />
      ) : (
        <Avatar name={name} />
      )}
      <View style={styles.lines}>
        <View style={{marginRight: nameInset}}>
          <Row>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <ScoreBadge lead={lead} />
          </Row>
          {subtitle ? (
            <Text
              variant="bodySmall"
              color={isUnnamed && lead.ocrStatus === 'failed' ? 'danger' : 'textSecondary'}
              numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs},
  name: {flexShrink: 1},
});
