import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {Avatar, FormTextField, spacing, Text} from '../../../design-system';
import {nameSchema, SettingsForm} from '../../../forms';
import {selectCurrentMember, useSession} from '../../../sync';
import {saveDisplayName} from '../api';

const schema = object({displayName: nameSchema});

export default function ProfileScreen() {
  const {t} = useTranslation('settings');
  const session = useSession();
  const member = useSelector(selectCurrentMember);
  return (
    <SettingsForm
      title={t('profile.title')}
      savedMessage={t('profile.saved')}
      schema={schema}
      defaultValues={{displayName: member.displayName}}
      onSave={({displayName}) => saveDisplayName(session, displayName)}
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
