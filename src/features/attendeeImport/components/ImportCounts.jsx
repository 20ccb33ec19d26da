import {StyleSheet, View} from 'react-native';
import {Card, Divider, Row, spacing, Text, useTheme} from '../../../design-system';
import {IdCard} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import {useImportTexts} from '../hooks/useImportTexts';

export default function ImportCounts({report, isOutdated}) {
  const {t} = useImportTexts();
  const {formatNumber} = useFormatters();
  const {colors} = useTheme();
  const counts = {
    created: report.createdCount,
    updated: report.updatedCount,
    skipped: report.skips.reduce((total, skip) => total + skip.rowCount, 0),
  };
  return (
    <Card aria-busy={isOutdated} style={[styles.card, isOutdated && styles.outdated]}>
      <Row isWrapping align="stretch">
        {Object.entries(counts).map(([name, count]) => (
          <View
            key={name}
            accessible
            aria-label={`${t(`counts.${name}`)}: ${formatNumber(count)}`}
            style={styles.count}>
            <Text variant="title" color={count > 0 ? 'textPrimary' : 'textSecondary'}>
              {formatNumber(count)}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t(`counts.${name}`)}
            </Text>
          </View>
        ))}
      </Row>
      {report.completedLeadCount > 0 && (
        <>
          <Divider />
          <Row>
            <IdCard size={18} color={colors.primaryText} />
            <Text variant="label" style={styles.note}>
              {t('counts.leads', {count: report.completedLeadCount})}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  outdated: {opacity: 0.5},
  count: {flexGrow: 1, flexBasis: 'auto', minWidth: 48, alignItems: 'center'},
  note: {flex: 1},
});
