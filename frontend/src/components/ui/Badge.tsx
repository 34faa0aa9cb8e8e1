import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 8 : 13} color={text} />}
      <Text variant="secondary" weight="semiBold" color={text} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  label: { fontSize: 12 },
});
