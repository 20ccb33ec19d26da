import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../../design-system';

export default function ViewerSpinner() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('loading')}
      color={colors.primaryText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {position: 'absolute', top: '40%', alignSelf: 'center'},
});
