import {NavigationContext} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {EmptyState, Screen, useIsWideWindow, useTheme} from '../../../design-system';
import {Contact} from '../../../design-system/icons';
import {selectCurrentEvent, selectLeadById} from '../../../sync';
import {LeadSelectionContext} from '../LeadSelectionContext';
import LeadDetailScreen from './LeadDetailScreen';
import LeadsScreen from './LeadsScreen';

/** Lead detail beside the list. Going back closes the lead. */
function LeadPane({leadId, navigation, onClose}) {
  const {t} = useTranslation('leads');
  const paneNavigation = useMemo(() => ({...navigation, goBack: onClose}), [navigation, onClose]);
  const isInCurrentEvent = useSelector(
    state => selectLeadById(state, leadId)?.eventId === selectCurrentEvent(state)?.id,
  );

  if (!isInCurrentEvent) {
    return (
      <Screen>
        <EmptyState icon={Contact} title={t('pane.title')} message={t('pane.message')} />
      </Screen>
    );
  }
  return (
    <NavigationContext value={paneNavigation}>
      <LeadDetailScreen key={leadId} navigation={paneNavigation} route={{params: {leadId}}} />
    </NavigationContext>
  );
}

/** The list, and in a wide window the selected lead beside it. */
export default function LeadsTab(props) {
  const {colors} = useTheme();
  const isWide = useIsWideWindow();
  const [leadId, setLeadId] = useState(null);
  const closeLead = useCallback(() => setLeadId(null), []);
  const selection = useMemo(
    () => (isWide ? {leadId, selectLead: setLeadId} : null),
    [isWide, leadId],
  );

  return (
    <View style={styles.panes}>
      <View style={isWide ? [styles.list, {borderColor: colors.border}] : styles.fill}>
        <LeadSelectionContext value={selection}>
          <LeadsScreen {...props} />
        </LeadSelectionContext>
      </View>
      {isWide && (
        <View style={styles.fill}>
          <LeadPane leadId={leadId} navigation={props.navigation} onClose={closeLead} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  list: {width: '48%', maxWidth: 400, borderRightWidth: 1},
  fill: {flex: 1},
});
