import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, ConfirmSheet, Header, Screen, spacing, useToast} from '../../../design-system';
import {RefreshCw} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {selectFailedItems, useSession} from '../../../sync';
import OutboxItemCard from '../components/OutboxItemCard';
import StatusCard from '../components/StatusCard';
import {selectChangeItems} from '../selectors';

export default function SyncStatusScreen() {
  const {t} = useTranslation('sync');
  const session = useSession();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const changeItems = useSelector(selectChangeItems);
  const failedItems = useSelector(selectFailedItems);
  const [isSyncing, setIsSyncing] = useState(false);
  const [itemToDiscard, setItemToDiscard] = useState(null);

  const items = useMemo(
    () => [...failedItems, ...changeItems.filter(item => item.status !== 'failed')],
    [failedItems, changeItems],
  );
  const showError = error => toast.showError(getErrorMessage(error));

  async function syncEverything() {
    setIsSyncing(true);
    await session.retryItems(failedItems.map(item => item.id)).catch(showError);
    if (!(await session.syncNow())) {
      toast.showError(t('syncFailed'));
    }
    setIsSyncing(false);
  }

  function discardItem() {
    session.discardItem(itemToDiscard.id).catch(showError);
    setItemToDiscard(null);
  }

  return (
    <Screen
      header={<Header title={t('title')} />}
      isScrollable={false}
      isPadded={false}
      footer={
        <Button
          icon={RefreshCw}
          label={t(failedItems.length > 0 ? 'retryAll' : 'syncNow')}
          isLoading={isSyncing}
          onPress={syncEverything}
        />
      }>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={StatusCard}
        renderItem={({item}) => (
          <OutboxItemCard
            item={item}
            onRetry={() => session.retryItems([item.id]).catch(showError)}
            onDiscard={() => setItemToDiscard(item)}
          />
        )}
      />
      <ConfirmSheet
        isOpen={itemToDiscard !== null}
        isDestructive
        title={t('discardSheet.title')}
        message={t(
          itemToDiscard?.operation?.op === 'lead.create'
            ? 'discardSheet.leadMessage'
            : 'discardSheet.message',
        )}
        confirmLabel={t('discardSheet.confirm')}
        onConfirm={discardItem}
        onClose={() => setItemToDiscard(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg},
});
