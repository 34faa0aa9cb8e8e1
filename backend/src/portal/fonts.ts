import outfitRegular from '@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf';
import outfitSemiBold from '@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf';
import tajawalRegular from '@expo-google-fonts/tajawal/400Regular/Tajawal_400Regular.ttf';
import tajawalBold from '@expo-google-fonts/tajawal/700Bold/Tajawal_700Bold.ttf';
import type { PortalResponse } from './responses';

const FONTS = new Map([
  ['outfit-400.ttf', outfitRegular],
  ['outfit-600.ttf', outfitSemiBold],
  ['tajawal-400.ttf', tajawalRegular],
  ['tajawal-700.ttf', tajawalBold],
]);

export function findFontResponse(fileName: string): PortalResponse | null {
  const body = FONTS.get(fileName);
  if (body === undefined) return null;
  return {
    status: 200,
    headers: { 'Content-Type': 'font/ttf', 'Cache-Control': 'public, max-age=31536000, immutable' },
    body,
  };
}
