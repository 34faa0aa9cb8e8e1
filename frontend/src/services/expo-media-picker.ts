import { fitWithinEdge } from '@chairday/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import type { MediaPicker } from './media-picker';
import type { LocalFile } from './media-store';

const JPEG_QUALITY = 0.82;

export function createExpoMediaPicker(describeFile: (uri: string) => Promise<LocalFile>): MediaPicker {
  return {
    async pickMedia(kinds, maxCount) {
      if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: kinds.map((kind) => (kind === 'photo' ? 'images' : 'videos')),
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return (assets ?? [])
        .slice(0, maxCount)
        .map(({ type, uri }) => ({ kind: type === 'video' ? 'video' : 'photo', uri }));
    },

    // The manipulator encodes the decoded pixels anew, which drops EXIF data, the location included.
    async resizePhoto(uri, maxEdgePx) {
      const context = ImageManipulator.manipulate(uri);
      const original = await context.renderAsync();
      const resized = await context.resize(fitWithinEdge(original, maxEdgePx)).renderAsync();
      const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      for (const nativeObject of [original, resized, context]) nativeObject.release();
      return describeFile(saved.uri);
    },
  };
}
