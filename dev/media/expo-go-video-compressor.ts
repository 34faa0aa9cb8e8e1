import { describeDeviceFile } from '@chairday/frontend/src/services/device-files';
import type { VideoCompressor } from '@chairday/frontend/src/services/video-compressor';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

async function inspectVideo<Result>(
  uri: string,
  inspect: (player: VideoPlayer) => Result | Promise<Result>,
): Promise<Result> {
  const player = createVideoPlayer(uri);
  try {
    await new Promise<void>((resolve, reject) => {
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'readyToPlay') resolve();
        if (error) reject(new Error(error.message));
      });
    });
    return await inspect(player);
  } finally {
    player.release();
  }
}

/** Expo Go lacks react-native-compressor, so this reads videos through expo-video and compresses nothing. */
export const expoGoVideoCompressor: VideoCompressor = {
  getDurationS: (uri) => inspectVideo(uri, (player) => player.duration),
  compressVideo: describeDeviceFile,
  captureFrame: (uri) =>
    inspectVideo(uri, async (player) => {
      const [frame] = await player.generateThumbnailsAsync(0);
      if (frame === undefined) throw new Error('The video has no frame at time 0');
      const image = await ImageManipulator.manipulate(frame).renderAsync();
      return (await image.saveAsync()).uri;
    }),
};
