import {useTranslation} from 'react-i18next';
import {RefreshCw, TriangleAlert} from '../icons';
import EmptyState from './EmptyState';

export default function ErrorState({title, onRetry, isRetrying = false, ...props}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      tone="danger"
      icon={TriangleAlert}
      title={title ?? t('loadFailed')}
      action={
        onRetry && {label: t('retry'), icon: RefreshCw, isLoading: isRetrying, onPress: onRetry}
      }
      {...props}
    />
  );
}
