import { CODE_LENGTH, extractCodeDigits } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useIsRtl } from '../../i18n/language-context';
import { createThemedStyles, RADIUS, SPACING, useIsDark } from '../../theme';
import { Text } from '../ui';

interface CodeFieldProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One transparent input covers the cells, so that paste and autofill deliver the whole code. */
export function CodeField({ value, hasError, onChange }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDark = useIsDark();
  const isRtl = useIsRtl();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={[styles.cells, isRtl && styles.reversed]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === activeIndex && styles.activeCell, hasError && styles.invalidCell]}
          >
            <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
              {value.charAt(index)}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={(text) => onChange(extractCodeDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  // Digits read left to right in Arabic too.
  reversed: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.accent },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less, and the Paste menu needs them.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
