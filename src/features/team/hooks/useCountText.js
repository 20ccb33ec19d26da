import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../i18n';

/** Returns `getCountText(count)`, which gives a text such as "12 leads". */
export function useCountText(metric = 'leads') {
  const {t} = useTranslation('team');
  const {formatNumber} = useFormatters();
  return count => `${formatNumber(count)} ${t(`${metric}.unit`, {count})}`;
}
