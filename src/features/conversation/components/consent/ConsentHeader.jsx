import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TeamMark} from '../../../../components';
import {IconButton, Row, SegmentedControl, spacing} from '../../../../design-system';
import {X} from '../../../../design-system/icons';

/** Each language is named in itself, so that a visitor finds theirs. */
export default function ConsentHeader({languages, language, onChangeLanguage}) {
  const {t} = useTranslation('consent');
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton icon={X} label={t('close')} onPress={() => navigation.goBack()} />
      <View style={styles.mark}>
        <TeamMark isCompact />
      </View>
      {languages.length > 1 && (
        <SegmentedControl
          label={t('form.language')}
          options={languages.map(value => ({value, label: t('languageName', {lng: value})}))}
          value={language}
          onChange={onChangeLanguage}
          style={styles.languages}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  mark: {flex: 1},
  languages: {minWidth: 148},
});
