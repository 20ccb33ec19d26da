import {GradientSurface, ThemeProvider, useTheme} from '../../../design-system';

/** A gradient card in the team's color, or in green when the target is reached. */
export default function TargetSurface({isReached, ...props}) {
  const {colors, isDark} = useTheme();
  const surface = <GradientSurface {...props} />;
  return isReached ? (
    <ThemeProvider primaryColor={colors.success} appearance={isDark ? 'dark' : 'light'}>
      {surface}
    </ThemeProvider>
  ) : (
    surface
  );
}
