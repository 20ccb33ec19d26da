import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  EmptyState,
  Screen,
  useBackHandler,
  useIsWideWindow,
  useTheme,
} from '../../../design-system';
import {Contact} from '../../../design-system/icons';
import {selectCurrentEventId, selectLeadById} from '../../../sync';
import {LeadSelectionContext} from '../LeadSelectionContext';
import LeadDetailScreen from './LeadDetailScreen';
import LeadsScreen from './LeadsScreen';

/** Lead detail beside the list. Going back closes the lead. */
function LeadPane({leadId, navigation, onClose}) {
  const paneNavigation = useMemo(() => ({...navigation, goBack: onClose}), [navigation, onClose]);
  useBackHandler(useIsFocused(), onClose);
  return (
    <NavigationContext value={paneNavigation}>
      <LeadDetailScreen navigation={paneNavigation} route={{params: {leadId}}} />
    </NavigationContext>
  );
}

function EmptyPane() {
  const {t} = useTranslation('leads');
  return (
    <Screen>
      <EmptyState icon={Contact} title={t('pane.title')} message={t('pane.message')} />
    </Screen>
  );
}

/**
 * The list, and in a wide window the selected lead beside it. If the window becomes narrow, that
 * lead stays mounted and hides the list, so that a rotation keeps its open sheet and typed text.
 */
export default function LeadsTab(props) {
  const {colors} = useTheme();
  const isWide = useIsWideWindow();
  const [leadId, setLeadId] = useState(null);
  const closeLead = useCallback(() => setLeadId(null), []);
  const isLeadOpen = useSelector(
    state =>
      leadId !== null && selectLeadById(state, leadId)?.eventId === selectCurrentEventId(state),
  );
  const selection = useMemo(
    () => (isWide ? {leadId, selectLead: setLeadId} : null),
    [isWide, leadId],
  );
  const listStyle = isWide ? [styles.list, {borderColor: colors.border}] : styles.fill;

  return (
    <View style={styles.panes}>
      <View style={[listStyle, isLeadOpen && !isWide && styles.hidden]}>
        <LeadSelectionContext value={selection}>
          <LeadsScreen {...props} />
        </LeadSelectionContext>
      </View>
      {(isWide || isLeadOpen) && (
        <View style={styles.fill}>
          {isLeadOpen ? (
            <LeadPane
              key={leadId}
              leadId={leadId}
              navigation={props.navigation}
              onClose={closeLead}
            />
          ) : (
            <EmptyPane />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  list: {width: '48%', maxWidth: 400, borderRightWidth: 1},
  fill: {flex: 1},
  hidden: {display: 'none'},
});
