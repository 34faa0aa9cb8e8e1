import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The text of the current choice, or '' for none. */
  value: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  value,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...field
}: SelectFieldProps): ReactNode {
  return (
    <FieldFrame {...field} isLabelRaised={value !== ''}>
      <Touchable
        aria-label={value === '' ? field.label : `${field.label}: ${value}`}
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.control}
      >
        <Text numberOfLines={2} style={styles.value}>
          {value}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1, fontSize: 16 },
});
