import {DEFAULT_PRIMARY_COLOR} from '@fairjot/domain';
import {createTheme, GradientSurface, ThemeProvider} from '../../../design-system';

// The dark theme's green is a text color, and too bright for a whole card.
const REACHED_COLOR = createTheme(DEFAULT_PRIMARY_COLOR, 'light').colors.success;

/** A gradient card in the team's color, or in green when the target is reached. */
export default function TargetSurface({isReached, ...props}) {
  const surface = <GradientSurface {...props} />;
  return isReached ? (
    <ThemeProvider primaryColor={REACHED_COLOR} appearance="light">
      {surface}
    </ThemeProvider>
  ) : (
    surface
  );
}
