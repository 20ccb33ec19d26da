import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button, ProgressBar, Row, spacing, Text, useTheme} from '../../../design-system';

export default function ExportProgress({step, fraction, onCancel}) {
  const {t} = useTranslation('exports');
  const {colors} = useTheme();
  const label = t(`steps.${step}`);
  return (
    <View style={styles.progress}>
      <Row>
        <ActivityIndicator aria-hidden color={colors.primaryText} />
        <Text aria-live="polite" variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {fraction > 0 && (
          <Text variant="label" color="textSecondary">
            {t('percent', {percent: Math.round(fraction * 100)})}
          </Text>
        )}
      </Row>
      {/* The key restarts the bar for each step, so that it does not animate backwards. */}
      <ProgressBar key={step} label={label} fraction={fraction} />
      {onCancel && <Button variant="secondary" label={t('cancel')} onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: spacing.md, paddingTop: spacing.xs},
  label: {flex: 1},
});
