import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card, ContentColumn, mediaColors, Screen, spacing, useTheme} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import BrandHero, {HERO_OVERLAP} from '../components/BrandHero';
import SignInForm from '../components/SignInForm';
import {useCachedBranding} from '../useCachedBranding';

export default function SignInScreen({navigation, route}) {
  const {colors} = useTheme();
  const {mode = 'signIn', invitation} = route.params ?? {};
  const {teamName, logoUri} = useCachedBranding();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const statusBarBackground = (
    <View style={[styles.statusBar, {height: insets.top, backgroundColor: colors.primary}]} />
  );
  return (
    <Screen
      header={isScrolled && statusBarBackground}
      onScroll={({nativeEvent}) => setIsScrolled(nativeEvent.contentOffset.y > spacing.lg)}
      isFullWidth
      hasTopInset={false}
      isStatusBarLight={colors.onPrimary === mediaColors.foreground}>
      <BrandHero teamName={teamName} logoUri={logoUri} />
      <View style={styles.margins}>
        <ContentColumn>
          <Card style={styles.card}>
            <SignInForm
              initialMode={mode}
              invitation={invitation}
              onForgotPassword={email => navigation.navigate(ROUTES.PASSWORD_RESET, {email})}
            />
          </Card>
        </ContentColumn>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  // Outside the column, so that a wide window aligns the card with the hero's text.
  margins: {paddingHorizontal: spacing.lg},
  card: {gap: spacing.md, marginTop: -HERO_OVERLAP},
});
