import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsTextLarge } from './use-is-text-large';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** A control of its own at the end of the row, outside the row's pressable area. */
  action?: ReactNode;
  /** The line limit of the title and of the subtitle, which large text doubles; 0 removes it. */
  maxLineCount?: number;
}

export function IconCircle({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.iconCircle, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Icon name={name} size={18} color={TONES[tone].text} />
    </View>
  );
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  maxLineCount = 2,
  ...props
}: ListRowProps): ReactNode {
  const lineCount = useIsTextLarge() ? 2 * maxLineCount : maxLineCount;
  const hasChevron = props.onPress !== undefined && trailing === undefined && action === undefined;
  const content = (
    <>
      {leading ?? (icon && <IconCircle name={icon} tone={tone} />)}
      <Column isFlexible>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'textPrimary'} numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle !== undefined && subtitle !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.container}>
      {props.onPress ? (
        <Touchable {...props} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  row: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 11 },
  iconCircle: { width: 36, height: 36, borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
