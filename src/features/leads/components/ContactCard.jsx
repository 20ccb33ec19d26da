import {CHOICE_FIELDS, getDialNumber, getFieldValue} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ZoomableCard} from '../../../components';
import {usePlatform} from '../../../contexts';
import {
  Card,
  Divider,
  Pressable,
  Row,
  sizes,
  spacing,
  Text,
  useTheme,
  useToast,
} from '../../../design-system';
import {Globe, Link, Mail, Phone, Plus, Smartphone} from '../../../design-system/icons';
import {useConsent, useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {OptOutWarningSheet} from '../../mail';
import {getAddressText} from '../leadText';

const getPhoneUrl = phone => `tel:${getDialNumber(phone)}`;
// An address may contain `?` and `&`, which would otherwise add headers to the mail.
const getMailUrl = email => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

const MAX_CODE_LINE_COUNT = 4;
const LINKS = [
  {field: 'email', icon: Mail, labelKey: 'detail.mail', getUrl: getMailUrl},
  {field: 'phone', icon: Phone, labelKey: 'detail.call', getUrl: getPhoneUrl, isPhone: true},
  {field: 'mobile', icon: Smartphone, labelKey: 'detail.call', getUrl: getPhoneUrl, isPhone: true},
  {field: 'website', icon: Globe, labelKey: 'detail.open', getUrl: url => url},
  {field: 'profileUrl', icon: Link, labelKey: 'detail.open', getUrl: url => url},
];

function ContactLink({icon: Icon, text, isPhone, ...props}) {
  const {colors} = useTheme();
  return (
    <Pressable pressedScale={0.99} style={[styles.link, !isPhone && styles.fullWidth]} {...props}>
      <Icon size={18} color={colors.textSecondary} />
      {/* A long email address wraps before the @. */}
      <View style={styles.linkText}>
        {text.split(/(?=@)/).map((part, index) => (
          <Text key={index} variant="bodySmall" style={styles.shrink}>
            {part}
          </Text>
        ))}
      </View>
    </Pressable>
  );
}

/** The card image, the address, who captured the lead, and links that call, mail and browse. */
export default function ContactCard({lead}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const {share} = usePlatform();
  const {showError} = useToast();
  const {formatDateTime} = useFormatters();
  const getMemberName = useMemberName();
  const coCapturerNames = lead.coCapturerIds.map(getMemberName).join(', ');
  const {optedOutAt} = useConsent(lead);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const addressText = getAddressText(lead);
  const choiceText = CHOICE_FIELDS.filter(field => lead[field])
    .map(field => t(`common:choices.${field}.${lead[field]}`))
    .join(' · ');
  const isReachable = Boolean(lead.email || lead.phone || lead.mobile);

  const openUrl = url => share.openUrl(url).catch(() => showError(t('detail.openFailed')));

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.links}>
        {LINKS.filter(({field}) => lead[field]).map(({field, labelKey, getUrl, ...linkProps}) => {
          const value = getFieldValue(lead, field);
          const text = value.replace(/^https?:\/\//, '');
          return (
            <ContactLink
              key={field}
              role="link"
              aria-label={t(labelKey, {value: text})}
              {...linkProps}
              text={text}
              onPress={() =>
                field === 'email' && optedOutAt ? setIsWarningOpen(true) : openUrl(getUrl(value))
              }
            />
          );
        })}
        {!isReachable && (
          <ContactLink
            icon={Plus}
            text={t('detail.addContactDetails')}
            onPress={() =>
              navigation.navigate(ROUTES.LEAD_EDIT, {leadId: lead.id, focusField: 'email'})
            }
          />
        )}
      </View>
      <Divider />
      <Row gap="md" style={styles.origin}>
        {lead.cardImageId && <ZoomableCard lead={lead} width={104} />}
        <View style={styles.lines}>
          {addressText ? (
            <Text selectable variant="bodySmall">
              {addressText}
            </Text>
          ) : null}
          {choiceText !== '' && <Text variant="bodySmall">{choiceText}</Text>}
          {lead.badgeCode !== '' && (
            <Text selectable variant="bodySmall" numberOfLines={MAX_CODE_LINE_COUNT}>
              {t('badge.code', {code: lead.badgeCode})}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {getMemberName(lead.ownerId)} · {formatDateTime(lead.createdAt)}
          </Text>
          {coCapturerNames !== '' && (
            <Text variant="caption" color="textSecondary">
              {t('detail.coCapturers', {names: coCapturerNames})}
            </Text>
          )}
        </View>
      </Row>
      {optedOutAt && (
        <OptOutWarningSheet
          email={lead.email}
          optedOutAt={optedOutAt}
          isOpen={isWarningOpen}
          onConfirm={() => openUrl(getMailUrl(lead.email))}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.lg},
  // The two phone numbers share a line where they fit.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fullWidth: {width: '100%'},
  linkText: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap'},
  shrink: {flexShrink: 1},
  origin: {paddingVertical: spacing.md},
  lines: {flex: 1, gap: spacing.xs},
});
