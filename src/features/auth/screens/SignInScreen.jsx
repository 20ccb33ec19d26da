import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePreferences} from '../../../contexts';
import {Card, ContentColumn, mediaColors, Screen, spacing, useTheme} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import BrandHero, {HERO_OVERLAP} from '../components/BrandHero';
import SignInForm from '../components/SignInForm';
import {useCachedBranding} from '../useCachedBranding';

export default function SignInScreen({navigation, route}) {
  const {colors} = useTheme();
  const {currentOrigin} = usePreferences().preferences.servers;
  const {mode = 'signIn', serverOrigin = currentOrigin, invitation} = route.params ?? {};
  const cachedBranding = useCachedBranding();
  // The last team's logo must not vouch for another server.
  const {teamName, logoUri} = serverOrigin === currentOrigin ? cachedBranding : {};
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
      <ContentColumn>
        <Card style={styles.card}>
          <SignInForm
            initialMode={mode}
            serverOrigin={serverOrigin}
            invitation={invitation}
            onChangeServer={origin => navigation.setParams({serverOrigin: origin})}
            onForgotPassword={email =>
              navigation.navigate(ROUTES.PASSWORD_RESET, {email, serverOrigin})
            }
          />
        </Card>
      </ContentColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  card: {gap: spacing.md, marginTop: -HERO_OVERLAP, marginHorizontal: spacing.lg},
});
