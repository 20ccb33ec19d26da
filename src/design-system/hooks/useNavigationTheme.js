import {DefaultTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../ThemeProvider';

/** Returns the `theme` for NavigationContainer, which paints the area behind a transition. */
export function useNavigationTheme() {
  const {isDark, colors} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}
