import { GluestackUIStyledProvider } from '@gluestack-ui/themed';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { gluestackConfig } from '../constants/gluestackConfig';
import { createTheme, type Theme } from '../constants/theme';
import { createRequiredContext } from './createRequiredContext';
import { usePreference } from './preferences';

const TABLET_MIN_WIDTH = 768;
// Excludes a phone held in landscape.
const TABLET_MIN_HEIGHT = 600;

const [ThemeValueProvider, useTheme] =
  createRequiredContext<Theme>('ThemeProvider');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const name = usePreference('theme');
  const { width, height } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
  const isLandscape = width > height && width >= 640;
  const theme = useMemo(
    () => createTheme(name, isTablet, isLandscape),
    [name, isTablet, isLandscape],
  );
  return (
    <GluestackUIStyledProvider
      config={gluestackConfig}
      colorMode={name === 'dark' ? 'dark' : 'light'}
    >
      <ThemeValueProvider value={theme}>{children}</ThemeValueProvider>
    </GluestackUIStyledProvider>
  );
}

/** Returns a hook whose style sheet is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    if (!cache.has(theme)) {
      cache.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return cache.get(theme)!;
  };
}
