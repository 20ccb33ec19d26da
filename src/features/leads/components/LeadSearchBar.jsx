import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {SearchBar} from '../../../design-system';
import {selectAreLeadsLoading} from '../../../sync';

// In points at the default text size. “10.000 Leads durchsuchen” needs this much.
const MIN_FULL_PLACEHOLDER_WIDTH = 205;

function LeadSearchBar({leadCount, query, onChange}) {
  const {t} = useTranslation('leads');
  const isLoading = useSelector(selectAreLeadsLoading);
  const {fontScale} = useWindowDimensions();
  const [isNarrow, setIsNarrow] = useState(false);
  const keys = isNarrow
    ? {loading: 'common:search', loaded: 'list.shortSearchPlaceholder'}
    : {loading: 'list.search', loaded: 'list.searchPlaceholder'};
  return (
    <SearchBar
      label={t('list.search')}
      placeholder={isLoading ? t(keys.loading) : t(keys.loaded, {count: leadCount})}
      value={query}
      onChangeText={onChange}
      onLayout={({nativeEvent}) =>
        setIsNarrow(nativeEvent.layout.width < MIN_FULL_PLACEHOLDER_WIDTH * fontScale)
      }
    />
  );
}

export default memo(LeadSearchBar);
