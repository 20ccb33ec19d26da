import {chooseMergeRoles} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Avatar, Button, Card, ListRow, Row, Text, useTheme} from '../../../design-system';
import {Copy, GitMerge} from '../../../design-system/icons';
import {useLeadName, useMemberName, useSaveChange} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectActor} from '../../../sync';
import {selectDuplicate} from '../selectors';

export default function DuplicateCard({lead}) {
  const {t} = useTranslation('duplicates');
  const {colors} = useTheme();
  const {formatRelativeTime} = useFormatters();
  const navigation = useNavigation();
  const getLeadName = useLeadName();
  const getMemberName = useMemberName();
  const saveChange = useSaveChange();
  const actor = useSelector(selectActor);
  const duplicate = useSelector(state => selectDuplicate(state, lead));
  if (!duplicate) {
    return null;
  }
  const canMerge = chooseMergeRoles(lead, duplicate, actor) !== null;
  const openMerge = () =>
    navigation.navigate(ROUTES.MERGE, {leadId: lead.id, otherLeadId: duplicate.id});

  function dismissDuplicate() {
    const payload = {otherLeadId: duplicate.id};
    saveChange({op: 'duplicate.dismiss', leadId: lead.id, payload}, t('dismissed'));
  }

  return (
    <Card style={{borderColor: colors.warning}}>
      <Row>
        <Copy size={18} color={colors.warning} />
        <Text role="heading" variant="subheading" style={styles.title}>
          {t('possibleDuplicate')}
        </Text>
      </Row>
      <ListRow
        leading={<Avatar name={getLeadName(duplicate)} size={40} />}
        title={getLeadName(duplicate)}
        subtitle={`${getMemberName(duplicate.ownerId)} · ${formatRelativeTime(duplicate.createdAt)}`}
        onPress={() => navigation.push(ROUTES.LEAD_DETAIL, {leadId: duplicate.id})}
      />
      {!canMerge && (
        <Text variant="bodySmall" color="textSecondary">
          {t('notPermitted')}
        </Text>
      )}
      <Row isWrapping>
        {canMerge && (
          <Button
            size="small"
            icon={GitMerge}
            label={t('compare')}
            onPress={openMerge}
            style={styles.button}
          />
        )}
        <Button
          size="small"
          variant="secondary"
          label={t('notDuplicate')}
          onPress={dismissDuplicate}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
  button: {flexGrow: 1},
});
