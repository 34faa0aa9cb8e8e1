import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

export interface VerticalScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollY: SharedValue<number>;
  viewportHeight: SharedValue<number>;
  scrollProps: Pick<ScrollViewProps, 'contentOffset' | 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
}

/** Opens a scroll view at `initialY`, and mirrors its offset and height on the UI thread. */
export function useVerticalScroll(initialY: number, contentHeight: number): VerticalScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [contentOffset] = useState({ x: 0, y: initialY });
  const hasLayoutRef = useRef(false);
  const scrollY = useSharedValue(initialY);
  const viewportHeight = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));

  const onLayout: ScrollViewProps['onLayout'] = ({ nativeEvent: { layout } }) => {
    viewportHeight.set(layout.height);
    if (hasLayoutRef.current || layout.height === 0) return;
    hasLayoutRef.current = true;
    // `contentOffset` spares the first frame a jump, but is not limited to the content's height.
    const y = Math.max(Math.min(contentOffset.y, contentHeight - layout.height), 0);
    scrollY.set(y);
    scrollRef.current?.scrollTo({ y, animated: false });
  };

  return {
    scrollRef,
    scrollY,
    viewportHeight,
    scrollProps: { contentOffset, onLayout, onScroll, scrollEventThrottle: 16 },
  };
}
