import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, IconButton, Row, sizes} from '../../../../design-system';
import {ArrowLeft} from '../../../../design-system/icons';

/** `onBack` is null on the first step and `onNext` on the last. Finish is always available. */
export default function StepButtons({isFinishPrimary, onBack, onNext, onFinish}) {
  const {t} = useTranslation('conversation');
  const finishAction = {label: t('finish'), onPress: onFinish};
  const nextAction = onNext && {label: t('next'), onPress: onNext};
  const [secondaryAction, primaryAction] =
    isFinishPrimary || !nextAction ? [nextAction, finishAction] : [finishAction, nextAction];

  return (
    <Row isWrapping>
      <IconButton
        icon={ArrowLeft}
        label={t('questionnaire.previous')}
        size={sizes.button}
        isDisabled={!onBack}
        onPress={onBack}
      />
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      <Button style={styles.primary} {...primaryAction} />
    </Row>
  );
}

const styles = StyleSheet.create({
  primary: {flexGrow: 1},
});
