import {createDefaultPurpose, LIMITS, PURPOSE_CHANNELS, sortLanguages} from '@fairjot/domain';
import {useState} from 'react';
import {useController, useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {
  ActionSheet,
  Banner,
  Button,
  ListGroup,
  SectionHeader,
  SwitchRow,
  Text,
} from '../../../design-system';
import {ListChecks, Mail, Phone, Plus} from '../../../design-system/icons';
import {selectTeam} from '../../../sync';
import PurposeCard from './PurposeCard';

const ICONS_BY_CHANNEL = {email: Mail, phone: Phone, other: ListChecks};

export default function PurposeFields({form}) {
  const {t} = useTranslation('consent');
  const {control} = form;
  const team = useSelector(selectTeam);
  // By default the library's row key would replace each purpose's `id` in `fields`.
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'consentPurposes',
    keyName: 'rowKey',
  });
  const {field: doubleOptIn} = useController({control, name: 'isDoubleOptIn'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasChannel = channel => fields.some(purpose => purpose.channel === channel);

  /** The first email or phone purpose starts with the default wording. */
  function addPurpose(channel) {
    const id = createUuid();
    const purpose =
      channel === 'other' || hasChannel(channel)
        ? {id, channel, name: '', texts: {de: '', en: ''}}
        : createDefaultPurpose(id, channel, team);
    append(purpose, {shouldFocus: false});
  }

  // Renaming one purpose can resolve the error that another one shows.
  function revalidatePurposes() {
    if (form.formState.isSubmitted) {
      form.trigger('consentPurposes');
    }
  }

  return (
    <>
      <SectionHeader title={t('editor.purposes')} />
      <Text variant="bodySmall" color="textSecondary">
        {t('editor.purposesIntro')}
      </Text>
      {fields.map(({rowKey, channel}, index) => (
        <PurposeCard
          key={rowKey}
          control={control}
          index={index}
          channel={channel}
          languages={sortLanguages(team)}
          onChangeText={revalidatePurposes}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < LIMITS.purposesPerTeam ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('editor.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Banner tone="neutral" message={t('editor.full', {limit: LIMITS.purposesPerTeam})} />
      )}
      {hasChannel('email') && (
        <>
          <ListGroup>
            <SwitchRow
              label={t('editor.doubleOptIn')}
              value={doubleOptIn.value}
              onChange={doubleOptIn.onChange}
            />
          </ListGroup>
          <Text variant="bodySmall" color="textSecondary">
            {t('editor.doubleOptInHint')}
          </Text>
        </>
      )}
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('editor.add')}
        actions={PURPOSE_CHANNELS.map(channel => ({
          icon: ICONS_BY_CHANNEL[channel],
          label: t(`editor.channels.${channel}`),
          onPress: () => addPurpose(channel),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
