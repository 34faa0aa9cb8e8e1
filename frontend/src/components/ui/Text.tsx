import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useIsRtl } from '../../i18n/language-context';
import { getTextStyle, useColors, type ColorName, type FontWeight, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Figures of equal width, for times and amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isRtl = useIsRtl();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      {...props}
      style={[
        getTextStyle(variant, isRtl, weight),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        // With a fixed line height, a frame that is rounded down makes iOS shrink the text to its minimum size.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
    />
  );
}
