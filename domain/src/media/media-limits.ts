export const MAX_PHOTO_EDGE_PX = 1600;
export const THUMBNAIL_EDGE_PX = 480;
const MAX_VIDEO_DURATION_S = 60;
export const MAX_STORY_COUNT = 60;

export const MEDIA_FORMATS = {
  photo: { contentType: 'image/jpeg', extension: 'jpg', maxByteCount: 5_000_000 },
  video: { contentType: 'video/mp4', extension: 'mp4', maxByteCount: 50_000_000 },
} as const;

export interface PixelSize {
  width: number;
  height: number;
}

/** `size` scaled down to a long edge of `maxEdgePx`. A smaller picture is never enlarged. */
export function fitWithinEdge({ width, height }: PixelSize, maxEdgePx: number): PixelSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Rounded to seconds, as the phone's gallery shows it: a clip labelled 1:00 is accepted. */
export function isVideoTooLong(durationS: number): boolean {
  return Math.round(durationS) > MAX_VIDEO_DURATION_S;
}
