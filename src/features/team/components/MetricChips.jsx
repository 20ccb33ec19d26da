import {TARGET_METRICS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, Row, spacing} from '../../../design-system';

export default function MetricChips({value, onChange}) {
  const {t} = useTranslation('team');
  return (
    <Row role="radiogroup" aria-label={t('metric')} isWrapping style={styles.chips}>
      {TARGET_METRICS.map(metric => (
        <Chip
          key={metric}
          role="radio"
          label={t(`${metric}.name`)}
          isSelected={metric === value}
          onPress={() => onChange(metric)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: {rowGap: 0, marginVertical: -spacing.xs},
});
