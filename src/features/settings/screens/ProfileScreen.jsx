import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {Avatar, FormTextField, spacing, Text} from '../../../design-system';
import {createLineSchema, nameSchema, phoneSchema, SettingsForm} from '../../../forms';
import {selectCurrentMember, useSession} from '../../../sync';
import {saveProfile} from '../api';

const schema = object({
  displayName: nameSchema,
  position: createLineSchema(LIMITS.nameLength, {isOptional: true}),
  phone: phoneSchema,
});

export default function ProfileScreen() {
  const {t} = useTranslation('settings');
  const session = useSession();
  const member = useSelector(selectCurrentMember);
  return (
    <SettingsForm
      title={t('profile.title')}
      savedMessage={t('profile.saved')}
      schema={schema}
      defaultValues={{
        displayName: member.displayName,
        position: member.position,
        phone: member.phone,
      }}
      onSave={profile => saveProfile(session, profile)}
      renderFields={form => (
        <>
          <View style={styles.identity}>
            <Avatar name={member.displayName} size={88} />
            <Text color="textSecondary" align="center">
              {member.email}
            </Text>
          </View>
          <FormTextField
            control={form.control}
            name="displayName"
            type="name"
            label={t('profile.name')}
            hint={t('profile.nameHint')}
            autoComplete="name"
            {...form.getNextProps('position')}
          />
          <FormTextField
            control={form.control}
            name="position"
            type="name"
            label={t('profile.position')}
            autoComplete="organization-title"
            {...form.getNextProps('phone')}
          />
          <FormTextField
            control={form.control}
            name="phone"
            type="phone"
            label={t('common:fields.phone')}
            hint={t('profile.detailsHint')}
            autoComplete="tel"
            {...form.submitProps}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg},
});
