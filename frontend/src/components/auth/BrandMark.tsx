import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../../theme';

const MARK_SIZE = 34;

/** The barber's chair of the app icon. */
export function BrandMark(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={MARK_SIZE} height={MARK_SIZE} viewBox="160 160 720 720">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M243 206l22 62" stroke={colors.accent} strokeWidth={66} />
        <Path d="M300 368l58 166a72 72 0 0 0 68 48h232" stroke={colors.accent} strokeWidth={92} />
        <Path d="M424 424h170a38 38 0 0 1 38 38v28M708 664l36 74h72" stroke={colors.textPrimary} strokeWidth={38} />
      </G>
      <Path
        d="M474 656h68v96c0 20 14 32 40 38l52 12a26 26 0 0 1-6 52H388a26 26 0 0 1-6-52l52-12c26-6 40-18 40-38z"
        fill={colors.textPrimary}
      />
    </Svg>
  );
}
