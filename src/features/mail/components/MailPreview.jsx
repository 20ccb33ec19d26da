import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {TeamMark} from '../../../components';
import {Card, Divider, radius, Row, spacing, Text, useTheme} from '../../../design-system';
import {Download, IdCard, Link, ShieldCheck} from '../../../design-system/icons';
import {selectCurrentMember, selectTeam} from '../../../sync';

const ICONS_BY_KIND = {optIn: ShieldCheck, document: Download, link: Link, card: IdCard};

function MaterialLink({material}) {
  const {colors} = useTheme();
  const Icon = ICONS_BY_KIND[material.kind];
  return (
    <Row style={[styles.link, {backgroundColor: colors.primaryTint}]}>
      <Icon size={16} color={colors.primaryText} />
      <Text variant="label" color="primaryText" style={styles.linkTitle}>
        {material.title}
      </Text>
    </Row>
  );
}

/** The mail as the recipient gets it. `footer` replaces the team's `{mailFooter, privacyUrl}`. */
export default function MailPreview({
  toEmail,
  subject,
  body,
  language,
  materials = [],
  hasSenderCard,
  hasOptInLink,
  footer,
}) {
  const {t} = useTranslation('mail');
  const team = useSelector(selectTeam);
  const {displayName} = useSelector(selectCurrentMember);
  const {mailFooter, privacyUrl} = footer ?? team;
  const footerLinks = [privacyUrl && 'preview.privacy', 'preview.optOut']
    .filter(Boolean)
    .map(key => t(key, {lng: language}));

  return (
    <Card isPadded={false}>
      <View style={styles.envelope}>
        {toEmail ? (
          <Text variant="caption" color="textSecondary">
            {t('to', {toEmail})}
          </Text>
        ) : null}
        <Text variant="bodyStrong" color={subject ? 'textPrimary' : 'textSecondary'}>
          {subject || t('preview.noSubject')}
        </Text>
      </View>
      <Divider />
      <View style={styles.content}>
        <TeamMark />
        <Text variant="bodySmall">{body}</Text>
        {materials.map(material => (
          <MaterialLink key={material.id} material={material} />
        ))}
        {hasSenderCard && <MaterialLink material={{kind: 'card', title: `${displayName}.vcf`}} />}
        {hasOptInLink && (
          <MaterialLink
            material={{kind: 'optIn', title: t('consent:optIn.link', {lng: language})}}
          />
        )}
      </View>
      <Divider />
      <View style={styles.envelope}>
        <Text variant="caption" color="textSecondary">
          {mailFooter || team.name}
        </Text>
        <Text variant="captionStrong" color="textSecondary">
          {footerLinks.join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  envelope: {gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  content: {gap: spacing.md, padding: spacing.lg},
  link: {padding: spacing.md, borderRadius: radius.md},
  linkTitle: {flex: 1},
});
