import {addDays, getFirstWorkdayAfter} from '@fairjot/domain';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip, DateField, FormTextField, Row, SelectField} from '../../../design-system';
import {useMemberName} from '../../../hooks';
import {selectActiveMembers, selectEventById, selectMemberId} from '../../../sync';
import {getToday} from '../getToday';

const STEP_SUGGESTIONS = ['call', 'quote', 'meeting'];

function getDueDateSuggestions(event, today) {
  return [
    {name: 'tomorrow', date: addDays(today, 1)},
    {name: 'afterFair', date: getFirstWorkdayAfter(event)},
    {name: 'nextWeek', date: addDays(today, 7)},
  ].filter(({date}) => date > today);
}

export default function FollowUpFields({control, eventId}) {
  const {t} = useTranslation('followUps');
  const getMemberName = useMemberName();
  const members = useSelector(selectActiveMembers);
  const memberId = useSelector(selectMemberId);
  const event = useSelector(state => selectEventById(state, eventId));
  const {field: nextStep} = useController({control, name: 'nextStep'});
  const {field: assigneeId} = useController({control, name: 'assigneeId'});
  const {field: dueDate} = useController({control, name: 'dueDate'});

  const colleagueIds = members.map(member => member.id).filter(id => id !== memberId);
  const assigneeOptions = [
    ...[memberId, ...colleagueIds].map(id => ({value: id, label: getMemberName(id)})),
    {value: null, label: t('unassigned')},
  ];

  return (
    <>
      <View>
        <FormTextField
          control={control}
          name="nextStep"
          label={t('nextStep')}
          enterKeyHint="done"
        />
        <Row isWrapping style={styles.chips}>
          {STEP_SUGGESTIONS.map(name => t(`steps.${name}`)).map(step => (
            <Chip
              key={step}
              label={step}
              isSelected={nextStep.value === step}
              onPress={() => nextStep.onChange(step)}
            />
          ))}
        </Row>
      </View>
      <SelectField
        label={t('assignee')}
        options={assigneeOptions}
        value={assigneeId.value}
        onChange={assigneeId.onChange}
      />
      <View>
        <DateField label={t('dueDate')} value={dueDate.value} onChange={dueDate.onChange} />
        <Row isWrapping style={styles.chips}>
          {getDueDateSuggestions(event, getToday()).map(({name, date}) => (
            <Chip
              key={name}
              label={t(`dates.${name}`)}
              isSelected={dueDate.value === date}
              onPress={() => dueDate.onChange(date)}
            />
          ))}
          {dueDate.value && <Chip label={t('dates.none')} onPress={() => dueDate.onChange(null)} />}
        </Row>
      </View>
    </>
  );
}

// A chip already carries the padding of its touch target.
const styles = StyleSheet.create({chips: {rowGap: 0}});
