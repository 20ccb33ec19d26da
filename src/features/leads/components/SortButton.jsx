import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, SelectSheet} from '../../../design-system';
import {ArrowUpDown} from '../../../design-system/icons';
import {SORT_ORDERS} from '../listQuery';

export default function SortButton({sortOrder, onChange}) {
  const {t} = useTranslation('leads');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label={t('sort.title')}
        variant={sortOrder === 'newest' ? 'tinted' : 'filled'}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        isOpen={isSheetOpen}
        title={t('sort.title')}
        options={SORT_ORDERS.map(value => ({value, label: t(`sort.${value}`)}))}
        value={sortOrder}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
