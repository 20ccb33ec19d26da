import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {useTheme, useToast} from '../design-system';
import {useSession} from '../sync';

/** Pull to refresh: syncs at once, and says so when that fails. */
export function useRefresh() {
  const {t} = useTranslation('leads');
  const {colors} = useTheme();
  const session = useSession();
  const {showError} = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLeads() {
    setIsRefreshing(true);
    const isSynced = await session.syncNow();
    setIsRefreshing(false);
    if (!isSynced) {
      showError(t('list.refreshFailed'));
    }
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshLeads}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
    />
  );
  return {isRefreshing, refreshLeads, refreshControl};
}
