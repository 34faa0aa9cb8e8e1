import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SheetHost } from '../components/ui';
import { useIsRtl } from '../i18n/language-context';
import { useColors, useIsDark } from '../theme';

/** A navigation container with the app's theme, and the sheets above its screens. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} direction={useIsRtl() ? 'rtl' : 'ltr'}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
