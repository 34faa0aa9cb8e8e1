import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Whether the phone's text size calls for more lines, and for stacking what otherwise shares a row. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
