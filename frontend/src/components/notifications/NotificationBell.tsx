import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BADGE_COUNT, useUnreadCount } from '../../api/notifications';
import { isolateLtr } from '../../i18n/language-context';
import { useShopNavigation } from '../../navigation/routes';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { IconButton, Text } from '../ui';

const BADGE_SIZE = 20;

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useShopNavigation();
  const unreadCount = useUnreadCount();
  const badgeText = unreadCount > MAX_BADGE_COUNT ? isolateLtr(`${MAX_BADGE_COUNT}+`) : String(unreadCount);

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount === 0 ? t('notifications.title') : t('notifications.bellWithUnread', { unread: badgeText })}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="textInverse" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {badgeText}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
