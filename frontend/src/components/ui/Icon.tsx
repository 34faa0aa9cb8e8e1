import type { ReactNode } from 'react';
import { useIsRtl } from '../../i18n/language-context';
import { useColors, type ColorName } from '../../theme';
import { IconSet, type IconName } from '../../theme/icon-set';

export type { IconName };

const DIRECTIONAL_ICON_PATTERN = /-(back|forward|undo)|^(trending|log-out|send|walk)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the label. Icons that point along the line mirror in Arabic. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored = useIsRtl() && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <IconSet
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
