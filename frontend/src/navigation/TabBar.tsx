import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { createThemedStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING, useIsDark } from '../theme';

const TABS = [
  { name: 'Dashboard', icon: 'grid' },
  { name: 'Schedule', icon: 'calendar' },
  { name: 'Customers', icon: 'people' },
  { name: 'Stats', icon: 'stats-chart' },
  { name: 'Shop', icon: 'storefront' },
] as const;

/** The top of iOS's bottom inset is empty, whereas Android's navigation buttons fill theirs. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : SPACING.sm;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDark = useIsDark();
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  const activeName = state.routes[state.index]?.name;

  return (
    <View style={styles.bar} onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}>
      <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View style={[styles.tint, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, SPACING.xs) }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ name, icon }) => {
            const isActive = name === activeName;
            const color = isActive ? 'textPrimary' : 'textSecondary';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isActive}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={isActive ? icon : `${icon}-outline`} size={23} color={color} />
                <Text variant="caption" weight="medium" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {t(`common.tabs.${name}`)}
                </Text>
                <View style={[styles.dot, isActive && styles.activeDot]} />
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', start: 0, end: 0, bottom: 0 },
  tint: { backgroundColor: colors.tabBar, borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: SPACING.sm },
  dot: { width: 4, height: 4, borderRadius: RADIUS.full },
  activeDot: { backgroundColor: colors.accent },
}));
