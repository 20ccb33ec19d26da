import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, Row, spacing, Text, useTheme} from '../../../../design-system';
import {Square, SquareCheck} from '../../../../design-system/icons';

/** The text, boxes and privacy link as the signature's visitor saw and ticked them. */
export default function SignedText({signature: {consentTextSnapshot, purposes = [], privacyUrl}}) {
  const {t} = useTranslation('consent');
  const {colors} = useTheme();
  return (
    <View style={[styles.box, {backgroundColor: colors.neutralTintSubtle}]}>
      <Text selectable variant="bodySmall">
        {consentTextSnapshot}
      </Text>
      {purposes.map(({id, text, isTicked}) => {
        const Icon = isTicked ? SquareCheck : Square;
        return (
          <Row
            key={id}
            accessible
            role="group"
            aria-label={t(isTicked ? 'status.ticked' : 'status.unticked', {text})}
            style={styles.purpose}>
            <Icon size={18} color={isTicked ? colors.textPrimary : colors.textSecondary} />
            <Text variant="bodySmall" style={styles.purposeText}>
              {text}
            </Text>
          </Row>
        );
      })}
      {privacyUrl ? (
        <Text selectable variant="caption" color="textSecondary">
          {`${t('privacy.title')}: ${privacyUrl}`}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {gap: spacing.sm, padding: spacing.md, borderRadius: radius.md},
  purpose: {alignItems: 'flex-start'},
  purposeText: {flex: 1},
});
