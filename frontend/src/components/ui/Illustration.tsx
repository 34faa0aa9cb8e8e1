import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../theme';

/** Stroke paths on a 120 by 120 canvas. */
const DRAWINGS = {
  chair:
    'M52 22h16a3 3 0 0 1 0 8H52a3 3 0 0 1 0-8zM60 30v6M44 66V43a7 7 0 0 1 7-7h18a7 7 0 0 1 7 7v23M30 56h10M80 56h10M35 56v14M85 56v14M40 66h40a5 5 0 0 1 0 10H40a5 5 0 0 1 0-10zM56 76v16M64 76v16M42 98c2-4 8-6 18-6s16 2 18 6zM53 45v12M60 45v12M67 45v12',
  calendar:
    'M34 34h52a6 6 0 0 1 6 6v46a6 6 0 0 1-6 6H34a6 6 0 0 1-6-6V40a6 6 0 0 1 6-6zM28 50h64M44 27v13M76 27v13M41 63h6M57 63h6M73 63h6M41 78h6M57 77l5 5 11-11',
  scissors:
    'M42 73a10 10 0 1 0 .01 0zM78 73a10 10 0 1 0 .01 0zM48 75l32-49c2 12-2 22-14 36M72 75L40 26c-2 12 2 22 14 36M60 56v.5',
  people: 'M50 34a12 12 0 1 0 .01 0zM26 90c0-14 10-23 24-23s24 9 24 23zM74 39a9 9 0 1 1-2 18M78 66c10 1 17 9 17 20H82',
  chart: 'M28 30v60h66M40 90V72h10v18M57 90V60h10v30M74 90V66h10v24M38 56l16-14 12 8 20-18M77 31h10v10',
  photo:
    'M34 36h52a6 6 0 0 1 6 6v40a6 6 0 0 1-6 6H34a6 6 0 0 1-6-6V42a6 6 0 0 1 6-6zM28 78l18-18 16 16 10-9 20 16M75 46a5 5 0 1 0 .01 0zM38 28h44',
  bell: 'M60 26v6M34 80c6-6 7-14 7-26a19 19 0 0 1 38 0c0 12 1 20 7 26zM52 88a9 9 0 0 0 16 0M28 46c1-6 4-11 8-15M92 46c-1-6-4-11-8-15',
  receipt: 'M38 26h44v68l-7-5-8 5-7-5-7 5-8-5-7 5zM48 42h24M48 54h24M48 72h8M66 72h6',
  search: 'M55 31a23 23 0 1 0 .01 0zM72 71l19 19M43 51a13 13 0 0 1 10-10',
  disconnected: 'M42 82a16 16 0 0 1-2-32 22 22 0 0 1 42 2 15 15 0 0 1-2 30zM61 53v12M61 73v.5',
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name, size = 120 }: { name: IllustrationName; size?: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Circle cx={60} cy={60} r={56} fill={colors.accentMuted} />
      <Path
        d={DRAWINGS[name]}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
