import {getDisplayName, getTitledName} from '@fairjot/domain';
import {StyleSheet, View} from 'react-native';
import {Avatar, Row, spacing, Text} from '../../../design-system';
import {useLeadName} from '../../../hooks';
import {ConsentBadge} from '../../conversation';
import {MailBadges} from '../../mail';
import {SyncBadge} from '../../syncStatus';
import {getPositionParts} from '../leadText';

export default function LeadHero({lead}) {
  const getLeadName = useLeadName();
  const name = getTitledName(lead) || getLeadName(lead);
  const positionText = getPositionParts(lead).join(' · ');
  return (
    <Row gap="md">
      <Avatar name={getDisplayName(lead)} size={60} />
      <View style={styles.lines}>
        <Text selectable role="heading" variant="heading">
          {name}
        </Text>
        {positionText ? (
          <Text selectable variant="bodySmall" color="textSecondary">
            {positionText}
          </Text>
        ) : null}
        <Row gap="xs" isWrapping style={styles.badges}>
          <SyncBadge lead={lead} hasLabel />
          <ConsentBadge lead={lead} />
          <MailBadges lead={lead} />
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1},
  badges: {marginTop: spacing.xs},
});
