import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  ContentColumn,
  GradientSurface,
  mediaColors,
  radius,
  spacing,
  TeamLogo,
  Text,
  useTheme,
} from '../../../design-system';
import {ScanLine} from '../../../design-system/icons';
import Scrim from './Scrim';
import StartImage from './StartImage';

/** How far the panel below a BrandHero overlaps it. */
export const HERO_OVERLAP = 36;

// White text keeps a contrast of 4.5:1 under this scrim, even on a white image.
const TEXT_SCRIM = {startOpacity: 0, endOpacity: 0.62, fadeHeight: 140};

/** The team's logo and name on its start image or gradient. `children` render above the logo. */
export default function BrandHero({teamName, logoUri, startImageUri, style, children}) {
  const {t} = useTranslation('auth');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const textColor = startImageUri ? mediaColors.foreground : colors.onPrimary;
  return (
    <GradientSurface style={[styles.hero, {paddingTop: insets.top + spacing.lg}, style]}>
      {startImageUri ? (
        <StartImage uri={startImageUri} />
      ) : (
        <View style={[styles.ring, {borderColor: colors.onPrimary}]} />
      )}
      {children}
      <View>
        {startImageUri && <Scrim {...TEXT_SCRIM} style={styles.scrim} />}
        <ContentColumn style={styles.identity}>
          {logoUri ? (
            <View style={[styles.tile, {backgroundColor: mediaColors.foreground}]}>
              <TeamLogo uri={logoUri} label={t('logo', {teamName})} />
            </View>
          ) : (
            <View style={[styles.tile, {backgroundColor: colors.onPrimary}]}>
              <ScanLine size={28} color={colors.primary} />
            </View>
          )}
          <Text role="heading" variant="display" color={textColor} numberOfLines={2}>
            {teamName ?? t('appName')}
          </Text>
          <Text color={textColor} style={styles.tagline}>
            {t('tagline')}
          </Text>
        </ContentColumn>
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxl,
    paddingBottom: HERO_OVERLAP + spacing.xxl,
    borderRadius: 0,
  },
  identity: {gap: spacing.xxs},
  // Fades in above and behind the logo, and extends to the hero's edges.
  scrim: {top: -72, right: -spacing.xxl, bottom: -HERO_OVERLAP - spacing.xxl, left: -spacing.xxl},
  ring: {
    position: 'absolute',
    top: -40,
    right: -70,
    width: 260,
    height: 260,
    borderWidth: 44,
    borderRadius: radius.full,
    opacity: 0.08,
  },
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    height: 56,
    paddingHorizontal: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radius.lg,
  },
  tagline: {maxWidth: 280},
});
