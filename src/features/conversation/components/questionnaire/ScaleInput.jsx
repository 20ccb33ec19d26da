import {MAX_SCALE_VALUE} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Pressable, radius, Row, Text, useTheme} from '../../../../design-system';
import {formatAnswerValue} from '../../answers';

const SCALE_VALUES = Array.from({length: MAX_SCALE_VALUE}, (_, index) => index + 1);

export default function ScaleInput({question, value, onChange}) {
  const {t} = useTranslation('conversation');
  const {colors} = useTheme();
  return (
    <>
      <Row role="radiogroup" aria-label={question.text}>
        {SCALE_VALUES.map(scaleValue => {
          const isSelected = scaleValue === value;
          return (
            <Pressable
              key={scaleValue}
              role="radio"
              aria-label={formatAnswerValue(scaleValue, t)}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => onChange(isSelected ? null : scaleValue)}
              style={[
                styles.value,
                {
                  backgroundColor: isSelected ? colors.primary : colors.surface,
                  borderColor: isSelected ? colors.primary : colors.border,
                },
              ]}>
              <Text variant="heading" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {scaleValue}
              </Text>
            </Pressable>
          );
        })}
      </Row>
      <Row style={styles.ends}>
        <Text variant="caption" color="textSecondary">
          {t('questionnaire.scaleLow')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('questionnaire.scaleHigh')}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  ends: {justifyContent: 'space-between'},
});
