import {MEMBER_FIGURES_AUDIENCES} from '@fairjot/domain';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {OptionRow, spacing, Text} from '../../../design-system';
import {TeamFieldsForm} from '../../../forms';

const schema = object();

function AudienceField({control}) {
  const {t} = useTranslation('team');
  const {field} = useController({control, name: 'memberFiguresAudience'});
  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('audience.introduction')}
      </Text>
      <View role="radiogroup" aria-label={t('audience.title')} style={styles.options}>
        {MEMBER_FIGURES_AUDIENCES.map(audience => (
          <OptionRow
            key={audience}
            label={t(`audience.${audience}.name`)}
            description={t(`audience.${audience}.description`)}
            isSelected={audience === field.value}
            onPress={() => field.onChange(audience)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('audience.hint')}
      </Text>
    </>
  );
}

export default function MemberFiguresScreen() {
  const {t} = useTranslation('team');
  return (
    <TeamFieldsForm
      title={t('audience.title')}
      savedMessage={t('audience.saved')}
      schema={schema}
      fieldLabels={{memberFiguresAudience: t('audience.title')}}
      formatValue={(_, audience) => t(`audience.${audience}.name`)}
      renderFields={form => <AudienceField control={form.control} />}
    />
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
