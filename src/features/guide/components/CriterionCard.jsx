import {LIMITS} from '@fairjot/domain';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, FormTextField, IconButton, Row, spacing, Text} from '../../../design-system';
import {Minus, Plus, Trash2} from '../../../design-system/icons';

export default function CriterionCard({control, index, totalWeight, onRename, onRemove}) {
  const {t} = useTranslation('guide');
  const {field} = useController({control, name: `criteria.${index}.weight`});
  const weight = field.value;
  const text = t('criteria.name', {position: index + 1});

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name={`criteria.${index}.name`}
        label={text}
        placeholder={t('criteria.namePlaceholder')}
        isLabelHidden
        enterKeyHint="done"
        onChangeText={onRename}
        trailing={
          <IconButton
            variant="plain"
            icon={Trash2}
            label={t('removeNamed', {text})}
            onPress={onRemove}
          />
        }
      />
      <Row gap="xs">
        <View style={styles.share}>
          <Text variant="label">{t('criteria.weight')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('criteria.share', {percent: Math.round((100 * weight) / totalWeight)})}
          </Text>
        </View>
        <IconButton
          isRepeatable
          icon={Minus}
          label={t('criteria.decrease', {text})}
          haptic="selection"
          isDisabled={weight <= 1}
          onPress={() => field.onChange(weight - 1)}
        />
        <Text aria-live="polite" variant="heading" align="center" style={styles.weight}>
          {`×${weight}`}
        </Text>
        <IconButton
          isRepeatable
          icon={Plus}
          label={t('criteria.increase', {text})}
          haptic="selection"
          isDisabled={weight >= LIMITS.criterionWeight}
          onPress={() => field.onChange(weight + 1)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md},
  share: {flex: 1, paddingLeft: spacing.xs},
  weight: {minWidth: 44},
});
