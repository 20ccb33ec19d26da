import {StyleSheet} from 'react-native';
import {Card, mediaColors, Screen, spacing, useTheme} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import BrandHero, {HERO_OVERLAP} from '../components/BrandHero';
import SignInForm from '../components/SignInForm';
import {useCachedBranding} from '../useCachedBranding';

export default function SignInScreen({navigation, route}) {
  const {colors} = useTheme();
  const {teamName, logoUri} = useCachedBranding();
  return (
    <Screen
      isPadded={false}
      hasTopInset={false}
      isStatusBarLight={colors.onPrimary === mediaColors.foreground}>
      <BrandHero teamName={teamName} logoUri={logoUri} />
      <Card style={styles.card}>
        <SignInForm
          initialMode={route.params?.mode ?? 'signIn'}
          onForgotPassword={email => navigation.navigate(ROUTES.PASSWORD_RESET, {email})}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, marginTop: -HERO_OVERLAP, marginHorizontal: spacing.lg},
});
