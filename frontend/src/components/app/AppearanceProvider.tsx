import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme, View } from 'react-native';
import { getDeviceLanguage, i18next } from '../../i18n';
import { LanguageContext } from '../../i18n/language-context';
import { usePreferencesStore } from '../../stores/preferences';
import { ColorSchemeContext, DARK_COLORS, LIGHT_COLORS } from '../../theme';

/** Applies the user's theme and language, or the phone's where they have chosen none. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const preferences = usePreferencesStore();
  const deviceScheme = useColorScheme();
  const isDark = (preferences.colorScheme ?? deviceScheme) === 'dark';
  const language = preferences.language ?? getDeviceLanguage();

  useLayoutEffect(() => {
    void i18next.changeLanguage(language);
  }, [language]);

  // Share sheets, pickers, text menus and the system bars follow the native setting.
  useLayoutEffect(() => {
    Appearance.setColorScheme(preferences.colorScheme ?? 'unspecified');
  }, [preferences.colorScheme]);

  return (
    <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
      <LanguageContext value={language}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <View
          style={{
            flex: 1,
            direction: language === 'ar' ? 'rtl' : 'ltr',
            backgroundColor: (isDark ? DARK_COLORS : LIGHT_COLORS).background,
          }}
        >
          {children}
        </View>
      </LanguageContext>
    </ColorSchemeContext>
  );
}
