import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LIGHT_COLORS, MOTION_DURATION_MS } from '../../theme';

const STRIPES = Array.from({ length: 18 }, (_, index) => `M${index * 42} 0h21l-112 160h-21z`).join('');

/** The shop's banner. A barber-pole pattern shows without one, while it loads, and if it fails to. */
export function ShopBanner({ bannerUrl, height }: { bannerUrl: string | null; height: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.banner, { height }]}>
      <Svg width={640} height={160}>
        <Path d={STRIPES} fill={LIGHT_COLORS.accentText} opacity={0.55} />
      </Svg>
      {bannerUrl !== null && (
        <Image source={bannerUrl} transition={MOTION_DURATION_MS} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { overflow: 'hidden', backgroundColor: LIGHT_COLORS.accent } });
