import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Mask, Path, Rect, Stop } from 'react-native-svg';
import { AVATAR_FILLS, SPACING, useColors, type ColorName } from '../../theme';

const WIDTH = 350;
const HEIGHT = 300;
const COLUMN_WIDTH = 124;
const CARD_WIDTH = 114;
const GRID_PATH = Array.from({ length: 10 }, (_, index) => `M-80 ${index * 44 - 40}h520`).join('');

const CARD_COLORS = {
  completed: { fill: 'surfaceMuted', ink: 'textSecondary' },
  confirmed: { fill: 'accentMuted', ink: 'accent' },
  pending: { fill: 'warningMuted', ink: 'warning' },
  selected: { fill: 'accent', ink: 'textInverse' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

interface DrawnCard {
  column: number;
  y: number;
  height: number;
  state: keyof typeof CARD_COLORS;
}

const CARDS: DrawnCard[] = [
  { column: 0, y: 6, height: 52, state: 'completed' },
  { column: 0, y: 66, height: 62, state: 'completed' },
  { column: 0, y: 160, height: 76, state: 'confirmed' },
  { column: 0, y: 244, height: 52, state: 'confirmed' },
  { column: 1, y: 40, height: 56, state: 'completed' },
  { column: 1, y: 104, height: 84, state: 'selected' },
  { column: 1, y: 208, height: 52, state: 'pending' },
  { column: 2, y: 22, height: 52, state: 'completed' },
  { column: 2, y: 82, height: 52, state: 'confirmed' },
  { column: 2, y: 166, height: 56, state: 'confirmed' },
  { column: 2, y: 230, height: 76, state: 'confirmed' },
];

function AppointmentShape({ card, index }: { card: DrawnCard; index: number }): ReactNode {
  const colors = useColors();
  const { fill, ink } = CARD_COLORS[card.state];
  const isSelected = card.state === 'selected';
  return (
    <G strokeLinecap="round" transform={`translate(${card.column * COLUMN_WIDTH - 6} ${card.y})`}>
      <Rect
        width={CARD_WIDTH}
        height={card.height}
        rx={12}
        fill={colors[fill]}
        stroke={card.state === 'pending' ? colors[ink] : 'none'}
        strokeDasharray="4 4"
      />
      <Circle cx={23} cy={26} r={12} fill={isSelected ? colors[ink] : AVATAR_FILLS[index % AVATAR_FILLS.length]} />
      {isSelected && (
        <Path d="M18 26l4 4 7-8" fill="none" stroke={colors[fill]} strokeWidth={2.5} strokeLinejoin="round" />
      )}
      <Path d={`M47 20h${index % 2 === 0 ? 41 : 49}`} stroke={colors[ink]} strokeWidth={7} />
      <Path d={`M46 33h${index % 3 === 0 ? 21 : 31}`} stroke={colors[ink]} strokeWidth={5} opacity={0.5} />
    </G>
  );
}

/** A tilted day on the schedule, which fades out above and below. It is cropped to the height it gets. */
export function WelcomeDrawing(): ReactNode {
  const colors = useColors();
  const [visibleHeight, setVisibleHeight] = useState(HEIGHT);

  function fitFade({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setVisibleHeight(Math.min(HEIGHT, (WIDTH * layout.height) / layout.width));
  }

  return (
    <View aria-hidden onLayout={fitFade} style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="welcome-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor="white" stopOpacity={0} />
            <Stop offset={0.3} stopColor="white" />
            <Stop offset={0.7} stopColor="white" />
            <Stop offset={1} stopColor="white" stopOpacity={0} />
          </LinearGradient>
          <Mask id="welcome-mask">
            <Path d={`M0 ${(HEIGHT - visibleHeight) / 2}h${WIDTH}v${visibleHeight}H0z`} fill="url(#welcome-fade)" />
          </Mask>
        </Defs>
        <G mask="url(#welcome-mask)">
          <G transform={`rotate(-8 ${WIDTH / 2} ${HEIGHT / 2})`}>
            <Path d={GRID_PATH} stroke={colors.divider} />
            <Path d="M-80 147h520" stroke={colors.danger} strokeWidth={2} />
            <Circle cx={28} cy={147} r={5} fill={colors.danger} />
            {CARDS.map((card, index) => (
              <AppointmentShape key={index} card={card} index={index} />
            ))}
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, marginHorizontal: -SPACING.screen, overflow: 'hidden' } });
