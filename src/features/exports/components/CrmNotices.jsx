import {CRM_PRESETS} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner, Card, Pressable, sizes, spacing, Text, useTheme} from '../../../design-system';
import {
  Building2,
  ChevronRight,
  Database,
  Eye,
  GitMerge,
  MailX,
  Type,
} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {selectCrmSettings} from '../selectors';

const NOTICES = [
  {name: 'unreviewed', icon: Eye, tone: 'warning'},
  {name: 'incomplete', icon: Building2, tone: 'warning'},
  {name: 'beforeRestore', icon: Database, tone: 'warning'},
  {name: 'duplicate', icon: GitMerge, tone: 'warning'},
  {name: 'tooLong', icon: Type, tone: 'neutral'},
  {name: 'optedOut', icon: MailX, tone: 'neutral'},
];

function NoticeRow({icon: Icon, tone, text, onPress}) {
  const {colors, tones} = useTheme();
  return (
    <Pressable onPress={onPress} pressedScale={0.99} style={styles.row}>
      <Icon size={18} color={tones[tone].text} />
      <Text variant="bodySmall" style={styles.text}>
        {text}
      </Text>
      <ChevronRight size={18} color={colors.textSecondary} />
    </Pressable>
  );
}

/** What needs attention before a CRM export. Each row opens its leads. */
export default function CrmNotices({eventId, scopePreview: {leadCount, leadIdsByNotice}}) {
  const {t} = useTranslation('exports');
  const navigation = useNavigation();
  const {preset} = useSelector(selectCrmSettings);
  const notices = NOTICES.filter(({name}) => leadIdsByNotice[name].length > 0);
  const textValues = {crm: CRM_PRESETS[preset].name, fields: t(`crm.requiredFields.${preset}`)};

  function openLeads(name) {
    const filters = {leadIds: leadIdsByNotice[name]};
    const title = t(`crm.notices.${name}.title`);
    navigation.navigate(ROUTES.FILTERED_LEADS, {title, filters, eventId});
  }

  if (leadCount === 0) {
    return <Banner tone="neutral" message={t('crm.noLeads')} />;
  }
  if (notices.length === 0) {
    return <Banner tone="success" message={t('crm.ready', textValues)} />;
  }
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {t('crm.beforeExport')}
      </Text>
      {notices.map(({name, icon, tone}) => (
        <NoticeRow
          key={name}
          icon={icon}
          tone={tone}
          text={t(`crm.notices.${name}.text`, {...textValues, count: leadIdsByNotice[name].length})}
          onPress={() => openLeads(name)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: {flex: 1},
});
