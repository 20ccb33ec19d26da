import {MIN_SCORE_OPTIONS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip, Row, SegmentedControl, SelectField, spacing, useTheme} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {selectEvents} from '../../../sync';
import FormatPicker from './FormatPicker';

const FILTERS = ['all', 'favorites', 'minScore'];

/** `onChange` receives the changed ones of `{eventId, format, filter, minScore}`. */
export default function ExportOptions({options, isDisabled, onChange}) {
  const {t} = useTranslation('exports');
  const {formatDateRange} = useFormatters();
  const {colors, isDark} = useTheme();
  // The control's own dark track has the color of the sheet.
  const trackStyle = isDark && {backgroundColor: colors.background};
  const events = useSelector(selectEvents);
  const eventOptions = events.map(event => ({
    value: event.id,
    label: event.name,
    description: formatDateRange(event.startDate, event.endDate),
  }));
  return (
    <View aria-hidden={isDisabled} style={[styles.options, isDisabled && styles.disabled]}>
      <SelectField
        label={t('event')}
        options={eventOptions}
        value={options.eventId}
        onChange={eventId => onChange({eventId})}
      />
      <FormatPicker value={options.format} onChange={format => onChange({format})} />
      <SegmentedControl
        label={t('filter')}
        options={FILTERS.map(filter => ({value: filter, label: t(`filters.${filter}`)}))}
        value={options.filter}
        onChange={filter => onChange({filter})}
        style={trackStyle}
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
    </View>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.md},
  disabled: {opacity: 0.5, pointerEvents: 'none'},
  chip: {flexGrow: 1},
});
