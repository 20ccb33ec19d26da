import {foldAccents} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../tokens/layout';
import OptionRow from './OptionRow';
import SearchBar from './SearchBar';
import Text from './Text';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

/** The content of a SelectSheet. A long list gets a search field. */
export default function SelectOptions({options, value, onSelect}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({label}) =>
    foldAccents(label).includes(foldAccents(query.trim())),
  );
  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchBar value={query} placeholder={t('search')} onChangeText={setQuery} />
      )}
      <View role="radiogroup" style={styles.options}>
        {matchingOptions.map(({value: optionValue, ...option}) => (
          <OptionRow
            key={String(optionValue)}
            isSelected={optionValue === value}
            onPress={() => onSelect(optionValue)}
            {...option}
          />
        ))}
      </View>
      {matchingOptions.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('noResults')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
