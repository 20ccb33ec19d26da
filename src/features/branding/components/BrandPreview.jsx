import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Badge,
  Card,
  radius,
  Row,
  spacing,
  Text,
  ThemeProvider,
  useTheme,
} from '../../../design-system';
import {BrandHero} from '../../auth';

function SampleButton({label, background, color}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.button, {backgroundColor: colors[background]}]}>
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </View>
  );
}

/** The start screen as it looks with the unsaved values. */
export default function BrandPreview({primaryColor, ...heroProps}) {
  const {t} = useTranslation('branding');
  const {isDark, colors} = useTheme();
  return (
    <ThemeProvider primaryColor={primaryColor} appearance={isDark ? 'dark' : 'light'}>
      <Card accessible role="img" aria-label={t('preview')} isPadded={false} style={styles.card}>
        <BrandHero {...heroProps} style={styles.hero} />
        <Badge label={t('preview')} style={styles.badge} />
        <Row align="stretch" style={[styles.panel, {backgroundColor: colors.surface}]}>
          <SampleButton label={t('auth:signIn')} background="primary" color="onPrimary" />
          <SampleButton
            label={t('auth:modes.joinTeam')}
            background="neutralTint"
            color="textPrimary"
          />
        </Row>
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  hero: {paddingTop: spacing.xxxl + spacing.sm, paddingBottom: spacing.lg + radius.lg},
  badge: {position: 'absolute', top: spacing.md, right: spacing.md},
  panel: {
    marginTop: -radius.lg,
    padding: spacing.md,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  button: {flex: 1, justifyContent: 'center', padding: spacing.sm, borderRadius: radius.md},
});
