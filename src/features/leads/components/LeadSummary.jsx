import {getDisplayName} from '@fairjot/domain';
import {StyleSheet, View} from 'react-native';
import {CardThumbnail} from '../../../components';
import {Avatar, Row, sizes, spacing, Text} from '../../../design-system';
import {useLeadName} from '../../../hooks';
import {getPositionParts} from '../leadText';
import RecognitionLine from './RecognitionLine';
import ScoreBadge from './ScoreBadge';

const THUMBNAIL_WIDTH = 68;
const LINE_PROPS = {variant: 'bodySmall', color: 'textSecondary', numberOfLines: 1};

function PositionLine({lead}) {
  // The company comes first, because a long line is cut short.
  const text = getPositionParts(lead).reverse().join(' · ') || lead.email;
  return text ? <Text {...LINE_PROPS}>{text}</Text> : null;
}

/**
 * The avatar, name, score and position of a lead, with `children` below. A scan without a name
 * shows its card and recognition status.
 */
export default function LeadSummary({lead, children}) {
  const name = useLeadName()(lead);
  const isUnnamed = getDisplayName(lead) === '';

  return (
    <Row gap="md" align="flex-start">
      {isUnnamed ? (
        <CardThumbnail lead={lead} width={THUMBNAIL_WIDTH} height={sizes.touchTarget} />
      ) : (
        <Avatar name={name} />
      )}
      <View style={styles.lines}>
        <View>
          <Row>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <ScoreBadge lead={lead} />
          </Row>
          {isUnnamed ? <RecognitionLine lead={lead} /> : <PositionLine lead={lead} />}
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
