import { create as createQrCode } from 'qrcode';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface QrCodeProps {
  text: string;
  size: number;
  color: string;
}

export function QrCode({ text, size, color }: QrCodeProps): ReactNode {
  const { modules } = createQrCode(text);
  const squares = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={squares.join('')} fill={color} />
    </Svg>
  );
}
