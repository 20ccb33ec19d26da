import {parseGoal} from '@fairjot/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar, IconTile, ListGroup, SectionHeader, spacing, Text} from '../../../design-system';
import {Users} from '../../../design-system/icons';
import {getGoalFieldName} from '../targetForm';
import GoalRow from './GoalRow';
import SharedGoalSheet from './SharedGoalSheet';

/** A component of its own, so that a keystroke renders this line and not every row. */
function GoalSum({control, fieldNames}) {
  const {t} = useTranslation('team');
  const texts = useWatch({control, name: fieldNames});
  const sum = texts.reduce((total, text) => total + (parseGoal(text ?? '') ?? 0), 0);
  return (
    <Text variant="caption" color="textSecondary">
      {sum > 0 ? t('targets.sum', {sum}) : t('targets.hint')}
    </Text>
  );
}

/** The team's and the members' goal fields for one metric. */
export default function TargetFields({form, metric, members}) {
  const {t} = useTranslation('team');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const memberFieldNames = members.map(member => getGoalFieldName(metric, member.id));

  function applyToAllMembers(text) {
    memberFieldNames.forEach(name => form.setValue(name, text, {shouldDirty: true}));
    form.clearErrors(memberFieldNames);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListGroup>
        <GoalRow
          control={form.control}
          name={getGoalFieldName(metric, null)}
          leading={<IconTile icon={Users} />}
          title={t('teamTarget')}
          label={t('teamTarget')}
        />
      </ListGroup>
      <SectionHeader
        title={t('members.title')}
        actionLabel={t('targets.setAll')}
        onAction={() => setIsSheetOpen(true)}
        style={styles.header}
      />
      <GoalSum control={form.control} fieldNames={memberFieldNames} />
      <ListGroup>
        {members.map((member, index) => (
          <GoalRow
            key={member.id}
            control={form.control}
            name={memberFieldNames[index]}
            leading={<Avatar name={member.displayName} size={36} />}
            title={member.displayName}
            label={t('targets.memberGoal', {name: member.displayName})}
          />
        ))}
      </ListGroup>
      <SharedGoalSheet
        isOpen={isSheetOpen}
        metric={metric}
        memberCount={members.length}
        onApply={applyToAllMembers}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: spacing.sm, marginBottom: -spacing.sm},
});
