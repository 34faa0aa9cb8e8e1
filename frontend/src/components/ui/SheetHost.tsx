import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme';
import { closeAllSheets, SheetIdContext, useSheetStore } from './sheet-store';

/** Draws the open sheets above `children`. Screen readers reach only the top layer. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const sheets = useSheetStore((state) => state.sheets);
  useEffect(() => closeAllSheets, []);

  return (
    <View style={styles.fill}>
      {/* Unless `collapsable` is false, each change of `aria-hidden` moves the native screens to another parent view. */}
      <View collapsable={false} aria-hidden={sheets.length > 0} style={styles.fill}>
        {children}
      </View>
      {sheets.map(({ id, element }, index) => (
        <Animated.View
          key={id}
          aria-hidden={index < sheets.length - 1}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <SheetIdContext value={id}>{element}</SheetIdContext>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
