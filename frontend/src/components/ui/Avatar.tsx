import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsRtl } from '../../i18n/language-context';
import { AVATAR_FILLS, AVATAR_TEXT_COLOR, getArabicBaselineShift, RADIUS } from '../../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  // The zero-width non-joiner keeps two Arabic initials from reading as a word.
  return letters.slice(0, 2).join('\u200c').toUpperCase();
}

function getFill(name: string): string | undefined {
  const hash = Array.from(name).reduce((total, letter) => (total * 41 + letter.charCodeAt(0)) % 101, 0);
  return AVATAR_FILLS[hash % AVATAR_FILLS.length];
}

/** The initials show while the photo loads, and remain if it fails. */
export function Avatar({ name, photoUrl, size = 40 }: AvatarProps): ReactNode {
  const fontSize = size * 0.38;
  const translateY = useIsRtl() ? getArabicBaselineShift(fontSize) : 0;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: getFill(name) }]}>
      <Text
        weight="semiBold"
        allowFontScaling={false}
        style={{ color: AVATAR_TEXT_COLOR, fontSize, lineHeight: size * 0.56, transform: [{ translateY }] }}
      >
        {getInitials(name)}
      </Text>
      {typeof photoUrl === 'string' && (
        <Image source={photoUrl} recyclingKey={photoUrl} contentFit="cover" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
