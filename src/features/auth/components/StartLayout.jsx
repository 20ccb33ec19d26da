import {StyleSheet, View} from 'react-native';
import {
  ContentColumn,
  mediaColors,
  radius,
  Screen,
  spacing,
  useBottomInset,
  useTheme,
} from '../../../design-system';
import {useCachedBranding} from '../useCachedBranding';
import BrandHero, {HERO_OVERLAP} from './BrandHero';
import CardIllustration from './CardIllustration';

/** The branded full-screen layout, with `children` in a panel at the bottom. */
export default function StartLayout({children}) {
  const {colors} = useTheme();
  const branding = useCachedBranding();
  const bottomInset = useBottomInset();
  const hasImage = branding.startImageUri !== null;
  return (
    <Screen
      isFullWidth
      hasTopInset={false}
      isStatusBarLight={hasImage || colors.onPrimary === mediaColors.foreground}
      backgroundColor={colors.surface}
      contentStyle={styles.content}>
      <BrandHero {...branding} style={styles.hero}>
        {!hasImage && <CardIllustration />}
      </BrandHero>
      <View
        style={[
          styles.panel,
          {backgroundColor: colors.surface, paddingBottom: bottomInset + spacing.lg},
        ]}>
        <ContentColumn style={styles.actions}>{children}</ContentColumn>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 0},
  hero: {flexGrow: 1},
  actions: {gap: spacing.sm},
  panel: {
    minHeight: 184,
    justifyContent: 'center',
    marginTop: -HERO_OVERLAP,
    padding: spacing.xl,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
});
