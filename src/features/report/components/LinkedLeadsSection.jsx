import {getDisplayName} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar, Card, ListRow, SectionHeader, spacing} from '../../../design-system';
import {useFocusedSelector, useLeadName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectLinkedLeads} from '../selectors';

export default function LinkedLeadsSection({lead}) {
  const {t} = useTranslation('report');
  const navigation = useNavigation();
  const getLeadName = useLeadName();
  const linkedLeads = useFocusedSelector(state => selectLinkedLeads(state, lead));

  if (linkedLeads.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('colleague.section')} />
      {linkedLeads.map(linkedLead => (
        <ListRow
          key={linkedLead.id}
          leading={<Avatar name={getDisplayName(linkedLead)} size={36} />}
          title={getLeadName(linkedLead)}
          subtitle={linkedLead.title}
          onPress={() => navigation.push(ROUTES.LEAD_DETAIL, {leadId: linkedLead.id})}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.md, paddingBottom: spacing.xs},
});
