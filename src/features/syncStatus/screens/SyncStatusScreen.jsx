import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, ConfirmSheet, Header, Screen, spacing, useToast} from '../../../design-system';
import {RefreshCw} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectFailedItems, selectLeadById, useSession} from '../../../sync';
import {FollowUpSheet} from '../../followUps';
import ChangeValues from '../components/ChangeValues';
import OutboxItemCard from '../components/OutboxItemCard';
import StatusCard from '../components/StatusCard';
import {getRefusedEdit} from '../refusedEdit';
import {selectChangeItems} from '../selectors';

export default function SyncStatusScreen({navigation}) {
  const {t} = useTranslation('sync');
  const session = useSession();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const changeItems = useSelector(selectChangeItems);
  const failedItems = useSelector(selectFailedItems);
  const [isSyncing, setIsSyncing] = useState(false);
  const [itemToDiscard, setItemToDiscard] = useState(null);
  const [followUp, setFollowUp] = useState(null);
  const followUpLead = useSelector(state => followUp && selectLeadById(state, followUp.leadId));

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

  function openCorrection(item) {
    const {leadId, errorField: focusField} = item;
    const refusedEdit = getRefusedEdit(session.store.getState(), item);
    if (refusedEdit.form === 'followUp') {
      setFollowUp({leadId, refusedEdit, isOpen: true});
    } else {
      navigation.navigate(ROUTES.LEAD_EDIT, {leadId, focusField, refusedEdit});
    }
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
            onCorrect={() => openCorrection(item)}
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
        onClose={() => setItemToDiscard(null)}>
        {itemToDiscard && <ChangeValues item={itemToDiscard} />}
      </ConfirmSheet>
      {followUpLead && (
        <FollowUpSheet
          lead={followUpLead}
          refusedEdit={followUp.refusedEdit}
          isOpen={followUp.isOpen}
          onClose={() => setFollowUp({...followUp, isOpen: false})}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg},
});
