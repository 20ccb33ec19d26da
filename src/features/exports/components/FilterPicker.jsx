import {MIN_SCORE_OPTIONS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, Row, SegmentedControl} from '../../../design-system';

const FILTERS = ['all', 'favorites', 'minScore'];

/** `onChange` receives `{filter}` or `{minScore}`. */
export default function FilterPicker({options, onChange}) {
  const {t} = useTranslation('exports');
  // Beside a CRM's scopes, "All" would name two things.
  const context = options.format;
  return (
    <>
      <SegmentedControl
        label={t('filter')}
        options={FILTERS.map(filter => ({value: filter, label: t(`filters.${filter}`, {context})}))}
        value={options.filter}
        onChange={filter => onChange({filter})}
      />
      {options.filter === 'minScore' && (
        <Row role="radiogroup" aria-label={t('filters.minScore')} isWrapping>
          {MIN_SCORE_OPTIONS.map(minScore => (
            <Chip
              key={minScore}
              role="radio"
              label={t('minScoreOption', {minScore})}
              isSelected={minScore === options.minScore}
              onPress={() => onChange({minScore})}
              style={styles.chip}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {flexGrow: 1},
});
