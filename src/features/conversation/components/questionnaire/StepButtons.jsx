import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, IconButton, Row, sizes, spacing} from '../../../../design-system';
import {ArrowLeft} from '../../../../design-system/icons';

/**
 * The footer of a report's step. `onBack` is null on the first step and `onNext` on the last.
 * Without `hasInput`, Next reads Skip. `children` replace that button.
 */
export default function StepButtons({
  hasInput,
  isFinishPrimary = false,
  onBack,
  onNext,
  onFinish,
  children,
}) {
  const {t} = useTranslation('report');
  const isLastStep = !onNext && !children;

  return (
    <Row isWrapping>
      <IconButton
        icon={ArrowLeft}
        label={t('previous')}
        size={sizes.button}
        isDisabled={!onBack}
        onPress={onBack}
      />
      <Button
        variant={isFinishPrimary || isLastStep ? 'primary' : 'secondary'}
        label={t('finish')}
        onPress={onFinish}
        style={styles.button}
      />
      {children}
      {onNext && (
        <Button
          variant={hasInput && !isFinishPrimary ? 'primary' : 'secondary'}
          label={t(hasInput ? 'next' : 'skip')}
          onPress={onNext}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
