import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, type Text as NativeText } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Text, type TextProps } from './Text';

/** Outlasts the sheet's opening animation: screen readers do not focus a view that is off screen. */
const FOCUS_DELAY_MS = 400;

/** Takes the screen reader's focus from the control that opened the sheet, unless a field has opened the keyboard. */
export function SheetTitle(props: TextProps): ReactNode {
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current === null || KeyboardController.isVisible()) return;
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Text ref={titleRef} variant="header" role="heading" {...props} />;
}
