import {DEFAULT_PRIMARY_COLOR} from '@fairjot/domain';
import {createContext, useContext, useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {createTheme} from './createTheme';

const ThemeContext = createContext(createTheme(DEFAULT_PRIMARY_COLOR, 'light'));

export function useTheme() {
  return useContext(ThemeContext);
}

/** `appearance` is 'system', 'light' or 'dark'. A missing `primaryColor` selects the default. */
export default function ThemeProvider({primaryColor, appearance = 'system', children}) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(
    () => createTheme(primaryColor ?? DEFAULT_PRIMARY_COLOR, scheme),
    [primaryColor, scheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
