import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SearchBar} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {selectAreLeadsLoading} from '../../../sync';

function LeadSearchBar({leadCount, query, onChange}) {
  const {t} = useTranslation('leads');
  const {formatNumber} = useFormatters();
  const isLoading = useSelector(selectAreLeadsLoading);
  const countValues = {count: leadCount, formattedCount: formatNumber(leadCount)};
  return (
    <SearchBar
      label={t('list.search')}
      placeholder={isLoading ? t('list.search') : t('list.searchPlaceholder', countValues)}
      value={query}
      onChangeText={onChange}
    />
  );
}

export default memo(LeadSearchBar);
