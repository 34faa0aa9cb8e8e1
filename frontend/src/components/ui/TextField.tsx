import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useIsRtl } from '../../i18n/language-context';
import { createThemedStyles, getFontFamily, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors, useIsDark } from '../../theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

/** The keyboard, autofill and capitalisation of each kind of field. */
const INPUT_KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', returnKeyType: 'done' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric', returnKeyType: 'done' },
  decimal: { inputMode: 'decimal', returnKeyType: 'done' },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
  multiline: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

const LTR_KINDS = ['email', 'phone', 'url', 'password'];

type InputProps = Omit<TextInputProps, 'style'> & { value: string; ref?: Ref<TextInput> };

export interface TextFieldProps extends FieldProps, InputProps {
  kind?: keyof typeof INPUT_KINDS;
  /** A unit shown after the value, such as "min". */
  suffix?: string;
  trailing?: ReactNode;
  /** Turns the return key into Next, which calls this and keeps the keyboard open. */
  onNext?: () => void;
}

function Input({ isLtr = false, ...props }: InputProps & { isLtr?: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isDark = useIsDark();
  const isRtl = useIsRtl();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      // Android fills a selection with this colour as it is, whereas iOS makes it translucent.
      selectionColor={Platform.OS === 'android' ? colors.accentMuted : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { fontFamily: getFontFamily('regular', isRtl), textAlign: isRtl ? 'right' : 'left' },
        isLtr && { writingDirection: 'ltr' },
      ]}
    />
  );
}

export function TextField({
  label,
  error,
  hint,
  kind = 'text',
  suffix,
  trailing,
  placeholder,
  onBlur,
  onNext,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const isLabelRaised = isFocused || props.value !== '';
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} isLabelRaised={isLabelRaised}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...INPUT_KINDS[kind]}
        {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...props}
        isLtr={LTR_KINDS.includes(kind)}
        placeholder={isLabelRaised ? placeholder : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
      {trailing}
    </FieldFrame>
  );
}

export function SearchField({
  label,
  ...props
}: InputProps & { label: string; onChangeText: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.search}>
      <Icon name="search" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={80}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.actions.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 76, maxHeight: 180, paddingTop: 11 },
  search: {
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
