import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Row, spacing, Text} from '../../../../design-system';
import {useFormatters} from '../../../../i18n';

const TONES_BY_STATUS = {
  notAsked: 'neutral',
  declined: 'neutral',
  pending: 'warning',
  granted: 'success',
  signed: 'success',
  withdrawn: 'danger',
};
const TIME_PROPERTIES_BY_STATUS = {
  signed: 'signedAt',
  granted: 'confirmedAt',
  withdrawn: 'withdrawnAt',
};

/** `reading` is one of `readConsent`'s purposes, or has their `status` and times. */
export default function PurposeRow({label, reading}) {
  const {t} = useTranslation('consent');
  const {formatDateTime} = useFormatters();
  const timeProperty = TIME_PROPERTIES_BY_STATUS[reading.status];
  return (
    <View accessible style={styles.purpose}>
      <Row isWrapping style={styles.titleLine}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Badge tone={TONES_BY_STATUS[reading.status]} label={t(`statuses.${reading.status}`)} />
      </Row>
      {reading[timeProperty] && (
        <Text variant="caption" color="textSecondary">
          {t(`status.${timeProperty}`, {time: formatDateTime(reading[timeProperty])})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  purpose: {gap: spacing.xxs, paddingVertical: spacing.xs},
  titleLine: {justifyContent: 'space-between'},
  label: {flexShrink: 1},
});
