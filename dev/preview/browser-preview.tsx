import type { Language } from '@chairday/domain';
import { usePreferencesStore } from '@chairday/frontend/src/stores/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Appearance, StyleSheet, View } from 'react-native';
import { preventLockedScroll } from './touch-scroll-lock';

declare global {
  /** Lets the screenshots show one state in each language. */
  var changePreviewLanguage: (language: Language) => void;
}

// A phone outlines no text field, draws no scroll bar at rest, and never scrolls the layers around a sheet.
const PHONE_STYLES =
  'input, textarea { outline: none } * { scrollbar-width: none } div:has([role=dialog]) { overflow: clip !important }';

/** React Native for Web takes the layout direction from a `dir` attribute, and ignores the `direction` style. */
export function DirectionRoot({ children }: { children?: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const webProps = { dir: i18n.language === 'ar' ? 'rtl' : 'ltr', lang: i18n.language };
  return (
    <View {...webProps} style={styles.root}>
      {children}
    </View>
  );
}

export function setUpBrowserPreview(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }));
  document.addEventListener('touchmove', preventLockedScroll, { passive: false });
  // React Native for Web lacks these two functions.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
  globalThis.changePreviewLanguage = (language) => usePreferencesStore.setState({ language });
}

const styles = StyleSheet.create({ root: { flex: 1 } });
